import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  outline: { tone: 'ink', fill: 'surface', border: 'line' },
  quiet: { tone: 'muted', fill: 'background', border: 'background' },
  accent: { tone: 'accent', fill: 'accentTint', border: 'accentTint' },
  second: { tone: 'second', fill: 'secondTint', border: 'secondTint' },
  missing: { tone: 'missing', fill: 'missingTint', border: 'missingTint' },
} as const;

export interface ChipProps extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  small?: boolean;
}

/** A pill, centred in a full-size touch target. */
export function Chip({ label, look = 'outline', icon, small, style, ...props }: ChipProps) {
  const theme = useTheme();
  const { tone, fill, border } = LOOKS[look];
  return (
    <Touchable feedback="fade" style={[styles.target, style]} {...props}>
      <View
        style={[
          styles.pill,
          small && styles.smallPill,
          { backgroundColor: theme[fill], borderColor: theme[border] },
        ]}
      >
        <Label
          variant="label"
          tone={tone}
          numberOfLines={1}
          style={[layout.shrink, small && styles.smallLabel]}
        >
          {label}
        </Label>
        {icon && <Icon shape={icon} size={small ? 13 : 14} tone={tone} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.lg, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  smallPill: { minHeight: 24, gap: 2, paddingHorizontal: space.sm },
  smallLabel: { fontSize: 12 },
});
