import { readFileSync } from 'node:fs';
import { inspectFont } from '@/modules/font-catalog/src/reader/inspectFont';
import { fileInMemory } from '@/modules/font-catalog/src/sfnt/fontFile';
import { buildCollection, buildFont } from '../../support/fontBuilder';
import { describeBytes, neverPause } from '../../support/memoryCatalog';
import { npmFont } from '../../support/testLibrary';

const read = async (options, listing) => (await describeBytes(buildFont(options), listing)).fonts;
const listedAs = (postScriptName, style = 'Regular', family = 'Test') => ({
  names: { postScriptName, family, style },
});

describe('a static font', () => {
  test('takes its typographic names, in English, and keeps the translations', async () => {
    const names = {
      16: { 0x404: '測試', 0x409: 'Test', 0x804: '测试' },
      17: { 0x407: 'Schmal', 0x809: 'Narrow\0 ' },
    };
    expect(await read({ family: 'Test Narrow', names })).toMatchObject([
      {
        postScriptName: 'TestNarrow-Regular',
        family: 'Test',
        style: 'Narrow',
        localizedFamilies: ['測試', '测试'],
      },
    ]);
  });

  test('without a name table goes by the names that the platform lists', async () => {
    expect(await read({ tables: { name: null } }, listedAs('Old-Bold', 'Bold', 'Old'))).toMatchObject([
      { postScriptName: 'Old-Bold', family: 'Old', style: 'Bold' },
    ]);
  });

  test.each([
    [{ weight: 700, widthClass: 3, italic: true }, [700, 75, true]],
    [{ weight: 3 }, [300, 100, false]],
    [{ weight: 1000, widthClass: 0 }, [900, 100, false]],
    [{ style: 'Condensed Oblique' }, [400, 75, true]],
    [{ style: 'Extra Bold', italic: true, tables: { 'OS/2': null } }, [800, 100, true]],
  ])('with %j has weight, width and slant %j', async (options, [weight, width, italic]) => {
    expect(await read(options)).toMatchObject([{ weight, width, italic }]);
  });
});

describe('a variable font', () => {
  const VARIABLE = {
    family: 'Test',
    axes: [
      { tag: 'wght', min: 100, default: 400, max: 900 },
      { tag: 'slnt', min: -10, default: 0, max: 0 },
      { tag: 'opsz', min: 8, default: 14, max: 72 },
    ],
    instances: [
      { style: 'Book', at: {} },
      { style: 'Thin', at: { wght: 100 }, postScriptName: 'TestHairline' },
      { style: 'Light', at: { wght: 300 }, postScriptName: 'Test-Regular' },
      { style: 'Black Slant', at: { wght: 900, slnt: -10 } },
      { style: 'Extra Light', at: { wght: 200 } },
    ],
  };

  test('listed without names gives every instance, each under a name of its own', async () => {
    expect(await read(VARIABLE)).toMatchObject([
      { postScriptName: 'Test-Regular', style: 'Book', weight: 400, italic: false },
      { postScriptName: 'TestHairline', style: 'Thin', weight: 100, axes: { wght: 100, slnt: 0, opsz: 14 } },
      { postScriptName: 'Test-Light', weight: 300 },
      { postScriptName: 'Test-BlackSlant', weight: 900, italic: true },
      { postScriptName: 'Test-ExtraLight', weight: 200 },
    ]);
  });

  test.each([
    ['its own name', listedAs('TestHairline'), 'Thin', 100],
    ["FreeType's name", listedAs('Test_900wght_-10slnt'), 'Black Slant', 900],
    ["Core Text's name", listedAs('Test-Regular_wght3840000_slntFFF60000'), 'Black Slant', 900],
    ["a name shared with another file's style", listedAs('Test_100wght', 'Thin Italic'), 'Thin', 100],
    ['the whole style in its name', listedAs('Test_Extra-Light'), 'Extra Light', 200],
    ['its style alone', listedAs('TestVF3', 'Light'), 'Light', 300],
    ["the platform's axes", { ...listedAs('TestVF', 'Medium'), axes: { wght: 500 } }, 'Medium', 500],
  ])('finds an instance by %s', async (_, listing, style, weight) => {
    expect(await read(VARIABLE, listing)).toMatchObject([
      {
        postScriptName: listing.names.postScriptName,
        style,
        weight,
        italic: weight === 900,
        axes: { wght: weight, opsz: 14 },
      },
    ]);
  });
});

describe('a collection', () => {
  const collection = buildCollection([{ family: 'First' }, { family: 'Second', characters: 'Ж' }]);

  test.each([
    [{ collectionIndex: 1 }],
    [listedAs('Second-Regular')],
    [listedAs('Second_700wght', 'Bold', 'Second')],
  ])('gives the face listed as %j', async (listing) => {
    const { fonts } = await describeBytes(collection, listing);
    expect(fonts).toMatchObject([{ family: 'Second', collectionIndex: 1, ownSample: 'Ж' }]);
  });

  test('gives a sound face although another is damaged', async () => {
    const firstDirectory = 20;
    const damaged = collection.slice().fill(0xff, firstDirectory, firstDirectory + 4);
    expect((await describeBytes(damaged, listedAs('Second-Regular'))).fonts).toMatchObject([
      { family: 'Second' },
    ]);
  });

  test('never passes one face off as another', async () => {
    expect((await describeBytes(collection, listedAs('Third'))).problem).toBe(
      'Its file holds no font of that name.',
    );
  });
});

test.each([
  ['It is not a TrueType or OpenType font.', Buffer.from('%!PS-AdobeFont-1.0: Test')],
  ['Its file is cut short.', buildFont().subarray(0, 1000)],
  ['Its file is cut short.', new Uint8Array()],
  ['It has no usable character map.', buildFont({ characters: '', blank: '' })],
  ['It has no usable character map.', buildFont({ tables: { cmap: null } })],
  ['Its file is damaged.', buildFont({ tables: { cmap: new Uint8Array(2) } })],
  ['It has no name.', buildFont({ tables: { name: null } })],
])('an unreadable font has a reason: %s', async (problem, bytes) => {
  expect(await describeBytes(bytes)).toEqual({ fonts: [], problem });
});

test('details hold credits, named features, and the place of the instance on each axis', async () => {
  const bytes = readFileSync(npmFont('source-sans/VF/SourceSans3VF-Upright.ttf'));
  const bold = (await describeBytes(bytes)).fonts.find(({ style }) => style === 'Bold');
  const details = await inspectFont(fileInMemory(bytes), bold, neverPause);
  expect(details.designer).toBe('Paul D. Hunt');
  expect(details.license).toContain('Open Font License');
  expect(details.axes).toEqual([{ tag: 'wght', name: 'Weight', min: 200, max: 900, value: 700 }]);
  expect(details.features).toContainEqual({ tag: 'kern', name: null });
  expect(details.features).toContainEqual({ tag: 'ss01', name: expect.stringContaining('Serifed I') });
});
