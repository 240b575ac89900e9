import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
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

interface PillProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  small?: boolean;
}

export type ChipProps = PillProps & TouchableProps;

/** A pill, centred in a full-size touch target. */
export function Chip({ label, look, icon, small, style, ...props }: ChipProps) {
  return (
    <Touchable feedback="fade" style={[styles.target, style]} {...props}>
      <Pill label={label} look={look} icon={icon} small={small} />
    </Touchable>
  );
}

const Pill = memo(function Pill({ label, look = 'outline', icon, small }: PillProps) {
  const theme = useTheme();
  const { tone, fill, border } = LOOKS[look];
  return (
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
  );
});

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
