import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useState, type KeyboardEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { createRowFocus, type RowFocus } from '@/context/columns/rowFocus';

/** Arrow, page, Home and End keys for a virtualized list. */
export function useListKeys(listRef: RefObject<LegendListRef | null>) {
  const [focus] = useState(createRowFocus);

  function onKeyDown(event: KeyboardEvent) {
    const list = listRef.current;
    if (!list) return;
    const { start, end, data } = list.getState();
    const page = Math.max(1, end - start);
    const steps: Record<string, number | undefined> = {
      ArrowDown: 1,
      ArrowUp: -1,
      PageDown: page,
      PageUp: -page,
      End: data.length,
      Home: -data.length,
    };
    const step = steps[event.key];
    if (step === undefined) return;
    event.preventDefault();
    const index = Math.max(0, Math.min(data.length - 1, focus.getState().index + step));
    focus.moveTo(index);
    list.scrollIndexIntoView({ index, animated: false });
  }

  function keepTabStopInView() {
    const list = listRef.current?.getState();
    const { index, isWanted } = focus.getState();
    if (list && !isWanted && (index < list.start || index > list.end))
      focus.settleOn(Math.max(0, list.start));
  }

  return { focus, onKeyDown, keepTabStopInView };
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
