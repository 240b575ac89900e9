import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontSample } from '@/components/sample/FontSample';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { memoShell } from '@/components/ui/memoShell';
import { space } from '@/constants/theme';
import { matchedSize, WATERFALL_SIZES, type Candidate, type Match } from '@/context/compare/comparison';
import { useFaceInTurn, useMeasurements } from '@/hooks/useFontData';
import type { LetterMeasurements } from '@/modules/font-catalog/types';
import { CandidateBlock } from './CandidateBlock';

interface Props extends Candidate {
  match: Match;
  width: number;
}

const SIZE_LABEL_WIDTH = 32;
/** A whole waterfall takes longer than a frame to set, so a scroll brings it in parts. */
const PARTS = [WATERFALL_SIZES.slice(0, 3), WATERFALL_SIZES.slice(3, 7), WATERFALL_SIZES.slice(7)];

export const WaterfallBlock = memo(function WaterfallBlock({ name, ...props }: Props) {
  const isMatched = props.match !== 'size';
  const measurements = useMeasurements(props.font, isMatched);
  return (
    <CandidateBlock
      font={props.font}
      name={name}
      isUnmatched={isMatched && !measurements}
      style={styles.waterfall}
    >
      {PARTS.map((sizes) => (
        <Part key={sizes[0]} sizes={sizes} measurements={measurements} {...props} />
      ))}
    </CandidateBlock>
  );
});

interface PartProps extends Omit<Props, 'name'> {
  sizes: readonly number[];
  measurements: LetterMeasurements | null;
}

function Part({ font, match, width, sizes, measurements }: PartProps) {
  const face = useFaceInTurn(font);
  return sizes.map((size) => (
    <Step key={size} size={size}>
      <FontSample
        font={font}
        face={face}
        size={matchedSize(size, match, measurements)}
        width={width - SIZE_LABEL_WIDTH}
        testID={`waterfall-${font.postScriptName}`}
      />
    </Step>
  ));
}

const Step = memoShell(function Step({ size, children }: PropsWithChildren<{ size: number }>) {
  return (
    <View style={styles.step}>
      <Label variant="caption" tone="muted" allowFontScaling={false} style={[layout.figures, styles.size]}>
        {size}
      </Label>
      <View style={layout.fill}>{children}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  waterfall: { paddingBottom: space.lg },
  step: { flexDirection: 'row', alignItems: 'baseline', paddingVertical: space.xs },
  size: { width: SIZE_LABEL_WIDTH, textAlign: 'right' },
});
