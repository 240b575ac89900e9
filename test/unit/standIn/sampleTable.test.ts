import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import { SAMPLE_FILES } from '@/dev/sample/sampleFiles';
import { createSampleServices } from '@/dev/sample/sampleServices';
import { npmFont } from '../../support/testLibrary';

// Expo's Jest preset leaves a TextDecoder that knows only UTF-8.
globalThis.TextDecoder = TextDecoder;
const { create } = jest.requireActual('fontkit');

const { catalog, platform } = createSampleServices('sample');

const fonts = SAMPLE_FILES.map((file) => create(readFileSync(npmFont(file))));

const INVISIBLE = /[\p{White_Space}\p{Control}\p{Format}\p{Default_Ignorable_Code_Point}\u2800\uFFFC]/u;
const visibleCodePoints = [...new Set(fonts.flatMap((font) => font.characterSet))].filter(
  (codePoint) => !INVISIBLE.test(String.fromCodePoint(codePoint)),
);

const hasInk = (glyph) => glyph.id !== 0 && glyph.path.commands.length > 0;

/** A blank glyph may be replaced in shaping. fontkit must be told to isolate the newest Arabic letters. */
const draws = (font, codePoint) =>
  hasInk(font.glyphForCodePoint(codePoint)) ||
  font.layout(String.fromCodePoint(codePoint), ['isol'], 'DFLT').glyphs.some(hasInk);

describe.each(fonts.map((font) => [font.postscriptName, font]))('the stand-in’s %s', (name, font) => {
  test('lacks exactly what its file does not draw', () => {
    const mapped = new Set(font.characterSet);
    const lacking = visibleCodePoints.filter(
      (codePoint) => !mapped.has(codePoint) || !draws(font, codePoint),
    );
    expect(catalog.coverage(name, visibleCodePoints)).toEqual(lacking);
  });

  test('has the family, style and axes of its file', async () => {
    const record = (await catalog.list()).find(({ postScriptName }) => postScriptName === name);
    expect(record).toMatchObject({
      family: font.getName('preferredFamily') ?? font.familyName,
      weight: font['OS/2'].usWeightClass,
      italic: font['OS/2'].fsSelection.italic,
    });
    const { axes } = await platform.readDetails(name);
    expect(axes.map(({ tag }) => tag)).toEqual(Object.keys(font.variationAxes));
  });
});

test('the stand-in has a font of every kind', async () => {
  const records = await catalog.list();
  const family = (name) => records.find((record) => record.family === name);
  expect(family('EB Garamond').traits.serif).toBe(true);
  expect(Object.values(family('Lato').traits)).not.toContain(true);
  expect(family('DejaVu Sans Mono').traits.monospace).toBe(true);
  expect(family('Great Vibes').traits.script).toBe(true);
  expect(family('DM Serif Display').traits.serif).toBe(true);
  expect(family('Siemreap').languages).toEqual(['Khmr']);
  expect(family('FontAwesome').traits.symbolic).toBe(true);
});

test('its x-heights are those of the files', async () => {
  for (const font of fonts.filter((each) => each.hasGlyphForCodePoint(0x78))) {
    const { measurements } = await platform.readDetails(font.postscriptName);
    expect(measurements.xHeight).toBeCloseTo(font.glyphForCodePoint(0x78).bbox.maxY / font.unitsPerEm, 1);
  }
});
