import { buildFont, codePointsOf, LATIN } from '../../support/fontBuilder';
import { createDevice } from '../../support/memoryCatalog';

const DAY_MS = 24 * 60 * 60 * 1000;
const EURO = codePointsOf('€');

/** As a browser lists it: named, with no file. */
function namedFace(family, options = {}) {
  const { style = 'Regular' } = options;
  const names = { postScriptName: `${family}-${style}`, family, style };
  return { names, file: null, source: 'system', bytes: buildFont({ family, ...options }) };
}

/** As Android lists it: a dated file, with no names. */
function fileFace(path, options, modifiedAt = 1) {
  const bytes = buildFont(options);
  return { collectionIndex: 0, file: { path, size: bytes.length, modifiedAt }, source: 'system', bytes };
}

const namesOf = (fonts) => fonts.map(({ postScriptName }) => postScriptName);
const opened = (device) => [
  ...new Set(device.open.mock.calls.map(([face]) => face.names?.family ?? face.file.path)),
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a first scan', () => {
  test('reports the top of the list first, in whole families, then measures', async () => {
    const families = Array.from({ length: 40 }, (_, index) => `${index % 2 ? 'font' : 'Font'}${index}`);
    const faces = ['Regular', 'Bold'].flatMap((style) =>
      families.map((family) => namedFace(family, { style })),
    );
    const { reports, listed } = await createDevice(faces.reverse()).launch().listToEnd();

    const first = reports.find(({ fonts }) => fonts.length > 0);
    expect(first).toMatchObject({ phase: 'scanning', total: 80 });
    expect(first.fonts.map(({ family }) => family)).toEqual(
      families.slice(0, 16).flatMap((name) => [name, name]),
    );
    expect(listed[0]).toBe(first.fonts[0]);
    expect([...new Set(reports.map(({ phase }) => phase))]).toEqual(['scanning', 'measuring', 'complete']);
    expect(reports.at(-1).changes).toEqual({ added: 80, removed: 0, updated: 0 });
  });

  test('answers coverage, and numbers equal character sets alike', async () => {
    const device = createDevice([namedFace('A'), namedFace('B'), namedFace('C', { characters: 'a€' })]);
    const { catalog, listToEnd } = device.launch();
    expect((await listToEnd()).fonts.map(({ characterSet }) => characterSet)).toEqual([0, 0, 1]);
    expect(catalog.coverage('C-Regular', codePointsOf('za€b'))).toEqual(codePointsOf('zb'));
    expect(catalog.coverage('Unknown', EURO)).toEqual(EURO);
    expect((await catalog.readDetails('C-Regular')).characterRanges).toEqual([
      [0x61, 0x61],
      [0x20ac, 0x20ac],
    ]);
    await expect(catalog.readDetails('Unknown')).rejects.toMatchObject({ code: 'unknown-font' });
  });

  test('lists one name once, from the same file in any order', async () => {
    const faces = [fileFace('/b.ttf', {}), fileFace('/a.ttf', { characters: '€' }), fileFace('/b.ttf', {})];
    for (const order of [faces, faces.slice(1)]) {
      const { catalog, listToEnd } = createDevice(order).launch();
      expect((await listToEnd()).fonts).toMatchObject([{ filePath: '/a.ttf' }]);
      expect(catalog.coverage('TestFont-Regular', EURO)).toEqual([]);
      expect((await catalog.faceOf('TestFont-Regular')).file.path).toBe('/a.ttf');
    }
  });
});

