import { offsetsOf, pack, u8, u16, u32, zeros } from '@/test/support/fontBuilder/fields';
import { headTable } from '@/test/support/fontBuilder/tables';

export const noPause = () => undefined;

/** Serves the given fields as tables, and counts what is asked of it. */
export function tableSource(fieldsByTag) {
  const tables = new Map(Object.entries(fieldsByTag).map(([tag, fields]) => [tag, pack(fields)]));
  const cost = { trips: 0, bytes: 0 };
  return {
    cost,
    has: (tag) => tables.has(tag),
    async read(slices) {
      const parts = slices.map(
        ({ tag, offset = 0, length = Infinity }) => tables.get(tag)?.slice(offset, offset + length) ?? null,
      );
      cost.trips++;
      for (const part of parts) cost.bytes += part?.length ?? 0;
      return parts;
    },
  };
}

export const maxp = (glyphCount) => ({ version: u32(0x5000), glyphCount: u16(glyphCount) });

/** Each contour is a list of `[x, y]` points on the curve. */
export function simpleGlyph(...contours) {
  const points = contours.flat();
  const deltas = (axis) => points.map((point, index) => u16(point[axis] - (points[index - 1]?.[axis] ?? 0)));
  return pack({
    contourCount: u16(contours.length),
    bounds: zeros(8),
    lastPoints: offsetsOf(contours, -1).slice(1).map(u16),
    instructionLength: u16(0),
    flags: points.map(() => u8(1)),
    xDeltas: deltas(0),
    yDeltas: deltas(1),
  });
}

export function compositeGlyph(...components) {
  return pack({
    contourCount: u16(-1),
    bounds: zeros(8),
    components: components.map((glyph, index) => ({
      flags: u16(index < components.length - 1 ? 0x22 : 0x02),
      glyph: u16(glyph),
      offset: zeros(2),
    })),
  });
}

export const glyfTables = (glyphs) => ({
  head: headTable({ italic: false }),
  maxp: maxp(glyphs.length),
  loca: offsetsOf(glyphs).map(u32),
  glyf: glyphs,
});
