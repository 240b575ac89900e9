import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStores } from '@/context/stores';
import { covering, record } from './records';

/** The app's stores as a new launch makes them, before anything is loaded. */
export const newStores = (records = [record('A'), record('B')]) =>
  createStores({
    catalog: { list: async () => records, coverage: covering('abc') },
    platform: { dropSnapshot: () => AsyncStorage.removeItem('sidebearing.catalog') },
  });

export async function launch(records) {
  const stores = newStores(records);
  await Promise.all([stores.restore(), stores.catalog.load()]);
  return stores;
}

/** Lets queued writes finish. Needs fake timers. */
export const saved = () => jest.advanceTimersByTimeAsync(0);
