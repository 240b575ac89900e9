import * as v from 'valibot';
import { createStore } from 'zustand';
import { UNDO_MAX } from '@/constants/limits';
import { listOf, timestamp } from '@/context/storage/schemas';
import { createStoredStore, type StorageRecovery } from '@/context/storage/storedStore';

const schema = v.object({ favorites: listOf(v.object({ postScriptName: v.string(), addedAt: timestamp })) });

export interface UndoEntry {
  op: 'star' | 'unstar';
  postScriptName: string;
  /** When the star was given, so that one brought back returns to its place. */
  addedAt: string;
}

interface FavoritesState {
  /** When each font was starred, by PostScript name, oldest first. */
  starred: ReadonlyMap<string, string>;
  undoStack: readonly UndoEntry[];
}

export function createFavoritesStore(recovery: StorageRecovery) {
  const stored = createStoredStore(
    { key: 'sidebearing.favorites.v1', schema, sharedBetweenTabs: true },
    recovery,
  );
  const store = createStore<FavoritesState>(() => ({ starred: new Map(), undoStack: [] }));

  stored.subscribe(({ favorites }) => {
    const oldestFirst = [...favorites].sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
    store.setState({ starred: new Map(oldestFirst.map((star) => [star.postScriptName, star.addedAt])) });
  });

  function setStarred({ postScriptName, addedAt }: UndoEntry, isStarred: boolean) {
    stored.update(({ favorites }) => {
      const others = favorites.filter((favorite) => favorite.postScriptName !== postScriptName);
      return { favorites: isStarred ? [...others, { postScriptName, addedAt }] : others };
    });
  }

  return {
    ...store,
    load: stored.load,

    toggle(postScriptName: string): UndoEntry {
      const addedAt = store.getState().starred.get(postScriptName);
      const entry: UndoEntry = addedAt
        ? { op: 'unstar', postScriptName, addedAt }
        : { op: 'star', postScriptName, addedAt: new Date().toISOString() };
      setStarred(entry, entry.op === 'star');
      store.setState(({ undoStack }) => ({ undoStack: [...undoStack, entry].slice(-UNDO_MAX) }));
      return entry;
    },

    /** Gives the change that it took back. */
    undo(): UndoEntry | undefined {
      const { undoStack } = store.getState();
      const entry = undoStack.at(-1);
      if (!entry) return undefined;
      setStarred(entry, entry.op === 'unstar');
      store.setState({ undoStack: undoStack.slice(0, -1) });
      return entry;
    },
  };
}
