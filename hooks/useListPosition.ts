import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import useLatestCallback from 'use-latest-callback';
import { placeAfterLeaving, rowKey, type Row } from '@/context/columns/buildRows';
import { useStores } from './useStores';

const SETTLED_AFTER_MS = 200;
/** How far the user scrolls one way before the controls fold or return. */
const DELIBERATE_SCROLL = 48;
/** Nearer to the end of a list, the room that folding gives would undo the scroll. */
const FOLDABLE_OVERFLOW = 240;

/** Props that open a column's list where it was left, keep that place, and report the user's direction. */
export function useListPosition(
  column: number,
  listRef: RefObject<LegendListRef | null>,
  rows: readonly Row[],
  onScrolled: (downward: boolean) => void,
) {
  const { columns } = useStores();
  const gestureFrom = useRef<number | null>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settling.current), []);
  // Without a list there is no scrolling back up, so the controls must not stay folded.
  useEffect(() => () => onScrolled(false), [onScrolled]);

  const [initialScrollIndex] = useState(() => {
    const { topRow, scrollOffset } = columns.getState().columns[column].position;
    const index = topRow === null ? -1 : rows.findIndex((row) => rowKey(row) === topRow);
    return index < 0 ? undefined : { index, viewOffset: -scrollOffset };
  });

  // Asking the list in the middle of an update would force a layout.
  const isScrolled = useRef(initialScrollIndex !== undefined);

  // The list itself holds a row that stays in view. This finds the place when typing takes them all away.
  const shown = useRef({ rows, start: 0, end: 0 });
  useLayoutEffect(() => {
    const { rows: before, start, end } = shown.current;
    shown.current.rows = rows;
    const index = start > 0 ? placeAfterLeaving(before, start, end, rows) : null;
    if (index !== null) listRef.current?.scrollToIndex({ index, animated: false });
  }, [listRef, rows]);

  function settle() {
    gestureFrom.current = null;
    const list = listRef.current?.getState();
    const top: Row | undefined = list?.data[list.start];
    if (!list || !top) return;
    columns.setPosition(column, {
      topRow: list.scroll > 0 ? rowKey(top) : null,
      scrollOffset: Math.max(0, Math.round(list.scroll - list.positionAtIndex(list.start))),
    });
  }

  function onScroll() {
    clearTimeout(settling.current);
    settling.current = setTimeout(settle, SETTLED_AFTER_MS);

    const list = listRef.current?.getState();
    if (!list) return;
    isScrolled.current = list.scroll > 0;
    shown.current = { rows: list.data, start: list.start, end: list.end };
    const travelled = list.scroll - (gestureFrom.current ?? list.scroll);
    if (list.scroll <= 0) onScrolled(false);
    else if (Math.abs(travelled) > DELIBERATE_SCROLL && list.distanceFromEnd > FOLDABLE_OVERFLOW) {
      gestureFrom.current = list.scroll;
      onScrolled(travelled > 0);
    }
  }

  function onUserScroll() {
    gestureFrom.current = listRef.current?.getState().scroll ?? null;
  }

  const maintainVisibleContentPosition = useMemo(
    // A list at its top stays there when fonts arrive above its first row.
    () => ({ size: true, data: true, shouldRestorePosition: () => isScrolled.current }),
    [],
  );

  return {
    initialScrollIndex,
    onScroll,
    onUserScroll: useLatestCallback(onUserScroll),
    maintainVisibleContentPosition,
  };
}
