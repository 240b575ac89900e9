import { createStore } from 'zustand';
import type { ColumnsStore } from '@/context/columns/columnsStore';
import type { SettingsStore } from '@/context/settings/settingsStore';

/** Longer than the gap between two steps of a drag, or two quick taps. */
const AT_REST_AFTER_MS = 300;
/** Enlarged further, a line's rounding to whole pixels would show. */
const LARGEST_SCALE = 3;

/**
 * By column, the size that lines stay set at while the chosen size is changing. They are scaled from it.
 *
 * With more than 16 faces in view, Chromium searches the installed fonts for each of them at each new size.
 * So columns that show different fonts are set again only once the size rests, one after the other.
 */
export function createHeldSizeStore(settings: SettingsStore, columns: ColumnsStore, isResizingSlow: boolean) {
  const store = createStore<readonly number[]>(() => []);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function releaseOne() {
    store.setState((held) => held.slice(0, -1), true);
    if (store.getState().length > 0) timer = setTimeout(releaseOne);
  }

  settings.subscribe(({ sizePt, columnCount }, previous) => {
    if (!isResizingSlow || sizePt === previous.sizePt || columnCount !== previous.columnCount) return;
    const shown = columns.getState().columns.slice(0, columnCount);
    if (new Set(shown.map((column) => JSON.stringify(column))).size === 1) return;

    const setSizes = shown.map((_, column) => store.getState()[column] ?? previous.sizePt);
    store.setState(
      setSizes.map((size) => (sizePt > size * LARGEST_SCALE ? sizePt : size)),
      true,
    );
    clearTimeout(timer);
    timer = setTimeout(releaseOne, AT_REST_AFTER_MS);
  });

  return store;
}
