import * as v from 'valibot';
import { RECENT_TEXTS_MAX } from '@/constants/limits';
import { analyzeText, joinClusters } from '@/context/coverage/analyzeText';
import { listOf, timestamp } from '@/context/storage/schemas';
import { createStoredStore, type StorageRecovery } from '@/context/storage/storedStore';
import { limitSample } from './limitSample';

const schema = v.object({
  recents: listOf(v.object({ text: v.pipe(v.string(), v.transform(limitSample)), lastUsedAt: timestamp })),
});

/** Texts that look the same are one entry. */
const appearanceOf = (text: string) => joinClusters(analyzeText(text).clusters).trim();

export function createRecentsStore(recovery: StorageRecovery) {
  const store = createStoredStore(
    { key: 'sidebearing.recents.v1', schema, sharedBetweenTabs: true },
    recovery,
  );
  return {
    ...store,

    add(text: string) {
      if (analyzeText(text).codePoints.length === 0) return;
      const appearance = appearanceOf(text);
      const entry = { text, lastUsedAt: new Date().toISOString() };
      store.update(({ recents }) => {
        const others = recents.filter((recent) => appearanceOf(recent.text) !== appearance);
        return { recents: [entry, ...others].slice(0, RECENT_TEXTS_MAX) };
      });
    },

    remove: (text: string) =>
      store.update(({ recents }) => ({ recents: recents.filter((recent) => recent.text !== text) })),

    clear: () => store.update(() => ({ recents: [] })),
  };
}

export type RecentsStore = ReturnType<typeof createRecentsStore>;
