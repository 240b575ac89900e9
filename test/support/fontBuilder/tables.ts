import { fixed, offsetsOf, pack, tag, u8, u16, u32, zeros } from './fields';

const EM = 1000;
const ADVANCE = 600;
const BOX = { left: 100, bottom: 0, right: 500, top: 700 };
const bounds = Object.values(BOX).map(u16);
const lineMetrics = { ascender: u16(800), descender: u16(-200), lineGap: u16(0) };

const SOLID_BOX = pack({
  contourCount: u16(1),
  bounds,
  lastPoint: u16(3),
  instructionLength: u16(0),
  onCurveFlags: [1, 1, 1, 1].map(u8),
  xDeltas: [BOX.left, 0, BOX.right - BOX.left, 0].map(u16),
  yDeltas: [0, BOX.top, 0, -BOX.top].map(u16),
  padding: zeros(2),
});

/** `inked` says of each glyph whether it is a solid box or blank. */
export function outlineTables(inked) {
  const glyphs = inked.map((hasInk) => (hasInk ? SOLID_BOX : zeros(0)));
  return {
    glyf: glyphs,
    loca: offsetsOf(glyphs).map(u32),
    hmtx: glyphs.map(() => ({ advance: u16(ADVANCE), leftSideBearing: u16(BOX.left) })),
    hhea: {
      version: fixed(1),
      lineMetrics,
      extremes: [ADVANCE, BOX.left, ADVANCE - BOX.right, BOX.right].map(u16),
      caretRise: u16(1),
      unused: zeros(14),
      metricCount: u16(glyphs.length),
    },
    maxp: {
      version: fixed(1),
      glyphCount: u16(glyphs.length),
      maxPoints: u16(4),
      maxContours: u16(1),
      composites: zeros(4),
      maxZones: u16(1),
      hinting: zeros(16),
    },
  };
}

export const headTable = ({ italic }) => ({
  version: fixed(1),
  revision: fixed(1),
  checksumAdjustment: u32(0),
  magic: u32(0x5f0f3cf5),
  flags: u16(3),
  unitsPerEm: u16(EM),
  dates: zeros(16),
  bounds,
  macStyle: u16(italic ? 2 : 0),
  smallestSize: u16(8),
  directionHint: u16(2),
  longOffsets: u16(1),
  glyphFormat: u16(0),
});

export const os2Table = ({ weight, widthClass, italic, codePages }) => ({
  version: u16(1),
  averageWidth: u16(ADVANCE),
  weightClass: u16(weight),
  widthClass: u16(widthClass),
  embeddingAndScriptMetrics: zeros(22),
  familyClass: u16(0),
  panose: zeros(10),
  unicodeRanges: zeros(16),
  vendor: tag('TEST'),
  selection: u16(italic ? 0x01 : 0x40),
  firstAndLastCharacter: [0x20, 0xffff].map(u16),
  lineMetrics,
  clipping: [800, 200].map(u16),
  codePages: [codePages, 0].map(u32),
});

export const postTable = ({ fixedPitch }) => ({
  version: fixed(3),
  angleAndUnderline: zeros(8),
  isFixedPitch: u32(Number(fixedPitch)),
  memory: zeros(16),
});

const US_ENGLISH = 0x409;

/** `names` goes from name ID to English text, or to texts by Windows language ID. */
export function nameTable(names) {
  const records = Object.entries(names)
    .flatMap(([id, name]) =>
      Object.entries(typeof name === 'string' ? { [US_ENGLISH]: name } : (name ?? {})).map(
        ([language, text]) => ({
          id: Number(id),
          language: Number(language),
          bytes: Buffer.from(text, 'utf16le').swap16(),
        }),
      ),
    )
    .sort((a, b) => a.language - b.language || a.id - b.id);
  const strings = records.map(({ bytes }) => bytes);
  const offsets = offsetsOf(strings);
  return {
    version: u16(0),
    count: u16(records.length),
    stringsOffset: u16(6 + records.length * 12),
    records: records.map(({ id, language, bytes }, index) => ({
      windowsUnicode: [3, 1].map(u16),
      language: u16(language),
      id: u16(id),
      length: u16(bytes.length),
      offset: u16(offsets[index]),
    })),
    strings,
  };
}

/** `addName` stores a text in the name table and gives its ID. */
export function fvarTable(axes, instances, addName) {
  const hasNames = instances.some((instance) => instance.postScriptName);
  return {
    version: fixed(1),
    axesOffset: u16(16),
    reserved: u16(2),
    axisCount: u16(axes.length),
    axisSize: u16(20),
    instanceCount: u16(instances.length),
    instanceSize: u16(axes.length * 4 + (hasNames ? 6 : 4)),
    axes: axes.map((axis) => ({
      tag: tag(axis.tag),
      range: [axis.min, axis.default, axis.max].map(fixed),
      flags: u16(0),
      name: u16(addName(axis.name ?? axis.tag)),
    })),
    instances: instances.map(({ style, at, postScriptName }) => ({
      style: u16(addName(style)),
      flags: u16(0),
      coordinates: axes.map((axis) => fixed(at[axis.tag] ?? axis.default)),
      postScriptName: hasNames ? u16(postScriptName ? addName(postScriptName) : 0xffff) : [],
    })),
  };
}

/** It varies nothing, but FreeType lists a font's instances only when it has one. */
export function gvarTable(axisCount, glyphCount) {
  const offsets = zeros((glyphCount + 1) * 2);
  const end = u32(20 + offsets.length);
  return {
    version: fixed(1),
    axisCount: u16(axisCount),
    sharedTupleCount: u16(0),
    sharedTuplesOffset: end,
    glyphCount: u16(glyphCount),
    flags: u16(0),
    dataOffset: end,
    offsets,
  };
}
