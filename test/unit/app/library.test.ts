import { libraryOf, record } from '@/test/support/records';

const style = (name, fields) => record('A', name, fields);

test.each([
  [
    'Book over a condensed face',
    'Book',
    [style('Condensed', { width: 87 }), style('Book'), style('Bold', { weight: 700 })],
  ],
  ['a named regular over a nearer weight', 'Roman', [style('Text'), style('Roman', { weight: 500 })]],
  ['the weight nearest 400', 'Medium', [style('Thin', { weight: 100 }), style('Medium', { weight: 500 })]],
  [
    'any upright over an italic',
    'Black',
    [style('Italic', { italic: true }), style('Black', { weight: 900 })],
  ],
  ['the width nearest normal', 'Wide', [style('Narrow', { width: 50 }), style('Wide', { width: 112 })]],
  [
    'the nearest italic',
    'Italic',
    [style('Bold Italic', { weight: 700, italic: true }), style('Italic', { italic: true })],
  ],
  ['the same of two equals', 'Eight', [style('Twelve'), style('Eight')]],
])('the regular is %s, in any listing order', (_, expected, records) => {
  expect(libraryOf(...records).families[0].regular.style).toBe(expected);
  expect(libraryOf(...records.toReversed()).families[0].regular.style).toBe(expected);
});

test('families sort naturally, ignoring case and accents', () => {
  const names = ['apple', 'Banana', 'Éclair', 'Font 9', 'Font 10', 'zebra'];
  const { families } = libraryOf(...names.toReversed().map((name) => record(name)));
  expect(families.map(({ name }) => name)).toEqual(names);
});

test('styles sort by width, weight, then slant', () => {
  const { fonts } = libraryOf(
    style('Bold', { weight: 700 }),
    style('Italic', { italic: true }),
    style('Regular'),
    style('Condensed Bold', { width: 75, weight: 700 }),
  );
  expect(fonts.map((font) => font.style)).toEqual(['Condensed Bold', 'Regular', 'Italic', 'Bold']);
});

test('two fonts of one style are told apart by their PostScript names', () => {
  const { fonts } = libraryOf(
    style('Regular'),
    style('Regular', { postScriptName: 'A_400wght' }),
    style('Thin'),
  );
  expect(fonts.map((font) => font.styleLabel).sort()).toEqual([
    'Regular (A-Regular)',
    'Regular (A_400wght)',
    'Thin',
  ]);
});

test.each([
  [record('Plain'), ['sansSerif']],
  [record('Typewriter', 'Regular', { traits: { serif: true, monospace: true } }), ['serif', 'monospaced']],
  [record('Brush', 'Regular', { traits: { script: true, decorative: true } }), ['script', 'display']],
  [record('News Display', 'Regular', { traits: { serif: true } }), ['serif', 'display']],
  [record('Icons', 'Regular', { traits: { symbolic: true }, languages: [] }), ['nonLatin', 'symbol']],
  [record('Hay', 'Regular', { languages: ['Armn'] }), ['sansSerif', 'nonLatin']],
])('kinds follow from traits %#', (font, kinds) => {
  expect(libraryOf(font).fonts[0].kinds).toEqual(kinds);
});
