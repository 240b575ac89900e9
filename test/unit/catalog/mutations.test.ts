import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { decodeSet, LAST_CODE_POINT } from '@/modules/font-catalog/src/characters/rangeSet';
import { describeFace } from '@/modules/font-catalog/src/reader/describeFace';
import { inspectFont } from '@/modules/font-catalog/src/reader/inspectFont';
import { fileInMemory } from '@/modules/font-catalog/src/sfnt/fontFile';
import { buildCollection, buildFont } from '../../support/fontBuilder';
import { lackingIn } from '../../support/memoryCatalog';
import { npmFont } from '../../support/testLibrary';

const FONTS = {
  ...Object.fromEntries(
    [0, 4, 6, 10, 12, 13].map((format) => [`cmap ${format}`, buildFont({ cmap: { format } })]),
  ),
  symbol: buildFont({ characters: '\uf041\uf042', cmap: { encoding: 0 } }),
  macintosh: buildFont({ cmap: { format: 6, platform: 1, encoding: 0 } }),
  selectors: buildFont({ characters: '❤😀', variationSelectors: [0xfe0e, 0xfe0f] }),
  collection: buildCollection([{ family: 'Other' }, {}]),
  instances: buildFont({
    axes: [{ tag: 'wght', min: 100, default: 400, max: 900 }],
    instances: [{ style: 'Bold', at: { wght: 700 }, postScriptName: 'Bold' }],
  }),
  cff: readFileSync(npmFont('source-sans/OTF/SourceSans3-Regular.otf')),
  cff2: readFileSync(npmFont('source-sans/VF/SourceSans3VF-Upright.otf')),
  gvar: readFileSync(npmFont('source-sans/VF/SourceSans3VF-Upright.ttf')),
};
const MUTATIONS = Number(process.env.MUTATIONS ?? 700);
const NAMES = { postScriptName: 'TestFont-Regular', family: 'Test Font', style: 'Regular' };
/** Every long loop pauses, so pauses count work. Going through all of Unicode takes about 4,400. */
const MOST_PAUSES = 20_000;
/** A damaged collection may claim a thousand faces, each of whose headers is looked at. */
const MOST_HEADER_BYTES = 1024 * 4096;

/** Reads a font in full, noting what that takes. */
async function readCounting(bytes, names) {
  const ranges = [];
  let pauses = 0;
  const pause = () => void pauses++;
  const file = {
    size: bytes.length,
    read: (wanted) => (ranges.push(...wanted), fileInMemory(bytes).read(wanted)),
  };
  const reading = await describeFace(file, [{ names, file: null, source: 'system' }], pause);
  if (!reading.problem) await inspectFont(file, reading.fonts.at(-1), pause);
  return { ...reading, ranges, pauses };
}

/** Damage goes where the reader looks, and most often into headers. */
const damage = fc.record({
  edits: fc.array(
    fc.record({
      range: fc.noBias(fc.nat()),
      at: fc.noBias(fc.oneof(fc.nat(40), fc.nat(250), fc.nat())),
      length: fc.constantFrom(1, 1, 2, 4),
      value: fc.oneof(fc.constantFrom(0, 0x7f, 0x80, 0xff), fc.nat(0xff)),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  keptPerMille: fc.oneof({ arbitrary: fc.constant(1000), weight: 9 }, fc.nat(999)),
  isNamed: fc.boolean(),
});

function applyDamage(original, ranges, { edits, keptPerMille }) {
  const bytes = new Uint8Array(original);
  for (const { range, at, length, value } of edits) {
    const target = ranges[range % ranges.length];
    const start = target.offset + (at % target.length);
    bytes.fill(value, start, start + length);
  }
  return bytes.subarray(0, (bytes.length * keptPerMille) / 1000);
}

function isSound(font) {
  const set = decodeSet(font.characters);
  return (
    Boolean(font.postScriptName && font.family && font.style) &&
    font.weight >= 100 &&
    font.weight <= 900 &&
    font.width > 0 &&
    set.every((boundary, index) => boundary > (set[index - 1] ?? -1) && boundary <= LAST_CODE_POINT + 1) &&
    lackingIn(font, font.ownSample) === ''
  );
}

test.each(Object.keys(FONTS))(
  'a damaged %s font gives sound records or a reason, with bounded work and reading',
  async (kind) => {
    const original = FONTS[kind];
    const { ranges } = await readCounting(original, NAMES);
    const property = fc.asyncProperty(damage, async (mutation) => {
      const bytes = applyDamage(original, ranges, mutation);
      const result = await readCounting(bytes, mutation.isNamed ? NAMES : undefined);
      expect(result.fonts.length > 0).toBe(result.problem === null);
      expect(result.fonts.filter((font) => !isSound(font))).toEqual([]);
      expect(result.pauses).toBeLessThan(MOST_PAUSES);
      expect(
        result.ranges.filter(({ offset, length }) => !(offset >= 0 && offset + length <= bytes.length)),
      ).toEqual([]);
      expect(result.ranges.reduce((sum, { length }) => sum + length, 0)).toBeLessThan(
        original.length * 30 + MOST_HEADER_BYTES,
      );
    });
    await fc.assert(property, {
      seed: original.length,
      numRuns: Math.ceil(MUTATIONS / Object.keys(FONTS).length),
    });
  },
  MUTATIONS * 100,
);
