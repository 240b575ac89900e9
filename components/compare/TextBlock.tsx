import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FontSample } from '@/components/sample/FontSample';
import { space } from '@/constants/theme';
import { matchedSize, type Candidate, type Match, type ParagraphSetting } from '@/context/compare/comparison';
import { useFaceInTurn, useMeasurements } from '@/hooks/useFontData';
import { useSettings } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { CandidateBlock } from './CandidateBlock';

interface Props extends Candidate {
  match: Match;
  width: number;
  paragraph?: ParagraphSetting;
}

/** One line of the text or, given its setting, a paragraph. */
export const TextBlock = memo(function TextBlock({ font, name, match, width, paragraph }: Props) {
  const { line } = useTheme();
  const size = useSettings((settings) => paragraph?.size ?? settings.sizePt);
  const measurements = useMeasurements(font, match !== 'size');
  const face = useFaceInTurn(font);
  return (
    <CandidateBlock
      font={font}
      name={name}
      isUnmatched={match !== 'size' && !measurements}
      style={[paragraph ? styles.paragraph : styles.line, { borderColor: line }]}
    >
      <FontSample
        font={font}
        face={face}
        size={matchedSize(size, match, measurements)}
        width={width}
        wrap={paragraph !== undefined}
        lineHeight={paragraph && paragraph.lineSpacing * size}
        testID={`compare-font-${font.postScriptName}`}
      />
    </CandidateBlock>
  );
});

const styles = StyleSheet.create({
  line: { paddingBottom: space.md, borderBottomWidth: 1 },
  // Neighbours start level but end unevenly, so their rule is at the top.
  paragraph: { marginTop: -1, paddingBottom: space.xl, borderTopWidth: 1 },
});
