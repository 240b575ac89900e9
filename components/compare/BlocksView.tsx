import { LegendList } from '@legendapp/list/react-native';
import { keyboardManners } from '@/components/ui/keyboardManners';
import {
  blocksAcross,
  type Candidate,
  type Match,
  type ParagraphSetting,
} from '@/context/compare/comparison';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useListStyle } from '@/hooks/useListStyle';
import { TextBlock } from './TextBlock';

interface Props {
  candidates: readonly Candidate[];
  match: Match;
  paragraph?: ParagraphSetting;
}

/** Stack, or given its setting, Paragraph. */
export function BlocksView({ candidates, match, paragraph }: Props) {
  const available = useContentWidth();
  const listStyle = useListStyle();
  const across = paragraph ? blocksAcross(available, candidates.length) : 1;
  const setting = { match, paragraph, width: available / across };

  return (
    <LegendList
      key={across}
      role="list"
      aria-label="Starred fonts"
      data={candidates}
      numColumns={across}
      extraData={setting}
      keyExtractor={({ font }) => font.postScriptName}
      renderItem={({ item }) => <TextBlock {...item} {...setting} />}
      recycleItems
      estimatedItemSize={100}
      style={listStyle}
      {...keyboardManners}
    />
  );
}
