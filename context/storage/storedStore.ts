import AsyncStorage from '@react-native-async-storage/async-storage';
import { parse, type GenericSchema } from 'valibot';
import { createStore, type StoreApi } from 'zustand';

export interface StorageRecovery {
  /** Frees storage that holds only caches. */
  makeRoom: () => Promise<void>;
  onWriteFailed: () => void;
}

interface StoredFormat<T> {
  key: string;
  /** Gives each bad field its default, and an empty object all of them. */
  schema: GenericSchema<unknown, T>;
  /** Whether what another tab has stored shows in this one. */
  sharedBetweenTabs?: boolean;
}

export interface StoredStore<T> extends StoreApi<T> {
  /** Never rejects: after a failed read the state stays as it was. */
  load: () => Promise<void>;
  /** Shows at once. Resolves when the write has been tried. `change` may run more than once. */
  update: (change: (value: T) => T) => Promise<void>;
}

/**
 * A store that never writes its state over what is stored. It replays its unsaved changes on a fresh
 * read instead, so neither a failed read, an early change nor a second tab can erase anything.
 */
export function createStoredStore<T extends object>(
  { key, schema, sharedBetweenTabs }: StoredFormat<T>,
  { makeRoom, onWriteFailed }: StorageRecovery,
): StoredStore<T> {
  const defaults = parse(schema, {});
  const store = createStore<T>(() => defaults);
  const unsaved: ((value: T) => T)[] = [];
  let queue = Promise.resolve();

  const withUnsaved = (stored: T) => unsaved.reduce((value, change) => change(value), stored);

  async function read(): Promise<T> {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return defaults;
    try {
      return parse(schema, JSON.parse(json));
    } catch {
      await AsyncStorage.setItem(`${key}.damaged`, json);
      return defaults;
    }
  }

  async function write(value: T) {
    const json = JSON.stringify(value);
    try {
      await AsyncStorage.setItem(key, json);
    } catch {
      await makeRoom();
      await AsyncStorage.setItem(key, json);
    }
  }

  async function save() {
    if (unsaved.length === 0) return;
    const merged = withUnsaved(await read());
    const mergedCount = unsaved.length;
    await write(merged);
    unsaved.splice(0, mergedCount);
    if (sharedBetweenTabs) adopt(merged);
  }

  function adopt(stored: T) {
    const value = withUnsaved(stored);
    if (JSON.stringify(value) !== JSON.stringify(store.getState())) store.setState(value, true);
  }

  return {
    ...store,
    load: () => (queue = queue.then(read).then(adopt, () => {})),
    update(change) {
      unsaved.push(change);
      store.setState(change, true);
      return (queue = queue.then(save).catch(onWriteFailed));
    },
  };
}
