import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useMemo, type RefObject } from 'react';
import { Platform, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { RowFocus } from '@/context/columns/rowFocus';
import { useListHead } from '@/hooks/useListHead';
import { useListKeys } from '@/hooks/useListKeys';
import { useListStyle } from '@/hooks/useListStyle';
import { useTopOnChange } from '@/hooks/useTopOnChange';
import { keyboardManners } from './keyboardManners';
import { layout } from './layout';

interface Props<Row> extends LegendListProps<Row> {
  data: readonly Row[];
  listRef: RefObject<LegendListRef | null>;
  focus: RowFocus;
  /** What the rows answer, such as a search. When it changes, the list returns to its top. */
  question: string;
  estimatedItemSize: number;
  paddingBottom: number;
}

/** Rows beyond the edge cost each change as much as those in view. A phone's fling needs more of them. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 48 : 200;

/** A list of thousands of rows, which the keyboard can walk. */
export function LongList<Row>({ listRef, focus, question, data, paddingBottom, ...props }: Props<Row>) {
  const head = useListHead(listRef, data, props.estimatedItemSize, props.initialScrollIndex === undefined);
  const { onKeyDown, keepTabStopInView } = useListKeys(listRef, focus, data.length, head.reveal);
  useTopOnChange(listRef, question, head.isAtTop);

  const onScroll = useLatestCallback((event: NativeSyntheticEvent<NativeScrollEvent>) => {
    head.followScroll(event.nativeEvent);
    props.onScroll?.(event);
  });
  const roomBelow = paddingBottom + head.roomForRest;
  const contentStyle = useMemo(() => ({ paddingBottom: roomBelow }), [roomBelow]);

  return (
    <View onKeyDown={onKeyDown} style={layout.fill}>
      <LegendList
        {...props}
        {...keyboardManners}
        ref={listRef}
        data={head.listed}
        recycleItems
        drawDistance={DRAW_DISTANCE}
        onScroll={onScroll}
        onFirstVisibleItemChanged={keepTabStopInView}
        contentContainerStyle={contentStyle}
        style={useListStyle()}
      />
    </View>
  );
}
