import { LegendList } from '@legendapp/list/react-native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { columnWidth } from '@/context/columns/columnWidth';
import type { Candidate, Match } from '@/context/compare/comparison';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useListStyle } from '@/hooks/useListStyle';
import { useTheme } from '@/hooks/useTheme';
import { WaterfallBlock } from './WaterfallBlock';

export function SizesView({ candidates, match }: { candidates: readonly Candidate[]; match: Match }) {
  const { line } = useTheme();
  const listStyle = useListStyle();
  const width = columnWidth(useContentWidth(), candidates.length);
  // The list places its items absolutely, so neither it nor they can stretch to the tallest.
  const [pageHeight, setPageHeight] = useState(0);
  const [tallest, setTallest] = useState(0);
  const height = Math.max(pageHeight, tallest);
  const setting = useMemo(
    () => ({ match, box: { width, height, borderColor: line } }),
    [match, width, height, line],
  );

  const makeRoom = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setTallest((soFar) => Math.max(soFar, layout.height));

  return (
    <ScrollView
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
      contentContainerStyle={{ height }}
      keyboardShouldPersistTaps="handled"
    >
      <LegendList
        horizontal
        role="list"
        data={candidates}
        extraData={setting}
        keyExtractor={({ font }) => font.postScriptName}
        renderItem={({ item }) => (
          <View style={[styles.column, setting.box]}>
            <View onLayout={makeRoom}>
              <WaterfallBlock {...item} match={match} width={width} />
            </View>
          </View>
        )}
        recycleItems
        estimatedItemSize={width}
        keyboardShouldPersistTaps="handled"
        style={listStyle}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ column: { borderRightWidth: 1 } });
