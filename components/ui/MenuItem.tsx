import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** For the checkbox and radio roles. */
  checked?: boolean;
}

export function MenuItem({ label, detail, icon, checked, style, ...props }: Props) {
  return (
    <Touchable aria-checked={checked} style={[layout.row, styles.item, style]} {...props}>
      {icon && <Icon shape={icon} size={18} />}
      <View style={layout.fill}>
        <Label tone={checked ? 'accent' : 'ink'} numberOfLines={2} style={styles.text}>
          {label}
        </Label>
        {detail !== undefined && (
          <Label variant="caption" tone="muted" style={styles.text}>
            {detail}
          </Label>
        )}
      </View>
      {checked && <Icon shape={Check} size={18} tone="accent" />}
    </Touchable>
  );
}

export function MenuHeading({ children }: { children: string }) {
  return (
    <Label role="heading" aria-level={3} variant="label" tone="muted" style={styles.heading}>
      {children}
    </Label>
  );
}

export function MenuNote({ children }: { children: string }) {
  return (
    <Label variant="note" tone="muted" style={styles.item}>
      {children}
    </Label>
  );
}

export function Divider({ spaced }: { spaced?: boolean }) {
  return <View style={[styles.divider, spaced && styles.spaced, { backgroundColor: useTheme().line }]} />;
}

const styles = StyleSheet.create({
  item: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: 7 },
  text: { textAlign: 'left' },
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  divider: { height: 1 },
  spaced: { marginVertical: space.xs },
});
