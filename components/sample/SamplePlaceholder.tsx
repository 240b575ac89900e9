import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import type { Font } from '@/context/catalog/font';
import { expectedHeight, SAMPLE_GUTTER, type SampleFrame } from '@/context/sample/sampleLayout';
import { useCoverage } from '@/hooks/useStores';

/** Holds a sample's place. A note says why none will come. */
export function SamplePlaceholder({ font, frame, note }: { font: Font; frame: SampleFrame; note?: string }) {
  const minHeight = useCoverage(({ text }) =>
    expectedHeight(note || text.shortfallOf(font).drawsNothing ? 1 : text.clusters.length, frame),
  );
  return (
    <View style={[styles.placeholder, { minHeight }]}>
      {note !== undefined && (
        <Label variant="note" tone="muted">
          {note}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center', paddingHorizontal: SAMPLE_GUTTER },
});
