import { createHash } from 'node:crypto';
import { contains, decodeSet } from '@/modules/font-catalog/src/characters/rangeSet';
import { describeFace } from '@/modules/font-catalog/src/reader/describeFace';
import { Catalog } from '@/modules/font-catalog/src/scan/catalog';
import { createSlicedReader } from '@/modules/font-catalog/src/scan/slicedReader';
import { fileInMemory } from '@/modules/font-catalog/src/sfnt/fontFile';
import { createSnapshotStore } from '@/modules/font-catalog/src/snapshot/snapshotStore';

export const neverPause = () => undefined;

/** Reads a font's bytes. Without `listing`, it is nameless, as on Android. */
export const describeBytes = (bytes, listing = {}) =>
  describeFace(fileInMemory(bytes), [{ file: null, source: 'system', ...listing }], neverPause);

export const lackingIn = (font, text) =>
  [...text].filter((character) => !contains(decodeSet(font.characters), character.codePointAt(0))).join('');

/** A device's fonts and storage. Each face is a `ListedFace` with `bytes`, and each `launch` a new catalog. */
export function createDevice(faces) {
  const stored = new Map();
  const device = {
    faces,
    stored,
    listFaces: jest.fn(async () => device.faces),
    open: jest.fn(async (face) => fileInMemory(face.bytes)),
    values: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async (key) => void stored.delete(key),
      getAllKeys: async () => [...stored.keys()],
    },
    launch() {
      device.open.mockClear();
      const sha256 = async (text) => createHash('sha256').update(text).digest('hex');
      const snapshots = createSnapshotStore({ values: device.values, sha256 }, neverPause);
      const reader = createSlicedReader(device, neverPause);
      const catalog = new Catalog({ reader, snapshots, pause: neverPause, idle: async () => {} });
      return { catalog, snapshots, listToEnd: (options) => listToEnd(catalog, options) };
    },
  };
  return device;
}

/** Lists, and lets all that follows finish. Needs Jest's fake timers. */
async function listToEnd(catalog, options) {
  const reports = [];
  const listing = catalog.list({ ...options, onReport: (report) => reports.push(report) });
  const [listed] = await Promise.all([listing, jest.runAllTimersAsync()]);
  return { ...reports.at(-1), listed, reports };
}
