import { readFileSync } from 'node:fs';

import { openLatinFace } from '@/dev/kinds/labelledFonts';
import { applyAvar } from '@/modules/font-catalog/src/sfnt/glyphs/avar';
import { readAdvance } from '@/modules/font-catalog/src/sfnt/glyphs/hmtx';
import { LazyFace } from '@/modules/font-catalog/src/sfnt/glyphs/lazyFace';
import { openOutlines } from '@/modules/font-catalog/src/sfnt/glyphs/outlines';
import { PolygonPen } from '@/modules/font-catalog/src/sfnt/glyphs/pen';
import { cffTable } from '@/test/support/fontBuilder/cff';
import { npmFont } from '@/test/support/testLibrary';

import { noPause, tableSource } from './support';

async function polygonsOf(face, glyph, step, coordinates = []) {
  const outlines = await openOutlines(face, coordinates);
  return face.parse(() => {
    const pen = new PolygonPen(step);
    outlines.draw(glyph, pen);
    return pen.polygons;
  });
}

/** Of Source Sans 3 Regular, as fontTools reads them: advance, left, bottom, right and top. */
const EXPECTED = {
  a: [504, 51, -12, 433, 498],
  g: [504, 45, -224, 492, 498],
  s: [419, 28, -12, 387, 498],
  Q: [664, 52, -165, 627, 668],
  '&': [609, 32, -12, 594, 668],
  '@': [847, 51, -155, 797, 646],
  é: [496, 45, -12, 458, 735],
  Å: [544, 3, 0, 541, 880],
};

// Variable fonts are opened at weight 400, far from Source Sans's default.
test.each([
  ['glyf', 'TTF/SourceSans3-Regular.ttf'],
  ['CFF', 'OTF/SourceSans3-Regular.otf'],
  ['gvar', 'VF/SourceSans3VF-Upright.ttf'],
  ['CFF2', 'VF/SourceSans3VF-Upright.otf'],
])('%s gives the right advances and bounds', async (_, file) => {
  const { tables, coordinates, glyphOf } = await openLatinFace(readFileSync(npmFont(`source-sans/${file}`)));
  const face = new LazyFace(tables, noPause);
  const place = tables.has('avar') ? await face.parse(() => applyAvar(face.table('avar'), coordinates)) : [];

  for (const [character, expected] of Object.entries(EXPECTED)) {
    const glyph = glyphOf(character.codePointAt(0));
    const numbers = (await polygonsOf(face, glyph, 1, place)).flat();
    const axes = [0, 1].map((axis) => numbers.filter((_, index) => index % 2 === axis));
    const found = [
      await face.parse(() => readAdvance(face, glyph, place)),
      ...axes.map((values) => Math.min(...values)),
      ...axes.map((values) => Math.max(...values)),
    ];
    found.forEach((value, index) => expect(Math.abs(value - expected[index])).toBeLessThan(2));
  }
});

test.each([
  ['1 2 3 4 5 6 7 hflex', '7,3 25,0'],
  ['1 2 3 4 5 6 7 8 9 10 11 12 50 flex', '9,12 36,42'],
  ['1 2 3 4 5 6 7 8 9 hflex1', '9,6 31,0'],
  ['9 1 9 1 9 1 9 1 9 1 7 flex1', '27,3 52,0'],
  ['1 9 1 9 1 9 1 9 1 9 7 flex1', '3,27 0,52'],
])('%s is two curves, to %s', async (program, ends) => {
  const tables = tableSource({ 'CFF ': cffTable({ glyphs: [`0 hmoveto ${program} endchar`] }) });
  const [corners] = await polygonsOf(new LazyFace(tables, noPause), 0, Infinity);
  expect(corners).toEqual([0, 0, ...ends.split(/[ ,]/).map(Number)]);
});
