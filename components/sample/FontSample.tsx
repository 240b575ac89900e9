import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { WRAPPED_MAX_LINES } from '@/constants/limits';
import type { Font } from '@/context/catalog/font';
import { expectedHeight, SAMPLE_GUTTER, type SampleFrame } from '@/context/sample/sampleLayout';
import { useFace } from '@/hooks/useFontData';
import { useCoverage } from '@/hooks/useStores';
import { LineSample, WrappedSample } from './FaceSample';

interface Props extends Partial<SampleFrame> {
  font: Font;
  size: number;
  width: number;
  testID?: string;
}

/** The current text in a font. Until the face is ready, it only holds its place. */
export const FontSample = memo(function FontSample({
  font,
  wrap = false,
  testID = 'font-sample',
  ...box
}: Props) {
  const face = useFace(font);
  const frame = { maxLines: WRAPPED_MAX_LINES, wrap, ...box };
  const isBlank = useCoverage(({ text }) => font.ownSample === '' && text.shortfallOf(font).drawsNothing);

  if (isBlank) return <Placeholder font={font} frame={frame} note="This font has no visible characters" />;
  if (face === 'failed')
    return <Placeholder font={font} frame={frame} note="This font can't be drawn here" />;
  const placeholder = <Placeholder font={font} frame={frame} />;
  if (face === 'loading') return placeholder;
  const sample = { font, face, frame, testID };
  return wrap ? (
    <WrappedSample key={font.postScriptName} placeholder={placeholder} {...sample} />
  ) : (
    <LineSample {...sample} />
  );
});

function Placeholder({ font, frame, note }: { font: Font; frame: SampleFrame; note?: string }) {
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
