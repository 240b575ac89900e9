import type { LegendListRef, LegendListRenderItemProps } from '@legendapp/list/react-native';
import { memo, useCallback, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LongList } from '@/components/ui/LongList';
import { LongPressArea } from '@/components/ui/LongPressArea';
import { rowKey, type Row } from '@/context/columns/buildRows';
import { createRowFocus } from '@/context/columns/rowFocus';
import type { RowPlace } from '@/hooks/useFontActions';
import { useListPosition } from '@/hooks/useListPosition';
import { useColumn } from '@/hooks/useStores';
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
  const [focus] = useState(createRowFocus);
  const question = useColumn(place.column, ({ query, tab }) => JSON.stringify([query, tab]));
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
    <LongPressArea>
      <LongList
        listRef={listRef}
        focus={focus}
        question={question}
        role="list"
        aria-label="Fonts"
        data={rows}
        extraData={place}
        keyExtractor={rowKey}
        itemsAreEqual={isSameRow}
        renderItem={renderItem}
        estimatedItemSize={ROW_HEIGHT}
        paddingBottom={bottom}
        {...position}
      />
    </LongPressArea>
  );
});
