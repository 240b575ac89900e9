import { launch, listCompletely, phoneDouble } from '../../support/phone/phoneServices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Buffer } from 'node:buffer';
import { createNativeServices } from '@/modules/font-catalog/src/native/services';
import { browserServicesFor } from '../../support/phone/browserBackEnd';
import { builtCollection, builtFont, namedFaces, readFontFile } from '../../support/phone/fontFiles';
import { npmFont, TEST_LIBRARY } from '../../support/testLibrary';

/** For all of AsyncStorage. One value may take a third of it. */
const ANDROID_STORAGE_BYTES = 6 * 1024 * 1024;

const COLLECTION = builtCollection('Pair.ttc', [
  { family: 'Pair Latin' },
  { family: 'Pair Greek', characters: 'αβγ' },
]);
const LIBRARY = [...TEST_LIBRARY.map(readFontFile), COLLECTION];

const lacking = (catalog, name, text) =>
  [...text].filter((character) => catalog.coverage(name, [character.codePointAt(0)]).length > 0).join('');

const readsOf = (native) => (native.readTables ?? native.readFile).mock.calls;

async function allThatIsKnown(fonts, readDetails) {
  const known = {};
  for (const { postScriptName, filePath, characterSet, ...record } of fonts) {
    const details = await readDetails(postScriptName);
    // Each system has its own name for a variable font's default instance.
    const key = details.axes.length > 0 ? `${record.family} ${record.style}` : postScriptName;
    known[key] = { ...record, details };
  }
  return known;
}

it('runs without what Hermes lacks', () => {
  expect([globalThis.Buffer, globalThis.WebAssembly, Intl.Segmenter]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(() => new TextDecoder('utf-16be')).toThrow(RangeError);
});

it('gives the records, details and characters that a browser gives for the same files', async () => {
  const browser = browserServicesFor(LIBRARY);
  const { fonts } = await listCompletely(browser.catalog);
  await browser.platform.dropSnapshot();

  const { report, platform } = await launch(phoneDouble(LIBRARY));

  expect(report.unreadable).toEqual([]);
  expect(report.fonts).toHaveLength(LIBRARY.flatMap(namedFaces).length);
  expect(await allThatIsKnown(report.fonts, platform.readDetails)).toEqual(
    await allThatIsKnown(fonts, browser.platform.readDetails),
  );
});

it('tells what each font lacks, and where its file is', async () => {
  const { catalog, report } = await launch(phoneDouble(LIBRARY));
  const names = ['DejaVuSans', 'ComicNeue-Regular', 'PairGreek-Regular'];

  expect(names.map((name) => lacking(catalog, name, 'Aβש😀'))).toEqual(['', 'βש😀', 'Aש😀']);
  expect(report.fonts.find((font) => font.family === 'Pair Greek')).toMatchObject({
    filePath: expect.stringMatching(/^\/system\/.*\/Pair\.ttc$/i),
    source: 'system',
  });
});

it('reads a variable font no more for all its instances than for one', async () => {
  const file = readFontFile(npmFont('source-sans/VF/SourceSans3VF-Upright.ttf'));
  const whole = phoneDouble([file]);
  const single = phoneDouble([file]);
  single.listFaces.mockResolvedValue((await whole.listFaces()).slice(0, 1));

  async function readsInScan(native) {
    const { catalog, platform } = createNativeServices(native);
    let reads;
    await catalog.list({
      onReport: ({ phase }) => phase !== 'scanning' && (reads ??= readsOf(native).length),
    });
    await platform.dropSnapshot();
    await listCompletely(catalog);
    return reads;
  }

  const reads = await readsInScan(single);
  expect(reads).toBeGreaterThan(0);
  expect(await readsInScan(whole)).toBe(reads);
});

it('reads only a replaced file at the next launch', async () => {
  await launch(phoneDouble([COLLECTION, builtFont('Cash.ttf', { family: 'Cash' })]));
  const replaced = builtFont('Cash.ttf', { family: 'Cash', characters: 'abc€' });

  const { catalog, report, native } = await launch(phoneDouble([COLLECTION, replaced]));

  expect(lacking(catalog, 'Cash-Regular', 'az€')).toBe('z');
  expect(report.changes).toEqual({ added: 0, removed: 0, updated: 1 });
  expect(readsOf(native).filter(([font]) => !font.includes('Cash'))).toEqual([]);
});

it('lists a truncated file as unreadable, and the others as they are', async () => {
  const file = builtFont('Cut.ttf', { family: 'Cut' });

  const { report } = await launch(phoneDouble([COLLECTION, { ...file, bytes: file.bytes.slice(0, 200) }]));

  expect(report.fonts.map((font) => font.family).sort()).toEqual(['Pair Greek', 'Pair Latin']);
  expect(report.unreadable).toEqual([{ name: expect.stringContaining('Cut'), reason: expect.any(String) }]);
});

it("stores a phone's library in a tenth of Android's limit, and relaunches without reading a font", async () => {
  // As in real libraries, about one font in four has a character set of its own. These have 200 ranges each.
  const scattered = (seed) =>
    Array.from({ length: 200 }, (_, index) => 0x4e00 + seed + index * (2 + (seed % 61)));
  const built = Array.from({ length: 300 }, (_, index) =>
    builtFont(`Scattered${index}.ttf`, {
      family: `Scattered ${index}`,
      characters: String.fromCodePoint(...scattered(index % 75)),
    }),
  );
  const first = await launch(phoneDouble([...LIBRARY, ...built]));

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Buffer.byteLength(stored.flat().join(''))).toBeLessThan(ANDROID_STORAGE_BYTES / 10);

  const second = await launch(phoneDouble([...LIBRARY, ...built]));
  expect(readsOf(second.native)).toEqual([]);
  expect(second.report.fonts).toEqual(first.report.fonts);
});

it('fails with a typed error when the system does, and lists on a retry', async () => {
  const native = phoneDouble([COLLECTION]);
  const { catalog } = createNativeServices(native);
  native.listFaces.mockRejectedValueOnce(new Error('The font service died'));

  await expect(catalog.list()).rejects.toMatchObject({ name: 'FontError', code: 'failed' });
  expect((await listCompletely(catalog)).fonts).toHaveLength(2);
});

it('asks for a development build where the module is absent', async () => {
  const { catalog, platform } = createNativeServices();

  await expect(catalog.list()).rejects.toMatchObject({ code: 'development-build-needed' });
  expect(platform.pickHiddenFont).toBeUndefined();
});
