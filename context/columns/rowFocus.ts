import { createStore } from 'zustand';

/** One row of a list is in the tab order, so that Tab crosses a list instead of walking all of it. */
export function createRowFocus() {
  const store = createStore(() => ({ index: 0, cell: 0, isWanted: false }));
  return {
    ...store,
    /** Asks a row to take the focus, once it is mounted. */
    moveTo: (index: number) => store.setState({ index, isWanted: true }),
    /** In a grid, `cell` is the place within the row, which moving up and down keeps. */
    settleOn: (index: number, cell = store.getState().cell) =>
      store.setState({ index, cell, isWanted: false }),
  };
}

export type RowFocus = ReturnType<typeof createRowFocus>;
