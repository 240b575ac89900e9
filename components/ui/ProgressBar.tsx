import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function ProgressBar({ label, fraction, width }: { label: string; fraction: number; width: number }) {
  const theme = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { width, backgroundColor: theme.line }]}
    >
      <View style={[styles.bar, { width: width * fraction, backgroundColor: theme.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 3, borderRadius: radius.pill } });
