import { readInkedGlyphs } from '@/modules/font-catalog/src/sfnt/glyphs/inkedGlyphs';
import { cffTable } from '@/test/support/fontBuilder/cff';
import { u8, u16, zeros } from '@/test/support/fontBuilder/fields';

import { compositeGlyph, glyfTables, noPause, simpleGlyph, tableSource } from './support';

const inkOf = (tables) => readInkedGlyphs(tableSource(tables), noPause);
const contour = (text) => text.split(' ').map((point) => point.split(',').map(Number));

describe('TrueType glyphs', () => {
  const EMPTY = zeros(0);
  const POINT = simpleGlyph(contour('5,5'));
  const TRIANGLE = simpleGlyph(contour('0,0 50,90 90,0'));
  const BASE = [EMPTY, POINT, TRIANGLE, compositeGlyph(0, 1), compositeGlyph(2)];

  test.each([
    ['no data', EMPTY, false],
    ['no contours', simpleGlyph(), false],
    ['one point', POINT, false],
    ['three stray points', simpleGlyph(contour('0,0'), contour('50,90'), contour('90,0')), false],
    ['points on one line', simpleGlyph(contour('0,0 5,5 9,9')), false],
    ['a composite of blanks', compositeGlyph(0, 1, 3), false],
    ['a composite of itself', compositeGlyph(BASE.length), false],
    ['a composite of a glyph that does not exist', compositeGlyph(999), false],
    ['data cut short', TRIANGLE.slice(0, 16), false],
    ['a triangle', TRIANGLE, true],
    ['a blank and a triangle', compositeGlyph(0, 2), true],
    ['a triangle two levels down', compositeGlyph(3, 4), true],
  ])('%s', async (_, glyph, draws) => {
    const isInked = await inkOf(glyfTables([...BASE, glyph]));
    expect(isInked(BASE.length)).toBe(draws);
  });

  test('an id beyond the glyph count draws nothing', async () => {
    const isInked = await inkOf(glyfTables([TRIANGLE]));
    expect([0, 1, 70_000].map(isInked)).toEqual([true, false, false]);
  });

  test('little of a large table is fetched', async () => {
    const glyphs = Array.from({ length: 2000 }, (_, glyph) => (glyph % 900 ? zeros(1000) : POINT));
    const tables = tableSource(glyfTables(glyphs));
    const isInked = await readInkedGlyphs(tables, noPause);
    expect([...glyphs.keys()].filter((glyph) => !isInked(glyph))).toEqual([0, 900, 1800]);
    expect(tables.cost.trips).toBe(2);
    expect(tables.cost.bytes).toBeLessThan(200_000);
  });
});

describe('CFF glyphs', () => {
  const globalSubroutines = ['endchar', '9 9 hlineto return', '-105 callgsubr'];
  const localSubroutines = [['5 hmoveto return', '-106 callgsubr return']];

  test.each([
    ['endchar', false],
    ['100 endchar', false],
    ['100 5 5 rmoveto endchar', false],
    ['0 9 hstem hintmask #05 5 hmoveto endchar', false],
    ['5 hmoveto 0 0 rlineto endchar', false],
    ['100 -107 callsubr -107 callgsubr', false],
    ['50 callsubr endchar', false],
    ['5 hmoveto 9 9 hlineto endchar', true],
    ['-106 callsubr endchar', true],
    ['0 0 65 66 endchar', true],
  ])('%s', async (program, draws) => {
    const isInked = await inkOf({
      'CFF ': cffTable({ glyphs: [program], globalSubroutines, localSubroutines }),
    });
    expect(isInked(0)).toBe(draws);
  });

  test('a subroutine that calls itself leaves the other glyphs alone', async () => {
    const glyphs = ['-105 callgsubr', '-107 callgsubr', '-106 callgsubr endchar'];
    const isInked = await inkOf({ 'CFF ': cffTable({ glyphs, globalSubroutines }) });
    expect([1, 2].map(isInked)).toEqual([false, true]);
  });

  test.each([
    ['an array', { format: u8(0), fontDicts: [0, 1, 1].map(u8) }],
    ['ranges', { format: u8(3), count: u16(2), ranges: [u16(0), u8(0), u16(1), u8(1)], end: u16(3) }],
  ])('a CID-keyed font picks its subroutines by %s', async (_, selector) => {
    const glyphs = Array(3).fill('-107 callsubr endchar');
    const table = cffTable({ glyphs, selector, localSubroutines: [['return'], ['9 9 hlineto return']] });
    expect([0, 1, 2].map(await inkOf({ 'CFF ': table }))).toEqual([false, true, true]);
  });

  test('a table cut short is a RangeError', async () => {
    await expect(inkOf({ 'CFF ': cffTable({ glyphs: ['endchar'] }).slice(0, 30) })).rejects.toThrow(
      RangeError,
    );
  });
});

test.each([
  ['alone', { zzzz: zeros(4) }],
  ['beside an empty glyf', { hvgl: zeros(4), ...glyfTables([zeros(0), zeros(0)]) }],
])('outlines in an unknown format draw, %s', async (_, tables) => {
  expect((await inkOf(tables))(1)).toBe(true);
});
