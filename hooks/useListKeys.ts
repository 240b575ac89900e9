import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, type KeyboardEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import type { RowFocus } from '@/context/columns/rowFocus';

/** Arrow, page, Home and End keys for a virtualized list. */
export function useListKeys(
  listRef: RefObject<LegendListRef | null>,
  focus: RowFocus,
  rowCount: number,
  reveal: (index: number) => void,
) {
  function onKeyDown(event: KeyboardEvent) {
    const list = listRef.current?.getState();
    if (!list) return;
    const page = Math.max(1, list.end - list.start);
    const steps: Record<string, number | undefined> = {
      ArrowDown: 1,
      ArrowUp: -1,
      PageDown: page,
      PageUp: -page,
      End: rowCount,
      Home: -rowCount,
    };
    const step = steps[event.key];
    if (step === undefined) return;
    event.preventDefault();
    const index = Math.max(0, Math.min(rowCount - 1, focus.getState().index + step));
    focus.moveTo(index);
    reveal(index);
  }

  function keepTabStopInView({ index: firstInView }: { index: number }) {
    const { index, isWanted } = focus.getState();
    // Asking the list in the middle of an update forces a layout, so that comes last.
    if (isWanted || index === firstInView) return;
    if (index < firstInView || index > (listRef.current?.getState().end ?? index))
      focus.settleOn(firstInView);
  }

  return { onKeyDown, keepTabStopInView: useLatestCallback(keepTabStopInView) };
}

/** Says whether this row is the list's tab stop, and takes the focus when the keys send it here. */
export function useRowFocus(focus: RowFocus, index: number, rowRef: RefObject<View | null>): boolean {
  const isWanted = useStore(focus, (state) => state.isWanted && state.index === index);

  useEffect(() => {
    const row: unknown = rowRef.current;
    if (!isWanted || !(row instanceof HTMLElement)) return;
    row.focus({ preventScroll: true });
    focus.settleOn(index);
  }, [isWanted, focus, index, rowRef]);

  return useStore(focus, (state) => state.index === index);
}
