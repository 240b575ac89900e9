import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontSample } from '@/components/sample/FontSample';
import { MissingBadge } from '@/components/sample/MissingBadge';
import { SampleCaption } from '@/components/sample/SampleCaption';
import { SampleNote } from '@/components/sample/SampleNote';
import { IconButton } from '@/components/ui/IconButton';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import {
  matchedSize,
  WATERFALL_SIZES,
  type Candidate,
  type Match,
  type ParagraphSetting,
} from '@/context/compare/comparison';
import { useMeasurements } from '@/hooks/useFontData';
import { useStars } from '@/hooks/useStars';
import { useSettings } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

interface Props extends Candidate {
  match: Match;
  width: number;
}

const SIZE_LABEL_WIDTH = 32;
export const UNMATCHED_NOTE = 'No Latin letters, so it keeps its point size';

function Caption({ font, name }: Candidate) {
  const { toggleStar } = useStars();
  return (
    <SampleCaption name={name}>
      <MissingBadge font={font} name={name} />
      <IconButton
        icon={X}
        label={`Remove ${name}`}
        testID={`drop-${font.postScriptName}`}
        onPress={() => toggleStar(font.postScriptName)}
      />
    </SampleCaption>
  );
}

/** One line of the text or, given its setting, a paragraph. */
export const TextBlock = memo(function TextBlock({
  font,
  name,
  match,
  width,
  paragraph,
}: Props & { paragraph?: ParagraphSetting }) {
  const { line } = useTheme();
  const size = useSettings((settings) => paragraph?.size ?? settings.sizePt);
  const measurements = useMeasurements(font, match !== 'size');
  return (
    <View role="listitem" style={[paragraph ? styles.paragraph : styles.line, { borderColor: line }]}>
      <Caption font={font} name={name} />
      <FontSample
        font={font}
        size={matchedSize(size, match, measurements)}
        width={width}
        wrap={paragraph !== undefined}
        lineHeight={paragraph && paragraph.lineSpacing * size}
        testID={`compare-font-${font.postScriptName}`}
      />
      <SampleNote font={font} remark={match !== 'size' && !measurements && UNMATCHED_NOTE} />
    </View>
  );
});

export const WaterfallBlock = memo(function WaterfallBlock({ font, name, match, width }: Props) {
  const measurements = useMeasurements(font, match !== 'size');
  return (
    <View role="listitem" style={styles.waterfall}>
      <Caption font={font} name={name} />
      {WATERFALL_SIZES.map((size) => (
        <View key={size} style={styles.step}>
          <Label
            variant="caption"
            tone="muted"
            allowFontScaling={false}
            style={[layout.figures, styles.size]}
          >
            {size}
          </Label>
          <View style={layout.fill}>
            <FontSample
              font={font}
              size={matchedSize(size, match, measurements)}
              width={width - SIZE_LABEL_WIDTH}
              testID={`waterfall-${font.postScriptName}`}
            />
          </View>
        </View>
      ))}
      <SampleNote font={font} remark={match !== 'size' && !measurements && UNMATCHED_NOTE} />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingBottom: space.md, borderBottomWidth: 1 },
  // Neighbours start level but end unevenly, so their rule is at the top.
  paragraph: { marginTop: -1, paddingBottom: space.xl, borderTopWidth: 1 },
  waterfall: { paddingBottom: space.lg },
  step: { flexDirection: 'row', alignItems: 'baseline', paddingVertical: space.xs },
  size: { width: SIZE_LABEL_WIDTH, textAlign: 'right' },
});
