import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  primary?: boolean;
}

export function Button({ label, primary, style, ...props }: Props) {
  const theme = useTheme();
  return (
    <Touchable
      feedback="fade"
      style={[styles.button, { backgroundColor: primary ? theme.accent : theme.accentTint }, style]}
      {...props}
    >
      <Label variant="heading" tone={primary ? 'background' : 'accent'} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.md, paddingHorizontal: 20, paddingVertical: space.sm, outlineOffset: 2 },
  label: { textAlign: 'center' },
});
