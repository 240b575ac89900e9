import { LegendList, type LegendListRef, type LegendListRenderItemProps } from '@legendapp/list/react-native';
import { memo, useCallback, useRef } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { keyboardManners } from '@/components/ui/keyboardManners';
import { layout } from '@/components/ui/layout';
import { rowKey, type Row } from '@/context/columns/buildRows';
import type { RowPlace } from '@/hooks/useFontActions';
import { useListKeys } from '@/hooks/useListKeys';
import { useListPosition } from '@/hooks/useListPosition';
import { useListStyle } from '@/hooks/useListStyle';
import { FontRow } from './FontRow';

interface Props {
  rows: readonly Row[];
  place: RowPlace;
  onScrolled: (downward: boolean) => void;
}

const ROW_HEIGHT = 97;
/** Rows beyond the edge cost each keystroke as much as those in view. A phone's fling needs more of them. */
const DRAW_DISTANCE = Platform.OS === 'web' ? ROW_HEIGHT / 2 : ROW_HEIGHT * 2;

const isSameRow = (a: Row, b: Row) => a.font === b.font && a.family === b.family && a.isStyle === b.isStyle;

/** A row is recycled as one with the same buttons, since mounting them is most of its cost. */
const rowType = ({ family }: Row) => (family?.otherStyles.length ? 'expandable' : 'single');

export const RowList = memo(function RowList({ rows, place, onScrolled }: Props) {
  const listRef = useRef<LegendListRef>(null);
  const position = useListPosition(place.column, listRef, rows, onScrolled);
  const { focus, onKeyDown, keepTabStopInView } = useListKeys(listRef);
  const listStyle = useListStyle();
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
        getItemType={rowType}
        renderItem={renderItem}
        recycleItems
        estimatedItemSize={ROW_HEIGHT}
        drawDistance={DRAW_DISTANCE}
        onFirstVisibleItemChanged={keepTabStopInView}
        {...keyboardManners}
        contentContainerStyle={{ paddingBottom: bottom }}
        style={listStyle}
        {...position}
      />
    </View>
  );
});
