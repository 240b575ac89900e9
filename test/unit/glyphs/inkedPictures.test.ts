import { readInkedGlyphs } from '@/modules/font-catalog/src/sfnt/glyphs/inkedGlyphs';
import { u16, u32, zeros } from '@/test/support/fontBuilder/fields';

import { glyfTables, maxp, noPause, tableSource } from './support';

const GLYPHS = [0, 1, 2, 3, 4];

async function inkedIn(tables) {
  return GLYPHS.filter(await readInkedGlyphs(tableSource(tables), noPause));
}

const bitmapLocations = (first, last, format, body) => ({
  version: u32(0x30000),
  strikeCount: u32(1),
  strike: { rangesOffset: u32(56), size: u32(0), rangeCount: u32(1), metrics: zeros(36) },
  range: { first: u16(first), last: u16(last), subtableOffset: u32(8) },
  subtable: { format: u16(format), imageFormatAndOffset: zeros(6), body },
});

/** Each draws glyphs 2 and 3. */
const PICTURES = {
  'COLR 0': {
    COLR: {
      version: u16(0),
      baseCount: u16(2),
      basesOffset: u32(14),
      layers: zeros(6),
      bases: [2, 3].map((glyph) => ({ glyph: u16(glyph), firstLayer: u16(0), layerCount: u16(1) })),
    },
  },
  'COLR 1': {
    COLR: {
      version: u16(1),
      version0: zeros(12),
      basesOffset: u32(34),
      otherOffsets: zeros(16),
      baseCount: u32(2),
      bases: [2, 3].map((glyph) => ({ glyph: u16(glyph), paintOffset: u32(16) })),
    },
  },
  SVG: {
    'SVG ': {
      version: u16(0),
      listOffset: u32(10),
      reserved: u32(0),
      documentCount: u16(1),
      document: { first: u16(2), last: u16(3), offset: u32(14), length: u32(1) },
    },
  },
  sbix: {
    sbix: {
      versionAndFlags: [1, 1].map(u16),
      strikeCount: u32(1),
      strikeOffset: u32(12),
      strike: { resolution: [20, 72].map(u16), pictureOffsets: [28, 28, 28, 60, 90, 90].map(u32) },
    },
  },
  'CBLC with long offsets': { CBLC: bitmapLocations(1, 4, 1, [0, 0, 10, 20, 20].map(u32)) },
  'CBLC with short offsets': { CBLC: bitmapLocations(1, 4, 3, [0, 0, 10, 20, 20].map(u16)) },
  'EBLC with a full range': { EBLC: bitmapLocations(2, 3, 2, zeros(12)) },
  'EBLC with sparse offsets': { EBLC: bitmapLocations(1, 4, 4, [u32(2), [2, 0, 3, 10, 0, 20].map(u16)]) },
  'EBLC with a sparse list': { EBLC: bitmapLocations(1, 4, 5, [zeros(12), u32(2), [2, 3].map(u16)]) },
};

describe.each(Object.entries(PICTURES))('%s', (_, pictures) => {
  test('draws without outlines', async () => {
    expect(await inkedIn({ ...pictures, maxp: maxp(GLYPHS.length) })).toEqual([2, 3]);
  });

  test('draws over empty outlines', async () => {
    expect(await inkedIn({ ...pictures, ...glyfTables(GLYPHS.map(() => zeros(0))) })).toEqual([2, 3]);
  });
});

test('in an outline font, colour makes up for a blank outline and a plain bitmap does not', async () => {
  const outlines = glyfTables(GLYPHS.map((glyph) => zeros(glyph === 2 ? 0 : 100)));
  expect(await inkedIn({ ...outlines, ...PICTURES['COLR 0'] })).toEqual(GLYPHS);
  expect(await inkedIn({ ...outlines, ...PICTURES['EBLC with a full range'] })).toEqual([0, 1, 3, 4]);
});