describe('failures', () => {
  test('a read that fails once is retried', async () => {
    const device = createDevice([namedFace('A'), namedFace('B')]);
    device.open.mockRejectedValueOnce(new Error('busy'));
    expect(namesOf((await device.launch().listToEnd()).listed)).toEqual(['A-Regular', 'B-Regular']);
  });

  test('unreadable fonts harm no other, and are tried again after the next launch', async () => {
    const lost = { ...namedFace('A'), bytes: null };
    const device = createDevice([lost, namedFace('B'), namedFace('C', { tables: { cmap: null } })]);
    const { fonts, unreadable } = await device.launch().listToEnd();
    expect(namesOf(fonts)).toEqual(['B-Regular']);
    expect(unreadable).toEqual([
      { name: 'A-Regular', reason: 'Its file could not be read.' },
      { name: 'C-Regular', reason: 'It has no usable character map.' },
    ]);

    device.faces[0] = namedFace('A');
    const relaunch = await device.launch().listToEnd();
    expect(namesOf(relaunch.fonts)).toEqual(['A-Regular', 'B-Regular']);
    expect(relaunch.unreadable).toEqual([unreadable[1]]);
  });

  test('a failed listing rejects, and the next call succeeds', async () => {
    const device = createDevice([namedFace('A')]);
    const { listToEnd } = device.launch();
    device.listFaces.mockRejectedValueOnce(new Error('no service'));
    await expect(listToEnd()).rejects.toMatchObject({ code: 'failed' });
    expect((await listToEnd()).fonts).toHaveLength(1);
  });

  test('the scan fails when no file at all can be read', async () => {
    const device = createDevice([namedFace('A'), namedFace('B')]);
    device.open.mockRejectedValue(new Error('denied'));
    await expect(device.launch().listToEnd()).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('listing again', () => {
  test('with nothing changed reads nothing, and gives the same records in one report', async () => {
    const device = createDevice([fileFace('/a.ttf', {})]);
    const { listToEnd } = device.launch();
    const before = await listToEnd();
    device.open.mockClear();
    jest.advanceTimersByTime(2 * DAY_MS);
    const { reports, listed } = await listToEnd();
    expect(reports).toMatchObject([{ phase: 'complete' }]);
    expect(listed).toBe(before.fonts);
    expect(opened(device)).toEqual([]);
  });

  test('reads only new and changed files, and says what changed', async () => {
    const device = createDevice(
      ['Kept', 'Changed', 'Gone'].map((family) => fileFace(`/${family}`, { family })),
    );
    await device.launch().listToEnd();
    const changed = fileFace('/Changed', { family: 'Changed', characters: '€' }, 2);
    device.faces = [device.faces[0], changed, fileFace('/New', { family: 'New' })];
    const { changes, fonts } = await device.launch().listToEnd();
    expect(opened(device)).toEqual(['/Changed', '/New']);
    expect(changes).toEqual({ added: 1, removed: 1, updated: 1 });
    expect(namesOf(fonts).sort()).toEqual(['Changed-Regular', 'Kept-Regular', 'New-Regular']);
  });

  test('a rescan reads everything, keeps the list whole meanwhile, and never reuses a set number', async () => {
    const device = createDevice([namedFace('A'), namedFace('B', { characters: 'b' })]);
    const { listToEnd } = device.launch();
    const before = await listToEnd();
    device.faces[1] = namedFace('B', { characters: '€' });
    const { fonts, changes, reports } = await listToEnd({ rescan: true });
    expect(changes).toEqual({ added: 0, removed: 0, updated: 1 });
    expect(reports.every((report) => report.fonts.length === 2)).toBe(true);
    expect(fonts[0]).toBe(before.fonts[0]);
    expect(fonts[1].characterSet).toBe(2);
  });
});

describe('a font replaced under its old name, where files have no dates', () => {
  async function relaunchAfter(delay) {
    const device = createDevice([namedFace('A'), namedFace('B')]);
    await device.launch().listToEnd();
    jest.advanceTimersByTime(1000);
    await device.launch().listToEnd();
    // That was the first sweep.
    expect(opened(device)).toEqual(['A', 'B']);
    device.faces[1] = namedFace('B', { characters: `${LATIN}€` });
    jest.advanceTimersByTime(delay);
    const { catalog, listToEnd } = device.launch();
    return { device, catalog, ...(await listToEnd()) };
  }

  test('is caught when it is first drawn', async () => {
    const { device, catalog, reports } = await relaunchAfter(1000);
    expect(opened(device)).toEqual([]);
    for (let draws = 0; draws < 2; draws++) {
      catalog.fontToDraw('B-Regular');
      await jest.runAllTimersAsync();
    }
    expect(device.open).toHaveBeenCalledTimes(1);
    expect(catalog.coverage('B-Regular', EURO)).toEqual([]);
    expect(reports.at(-1).changes.updated).toBe(1);
  });

  test('is caught by a sweep, which runs once a day', async () => {
    const { device, catalog } = await relaunchAfter(DAY_MS + 1000);
    expect(opened(device)).toEqual(['A', 'B']);
    expect(catalog.coverage('B-Regular', EURO)).toEqual([]);

    const later = device.launch();
    await later.listToEnd();
    expect(opened(device)).toEqual([]);
    expect(later.catalog.coverage('B-Regular', EURO)).toEqual([]);
  });
});
