import { cmapTable } from './cmap';
import { binarySearchFields, fixed, offsetsOf, pack, tag, u16, u32, zeros } from './fields';
import { fvarTable, gvarTable, headTable, nameTable, os2Table, outlineTables, postTable } from './tables';

export const LATIN = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export const codePointsOf = (text) => [...text].map((character) => character.codePointAt(0));

function fontTables({
  family = 'Test Font',
  style = 'Regular',
  postScriptName = `${family}-${style}`.replaceAll(' ', ''),
  /** By name ID: English text, texts by Windows language ID, or null to leave the name out. */
  names = {},
  /** Each is drawn as a solid box. */
  characters = LATIN,
  /** Each is mapped to a glyph that draws nothing. */
  blank = ' ',
  /** Any of `{ format, platform, encoding, language }`. Encoding 0 makes a symbol font. */
  cmap = {},
  variationSelectors = [],
  weight = 400,
  widthClass = 5,
  italic = false,
  fixedPitch = false,
  codePages = 0,
  /** Each `{ tag, min, default, max, name? }`. The outlines do not vary. */
  axes = [],
  /** Each `{ style, at: { wght: 700 }, postScriptName? }`. */
  instances = [],
  /** By tag: bytes or fields to add or replace a table with, or null to leave it out. */
  tables = {},
}) {
  const blanks = new Set(codePointsOf(blank));
  const codes = [...new Set(codePointsOf(characters + blank))].sort((a, b) => a - b);
  const allNames = { 1: family, 2: style, 4: `${family} ${style}`, 6: postScriptName, ...names };
  let lastNameId = 299;

  function addName(text) {
    allNames[++lastNameId] = text;
    return lastNameId;
  }

  return {
    ...outlineTables([true, ...codes.map((code) => !blanks.has(code))]),
    cmap: cmapTable(new Map(codes.map((code, index) => [code, index + 1])), cmap, variationSelectors),
    head: headTable({ italic }),
    'OS/2': os2Table({ weight, widthClass, italic, codePages }),
    post: postTable({ fixedPitch }),
    fvar: axes.length > 0 ? fvarTable(axes, instances, addName) : null,
    gvar: axes.length > 0 ? gvarTable(axes.length, codes.length + 1) : null,
    name: nameTable(allNames),
    ...tables,
  };
}

/** A table directory and its tables, to be placed at `start` in a file. Nothing that draws checks checksums. */
function assemble(tables, start) {
  const tags = Object.keys(tables)
    .filter((name) => tables[name])
    .sort();
  const bodies = tags.map((name) => pack(tables[name]));
  const padded = bodies.map((body) => pack([body, zeros(-body.length & 3)]));
  const offsets = offsetsOf(padded, start + 12 + tags.length * 16);
  return pack({
    version: fixed(1),
    tableCount: u16(tags.length),
    search: binarySearchFields(tags.length, 16),
    records: tags.map((name, index) => ({
      tag: tag(name),
      checksum: u32(0),
      offset: u32(offsets[index]),
      length: u32(bodies[index].length),
    })),
    padded,
  });
}

/** The bytes of a small TrueType font that fontconfig installs and Chromium draws. See `fontTables` for options. */
export function buildFont(options = {}) {
  return assemble(fontTables(options), 0);
}

export function buildCollection(fonts) {
  const headerLength = 12 + fonts.length * 4;
  const offsets = offsetsOf(fonts.map(buildFont), headerLength);
  return pack({
    tag: tag('ttcf'),
    version: fixed(1),
    faceCount: u32(fonts.length),
    offsets: offsets.slice(0, -1).map(u32),
    faces: fonts.map((options, index) => assemble(fontTables(options), offsets[index])),
  });
}
