import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/constants/theme';
import type { Font } from '@/context/catalog/font';
import type { SampleText } from '@/context/coverage/fontSample';
import type { SampleFrame } from '@/context/sample/sampleLayout';
import { usePacedText } from '@/hooks/usePacedText';
import { useSampleLayout } from '@/hooks/useSampleLayout';
import { useCoverage, useStores } from '@/hooks/useStores';
import type { Face } from '@/modules/font-catalog/types';
import { SampleRuns } from './SampleRuns';

interface Props {
  font: Font;
  face: Face;
  frame: SampleFrame;
  testID: string;
}

const ELLIPSIS = [0x2026];

export function LineSample({ font, face, frame, testID }: Props) {
  const text = useCoverage((coverage) => coverage.text);
  const layout = useSampleLayout(font, face, text, frame);
  // An ellipsis borrowed from another font would pass as this one's.
  const hasEllipsis = useStores().catalog.coverage(font.postScriptName, ELLIPSIS).length === 0;
  return <SampleRuns testID={testID} face={face} layout={layout} cut={hasEllipsis ? 'tail' : 'clip'} />;
}

export function WrappedSample({ placeholder, ...props }: Props & { placeholder?: ReactNode }) {
  const text = usePacedText();
  return text ? <Paragraph text={text} {...props} /> : placeholder;
}

function Paragraph({ font, face, text, frame, testID }: Props & { text: SampleText }) {
  const [isWhole, setWhole] = useState(false);
  const [height, setHeight] = useState(0);
  const layout = useSampleLayout(font, face, text, isWhole ? { ...frame, maxLines: Infinity } : frame);
  const cappedHeight = layout.above + (frame.maxLines - 1) * layout.lineHeight + layout.below;
  const isLong = height > cappedHeight + layout.lineHeight / 2;

  return (
    <>
      <View style={!isWhole && [styles.capped, { maxHeight: cappedHeight }]}>
        <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <SampleRuns testID={testID} face={face} layout={layout} />
        </View>
      </View>
      {isLong && (
        <Chip
          small
          look="accent"
          label={isWhole ? 'Show less' : 'Show all'}
          onPress={() => setWhole(!isWhole)}
          style={styles.showAll}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  capped: { overflow: 'hidden' },
  showAll: { alignSelf: 'flex-start', marginLeft: space.lg },
});
