import type { ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';
import { createStore } from 'zustand';

export interface Sheet {
  title: string;
  content: ReactElement;
  /** As a popover. A bottom sheet is as wide as the screen. */
  width?: number;
  /** Stays beside its anchor on narrow screens too, where a menu would be a bottom sheet. */
  alwaysPopover?: boolean;
}

export type AnchoredSheet = Sheet & { anchor: LayoutRectangle };

/** One sheet is open at a time, since iOS cannot present a modal while another is leaving. */
export function createSheetStore() {
  const store = createStore<{ sheet: AnchoredSheet | null }>(() => ({ sheet: null }));
  return {
    ...store,
    open: (sheet: Sheet, anchor: LayoutRectangle) => store.setState({ sheet: { ...sheet, anchor } }),
    replace: (next: Sheet) =>
      store.setState(({ sheet }) => ({ sheet: sheet && { ...next, anchor: sheet.anchor } })),
    close: () => store.setState({ sheet: null }),
  };
}
