import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useShallow } from 'zustand/shallow';

/** More than any window shows. */
const HEAD_ROWS = 100;

/**
 * Legend List places all its rows again when one changes. So at its top, it gets only the first rows, and
 * empty room for the rest.
 */
export function useListHead<Row>(
  listRef: RefObject<LegendListRef | null>,
  rows: readonly Row[],
  rowHeight: number,
  startsAtTop: boolean,
) {
  const [isAtTop, setAtTop] = useState(startsAtTop);
  const headOf = useShallow((all: readonly Row[]) => all.slice(0, HEAD_ROWS));
  const listed = isAtTop ? headOf(rows) : rows;
  const rest = rows.length - listed.length;
  // Rounded, so that a few rows more or less far below leave the list alone.
  const roomForRest = Number(rest.toPrecision(2)) * rowHeight;

  const [wanted, setWanted] = useState<{ index: number }>();
  useEffect(() => {
    if (wanted) listRef.current?.scrollIndexIntoView({ index: wanted.index, animated: false });
  }, [listRef, wanted]);

  function reveal(index: number) {
    setAtTop(false);
    setWanted({ index });
  }

  const lastOffset = useRef(0);

  function followScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    if (contentOffset.y === lastOffset.current) return;
    lastOffset.current = contentOffset.y;
    const toEnd = Math.max(0, contentSize.height - layoutMeasurement.height - contentOffset.y);
    // The rows may not be as high as their room, so a jump into it goes on to the row that it meant.
    if (contentOffset.y > 0 && toEnd < roomForRest)
      reveal(rows.length - 1 - Math.floor((toEnd / roomForRest) * rest));
    else setAtTop(contentOffset.y <= 0);
  }

  return { listed, roomForRest, isAtTop, reveal, followScroll };
}
