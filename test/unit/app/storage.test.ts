import AsyncStorage from '@react-native-async-storage/async-storage';
import { record } from '@/test/support/records';
import { launch, newStores, saved } from '@/test/support/stores';
import storedV1 from './storedV1.json';

const FAVORITES = 'sidebearing.favorites.v1';
const { setItem } = AsyncStorage;
const realSetItem = setItem.getMockImplementation();

const starsOf = (stores) => [...stores.favorites.getState().starred.keys()];

async function star(stores, ...names) {
  for (const name of names) {
    jest.advanceTimersByTime(1);
    stores.favorites.toggle(name);
  }
  await saved();
}

beforeEach(async () => {
  jest.useFakeTimers();
  setItem.mockImplementation(realSetItem);
  await AsyncStorage.clear();
});

describe('no star is lost', () => {
  beforeEach(async () => star(await launch(), 'A-Regular'));
  const expectBothStars = async () => expect(starsOf(await launch())).toEqual(['A-Regular', 'B-Regular']);

  test('when its font leaves the list for a while', async () => {
    await star(await launch([record('B')]), 'B-Regular');
    await expectBothStars();
  });

  test('by a write after a failed read', async () => {
    const stores = newStores();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('busy'));
    await stores.favorites.load();
    expect(starsOf(stores)).toEqual([]);
    await star(stores, 'B-Regular');
    await expectBothStars();
  });

  test('while reads keep failing', async () => {
    const stores = newStores();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('busy'));
    await star(stores, 'B-Regular');
    expect(stores.toasts.getState().toast.message).toMatch(/Couldn't save/);
    expect(starsOf(stores)).toEqual(['B-Regular']);
    await star(stores, 'C', 'C');
    await expectBothStars();
  });

  test('by a star tapped before loading ends', async () => {
    const stores = newStores();
    const restoring = stores.restore();
    await star(stores, 'B-Regular');
    await restoring;
    expect(starsOf(stores)).toEqual(['A-Regular', 'B-Regular']);
    await expectBothStars();
  });

  test('through a second tab', async () => {
    const [first, second] = [await launch(), await launch()];
    await star(first, 'B-Regular');
    await star(second, 'C', 'C');
    await expectBothStars();
  });

  test('because the snapshot filled the storage', async () => {
    await AsyncStorage.setItem('sidebearing.catalog', 'large');
    setItem.mockImplementation(async (key, value) => {
      if (await AsyncStorage.getItem('sidebearing.catalog')) throw new Error('full');
      return realSetItem(key, value);
    });
    await star(await launch(), 'B-Regular');
    await expectBothStars();
  });

  test('beside a bad entry, or for a bad date', async () => {
    const favorites = [{ postScriptName: 'A-Regular', addedAt: 5 }, null, { postScriptName: 'B-Regular' }, 7];
    await AsyncStorage.setItem(FAVORITES, JSON.stringify({ favorites }));
    await expectBothStars();
  });

  test('in a value that is cut short, which is kept aside', async () => {
    const cutShort = (await AsyncStorage.getItem(FAVORITES)).slice(0, -2);
    await AsyncStorage.setItem(FAVORITES, cutShort);
    await star(await launch(), 'B-Regular');
    expect(await AsyncStorage.getItem(`${FAVORITES}.damaged`)).toBe(cutShort);
  });
});

describe('the first stored format', () => {
  const store = (values) =>
    AsyncStorage.multiSet(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));

  test('opens whole', async () => {
    await store(storedV1);
    const { settings, columns, recents, favorites } = await launch();
    expect(settings.getState()).toEqual(storedV1['sidebearing.settings.v1']);
    expect(columns.getState().columns[0]).toEqual(storedV1['sidebearing.columns.v1'].columns[0]);
    expect(recents.getState()).toEqual(storedV1['sidebearing.recents.v1']);
    expect([...favorites.getState().starred]).toEqual([['Lato-Bold', '2027-01-08T10:00:00.000Z']]);
  });

  test('loses only the field that is bad', async () => {
    const settings = storedV1['sidebearing.settings.v1'];
    const [column] = storedV1['sidebearing.columns.v1'].columns;
    await store({
      'sidebearing.settings.v1': { ...settings, sizePt: 9000, columnCount: '2' },
      'sidebearing.columns.v1': {
        columns: [null, { ...column, query: { ...column.query, kinds: ['gothic', 'serif'] } }],
      },
    });
    const stores = await launch();
    expect(stores.settings.getState()).toEqual({ ...settings, sizePt: 36, columnCount: 1 });
    expect(stores.columns.getState().columns).toHaveLength(4);
    expect(stores.columns.getState().columns[1]).toEqual(column);
  });
});

test('a failed write keeps the value in memory and says so', async () => {
  const { settings, toasts } = await launch();
  setItem.mockRejectedValue(new Error('full'));
  await settings.set({ sizePt: 72 });
  expect(settings.getState().sizePt).toBe(72);
  expect(toasts.getState().toast.message).toMatch(/Couldn't save/);
});

describe('undo', () => {
  test('walks back through the last 50 changes and no further', async () => {
    const stores = await launch();
    await star(stores, ...Array.from({ length: 52 }, (_, index) => `Font${index}`));
    while (stores.favorites.undo());
    await saved();
    expect(starsOf(await launch())).toEqual(['Font0', 'Font1']);
  });

  test('returns a star to its place', async () => {
    const stores = await launch();
    await star(stores, 'A', 'B', 'A');
    stores.favorites.undo();
    expect(starsOf(stores)).toEqual(['A', 'B']);
  });
});
