import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, type Palette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: LucideIcon;
  label: string;
  tone?: keyof Palette;
  filled?: boolean;
}

export function IconButton({ icon, label, tone, filled, style, ...props }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon shape={icon} tone={tone} filled={filled} />
    </Touchable>
  );
}

export function IconToggle({ on, ...props }: Props & { on: boolean }) {
  const { accentTint } = useTheme();
  return (
    <IconButton
      aria-pressed={on}
      tone={on ? 'accent' : 'muted'}
      style={on && { backgroundColor: accentTint }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.md },
});
