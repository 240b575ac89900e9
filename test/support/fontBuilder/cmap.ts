import { binarySearchFields, offsetsOf, pack, u8, u16, u24, u32 } from './fields';

// Each format takes a Map from character code to glyph, in ascending order.

function short(format, language, body) {
  return pack({ format: u16(format), length: u16(6 + pack(body).length), language: u16(language), body });
}

function long(format, body) {
  return pack({
    format: u16(format),
    reserved: u16(0),
    length: u32(12 + pack(body).length),
    language: u32(0),
    body,
  });
}

function trimmed(glyphs, field) {
  const codes = [...glyphs.keys()];
  const length = codes.at(-1) - codes[0] + 1;
  const glyphIds = Array.from({ length }, (_, index) => u16(glyphs.get(codes[0] + index) ?? 0));
  return { firstCode: field(codes[0]), entryCount: field(length), glyphIds };
}

function groups(glyphs) {
  const records = [...glyphs].map(([code, glyph]) => ({
    start: u32(code),
    end: u32(code),
    glyph: u32(glyph),
  }));
  return { numGroups: u32(records.length), records };
}

function segments(glyphs) {
  const codes = [...glyphs.keys(), 0xffff];
  return {
    segCountX2: u16(codes.length * 2),
    search: binarySearchFields(codes.length, 2),
    endCodes: codes.map(u16),
    reserved: u16(0),
    startCodes: codes.map(u16),
    deltas: codes.map((code) => u16((glyphs.get(code) ?? 0) - code)),
    rangeOffsets: codes.map(() => u16(0)),
  };
}

const FORMATS = {
  0: (glyphs, language) =>
    short(
      0,
      language,
      Array.from({ length: 256 }, (_, code) => u8(glyphs.get(code) ?? 0)),
    ),
  4: (glyphs, language) => short(4, language, segments(glyphs)),
  6: (glyphs, language) => short(6, language, trimmed(glyphs, u16)),
  10: (glyphs) => long(10, trimmed(glyphs, u32)),
  12: (glyphs) => long(12, groups(glyphs)),
  13: (glyphs) => long(13, groups(glyphs)),
};

/** Each selector has one default sequence, on `base`. */
function variationSequences(selectors, base) {
  const recordsEnd = 10 + selectors.length * 11;
  return pack({
    format: u16(14),
    length: u32(recordsEnd + 8),
    count: u32(selectors.length),
    records: selectors.map((selector) => ({
      selector: u24(selector),
      defaults: u32(recordsEnd),
      others: u32(0),
    })),
    defaults: { rangeCount: u32(1), start: u24(base), additionalCount: u8(0) },
  });
}

export function cmapTable(glyphs, options, variationSelectors) {
  const isWide = options.format >= 10 || [...glyphs.keys()].some((code) => code > 0xffff);
  const { platform = 3, encoding = isWide ? 10 : 1, format = isWide ? 12 : 4, language = 0 } = options;
  const subtables = [{ platform, encoding, bytes: FORMATS[format](glyphs, language) }];
  if (variationSelectors.length > 0) {
    const bytes = variationSequences(variationSelectors, [...glyphs.keys()].at(-1));
    subtables.unshift({ platform: 0, encoding: 5, bytes });
  }
  const blocks = subtables.map(({ bytes }) => bytes);
  const offsets = offsetsOf(blocks, 4 + subtables.length * 8);
  return {
    version: u16(0),
    numTables: u16(subtables.length),
    records: subtables.map((each, index) => [u16(each.platform), u16(each.encoding), u32(offsets[index])]),
    blocks,
  };
}
