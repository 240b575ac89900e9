import { LegendList, type LegendListRef, type LegendListRenderItemProps } from '@legendapp/list/react-native';
import { memo, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/components/ui/layout';
import { rowKey, type Row } from '@/context/columns/buildRows';
import type { RowPlace } from '@/hooks/useFontActions';
import { useListKeys } from '@/hooks/useListKeys';
import { useListPosition } from '@/hooks/useListPosition';
import { FontRow } from './FontRow';

interface Props {
  rows: readonly Row[];
  place: RowPlace;
  onScrolled: (downward: boolean) => void;
}

const ROW_HEIGHT = 97;

const isSameRow = (a: Row, b: Row) => a.font === b.font && a.family === b.family && a.isStyle === b.isStyle;

export const RowList = memo(function RowList({ rows, place, onScrolled }: Props) {
  const listRef = useRef<LegendListRef>(null);
  const position = useListPosition(place.column, listRef, rows, onScrolled);
  const { focus, onKeyDown, keepTabStopInView } = useListKeys(listRef);
  const { bottom } = useSafeAreaInsets();

  const renderItem = useCallback(
    ({ item, index }: LegendListRenderItemProps<Row>) => (
      <FontRow
        font={item.font}
        family={item.family}
        isStyle={item.isStyle}
        index={index}
        place={place}
        focus={focus}
      />
    ),
    [place, focus],
  );

  return (
    <View onKeyDown={onKeyDown} style={layout.fill}>
      <LegendList
        ref={listRef}
        role="list"
        aria-label="Fonts"
        data={rows}
        extraData={place}
        keyExtractor={rowKey}
        itemsAreEqual={isSameRow}
        renderItem={renderItem}
        recycleItems
        estimatedItemSize={ROW_HEIGHT}
        drawDistance={ROW_HEIGHT * 2}
        onFirstVisibleItemChanged={keepTabStopInView}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
        style={layout.fill}
        {...position}
      />
    </View>
  );
});
