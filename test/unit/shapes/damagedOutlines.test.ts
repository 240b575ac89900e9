import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';

import { openLatinFace } from '@/dev/kinds/labelledFonts';
import { readInkedGlyphs } from '@/modules/font-catalog/src/sfnt/glyphs/inkedGlyphs';
import { measureFace } from '@/modules/font-catalog/src/shapes/measureFace';

import { noPause, tableSource } from '../glyphs/support';
import { sourceSans } from './support';

const TAGS = ['head', 'maxp', 'hhea', 'hmtx', 'loca', 'glyf', 'gvar', 'avar', 'HVAR', 'CFF ', 'CFF2'];

/** Writes a byte at every `stride`th place from `first`, in what is kept of a table. */
const damage = fc.record({
  first: fc.nat(300),
  stride: fc.constantFrom(7, 61, 499, Infinity),
  byte: fc.nat(255),
  kept: fc.constantFrom(1, 1, 1, 0.5, 0.02),
});

function allowRangeError(error) {
  if (error.name !== 'RangeError') throw error;
}

test.each(['OTF/SourceSans3-Regular.otf', 'VF/SourceSans3VF-Upright.otf', 'VF/SourceSans3VF-Upright.ttf'])(
  'damage to %s gives finite measurements, none, or a RangeError',
  async (file) => {
    const face = await openLatinFace(readFileSync(sourceSans(file)));
    const tags = TAGS.filter(face.tables.has);
    const sound = await face.tables.read(tags.map((tag) => ({ tag })));
    const soundByTag = Object.fromEntries(tags.map((tag, index) => [tag, sound[index]]));

    const property = fc.asyncProperty(
      fc.constantFrom(...tags),
      damage,
      async (tag, { first, stride, byte, kept }) => {
        const damaged = new Uint8Array(soundByTag[tag].subarray(0, kept * soundByTag[tag].length));
        for (let at = first; at < damaged.length; at += stride) damaged[at] = byte;
        const tables = tableSource({ ...soundByTag, [tag]: damaged });

        await readInkedGlyphs(tables, noPause).catch(allowRangeError);
        const measured = await measureFace({ ...face, tables }).catch(allowRangeError);
        expect(
          Object.values(measured?.measurements ?? {})
            .flat()
            .every(Number.isFinite),
        ).toBe(true);
        expect(tables.cost.trips).toBeLessThan(50);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  },
);
