import { readFileSync } from 'node:fs';
import { buildFont } from '../../support/fontBuilder';
import { createDevice } from '../../support/memoryCatalog';
import { npmFont, SYSTEM_FONT } from '../../support/testLibrary';

const KEY = 'sidebearing.catalog';

const toFace = (bytes, index) => ({
  bytes,
  file: { path: `/system/fonts/SomeTypeface${index}-Regular.ttf`, size: bytes.length, modifiedAt: 1 },
  source: 'user',
});
const FACES = [
  readFileSync(SYSTEM_FONT.file),
  readFileSync(npmFont('source-sans/VF/SourceSans3VF-Upright.ttf')),
  buildFont({ family: '"\\😀', characters: '😀' }),
].map(toFace);

async function scannedDevice() {
  const device = createDevice(FACES);
  const { fonts } = await device.launch().listToEnd();
  return { device, fonts };
}

const edit = (key, change) => (device) => device.stored.set(key, change(device.stored.get(key)));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a relaunch gives the same records, measurements and coverage without reading a font', async () => {
  const { device, fonts } = await scannedDevice();
  const { catalog, listToEnd } = device.launch();
  const { listed, reports } = await listToEnd();
  expect(listed).toEqual(JSON.parse(JSON.stringify(fonts)));
  expect(listed[0].measurements.xHeight).toBeCloseTo(0.547, 2);
  expect(reports).toMatchObject([{ phase: 'complete' }]);
  expect(catalog.coverage('DejaVuSans', [0x416, 0x4e00])).toEqual([0x4e00]);
  expect(device.open).not.toHaveBeenCalled();
  expect(JSON.parse(device.stored.get(KEY))).toMatchObject({
    fontCount: fonts.length,
    fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

test('its fonts are shown while a slow listing is still under way', async () => {
  const { device, fonts } = await scannedDevice();
  device.listFaces.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, FACES)));
  const { reports } = await device.launch().listToEnd();
  expect(reports.map(({ phase }) => phase)).toEqual(['scanning', 'complete']);
  expect(reports[0].fonts).toHaveLength(fonts.length);
  expect(reports[1].fonts).toBe(reports[0].fonts);
});

test.each([
  ['another version', edit(KEY, (text) => text.replace(/"version":\d+/, '"version":0'))],
  ['a header that is not JSON', edit(KEY, () => '{')],
  ['a header without its parts', edit(KEY, (text) => text.replace(/\[.*\]/, '[]'))],
  ['one changed character', edit(`${KEY}.0`, (text) => text.replace('DejaVu', 'DejaVe'))],
  ['a lost part', (device) => device.stored.delete(`${KEY}.0`)],
  ['a read that fails', (device) => (device.values.getItem = () => Promise.reject(new Error('locked')))],
])('it is rebuilt after %s', async (_, damage) => {
  const { device, fonts } = await scannedDevice();
  damage(device);
  expect((await device.launch().listToEnd()).fonts).toEqual(fonts);
  expect(device.open).toHaveBeenCalled();
});

test('a write that fails leaves nothing behind, and the list unharmed', async () => {
  const device = createDevice(FACES);
  const { setItem } = device.values;
  device.values.setItem = (key, value) =>
    key === KEY ? Promise.reject(new Error('full')) : setItem(key, value);
  expect((await device.launch().listToEnd()).phase).toBe('complete');
  expect(device.stored.size).toBe(0);
});

test("once abandoned for the user's data, it stays out of storage", async () => {
  const { device } = await scannedDevice();
  device.stored.set('sidebearing.favorites', '[]');
  const { snapshots, listToEnd } = device.launch();
  await snapshots.abandon();
  await listToEnd({ rescan: true });
  expect([...device.stored.keys()]).toEqual(['sidebearing.favorites']);
});

test("a library with large, distinct character sets is split far below Android's limit for a value", async () => {
  const scattered = (gap) =>
    String.fromCodePoint(...Array.from({ length: 1500 }, (_, index) => 0x20000 + index * gap));
  const builds = Array.from({ length: 50 }, (_, index) =>
    buildFont({ family: `F${index}`, characters: scattered(33 + index) }),
  );
  const device = createDevice(builds.map(toFace));
  await device.launch().listToEnd();
  expect(device.stored.size).toBeGreaterThan(2);
  for (const value of device.stored.values()) expect(Buffer.byteLength(value)).toBeLessThan(500_000);
  expect((await device.launch().listToEnd()).fonts).toHaveLength(50);
  expect(device.open).not.toHaveBeenCalled();

  device.faces = device.faces.slice(0, 1);
  await device.launch().listToEnd();
  expect([...device.stored.keys()].sort()).toEqual([KEY, `${KEY}.0`]);
});
