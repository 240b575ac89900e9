import { LegendList } from '@legendapp/list/react-native';
import { layout } from '@/components/ui/layout';
import { blocksAcross, type Candidate, type Match } from '@/context/compare/comparison';
import { useContentWidth } from '@/hooks/useContentWidth';
import { TextBlock } from './CandidateBlock';

interface Props {
  candidates: readonly Candidate[];
  match: Match;
  lineSpacing?: number;
}

/** Stack, or given a line spacing, Paragraph. */
export function BlocksView({ candidates, match, lineSpacing }: Props) {
  const available = useContentWidth();
  const across = lineSpacing === undefined ? 1 : blocksAcross(available, candidates.length);
  const setting = { match, lineSpacing, width: available / across };

  return (
    <LegendList
      key={across}
      role="list"
      testID="compare-list"
      data={candidates}
      numColumns={across}
      extraData={setting}
      keyExtractor={({ font }) => font.postScriptName}
      renderItem={({ item }) => <TextBlock {...item} {...setting} />}
      recycleItems
      estimatedItemSize={100}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
    />
  );
}
