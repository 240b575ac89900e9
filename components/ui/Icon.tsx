import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  shape: LucideIcon;
  size?: number;
  tone?: keyof Palette;
  filled?: boolean;
}

export const Icon = memo(function Icon({ shape: Shape, size = 19, tone = 'muted', filled }: Props) {
  const color = useTheme()[tone];
  return (
    <Shape
      size={size}
      color={color}
      fill={filled ? color : 'none'}
      strokeWidth={1.75}
      style={styles.icon}
      aria-hidden
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: 'none' } });
