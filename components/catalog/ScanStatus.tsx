import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { radius, space } from '@/constants/theme';
import { useCatalog } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

export function ScanProgress() {
  const scanned = useCatalog((catalog) => catalog.scanned);
  const total = useCatalog((catalog) => catalog.total);
  return (
    <View testID="scan-indicator" style={[layout.row, styles.progress]}>
      <ProgressBar label="Reading fonts" fraction={total > 0 ? scanned / total : 0} width={96} />
      <Label variant="caption" tone="muted" style={layout.figures}>
        {total > 0 ? `${scanned} of ${total}` : 'Finding fonts'}
      </Label>
    </View>
  );
}

/** Floats over the rows while the catalog is still at work. */
export function ScanStatus() {
  const phase = useCatalog((catalog) => catalog.phase);
  const { background, line } = useTheme();
  const bottom = useSafeAreaInsets().bottom + space.md;
  const isFocused = useIsFocused();
  if (phase === 'complete' || !isFocused) return null;

  return (
    <View style={[styles.pill, { bottom, backgroundColor: background, borderColor: line }]}>
      {phase === 'scanning' ? (
        <ScanProgress />
      ) : (
        <Label testID="kinds-indicator" variant="caption" tone="muted">
          Finding kinds from letter shapes…
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.md },
  pill: {
    position: 'absolute',
    right: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
