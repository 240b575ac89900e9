import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { columnWidth } from '@/context/columns/columnWidth';
import type { Candidate, Match } from '@/context/compare/comparison';
import { useContentWidth } from '@/hooks/useContentWidth';
import { WaterfallBlock } from './CandidateBlock';

export function SizesView({ candidates, match }: { candidates: readonly Candidate[]; match: Match }) {
  const available = useContentWidth();
  const width = columnWidth(available, candidates.length);

  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <FlatList
        horizontal
        role="list"
        data={candidates}
        keyExtractor={({ font }) => font.postScriptName}
        renderItem={({ item }) => <WaterfallBlock {...item} match={match} width={width} />}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialNumToRender={Math.ceil(available / width)}
        maxToRenderPerBatch={1}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
