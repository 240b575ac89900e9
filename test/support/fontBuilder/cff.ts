import { offsetsOf, pack, tag, u8, u16, u32 } from './fields';

const OPERATORS = {
  hstem: [1],
  rlineto: [5],
  hlineto: [6],
  callsubr: [10],
  return: [11],
  endchar: [14],
  hintmask: [19],
  rmoveto: [21],
  hmoveto: [22],
  callgsubr: [29],
  hflex: [12, 34],
  flex: [12, 35],
  hflex1: [12, 36],
  flex1: [12, 37],
};

/** From text such as "10 20 rmoveto". Numbers run from -107 to 107, and "#ff" is a raw byte. */
function charstring(program) {
  const bytesOf = (word) =>
    OPERATORS[word] ?? (word[0] === '#' ? parseInt(word.slice(1), 16) : Number(word) + 139);
  return Uint8Array.from(program.split(' ').flatMap(bytesOf));
}

function index(items) {
  if (items.length === 0) return u16(0);
  return pack({ count: u16(items.length), offsetSize: u8(4), offsets: offsetsOf(items, 1).map(u32), items });
}

/** Operands take five bytes whatever their value, so a dictionary's size is known before its offsets are. */
const entry = (operator, ...operands) =>
  pack([operands.map((value) => [u8(29), u32(value)]), operator.map(u8)]);

const PRIVATE_DICT = entry([19], 6);

/**
 * Glyphs and subroutines are programs as text; subroutine 0 is called as -107. `localSubroutines` has a list
 * for each font dictionary. `selector`, an FDSelect, makes the font CID-keyed.
 */
export function cffTable({ glyphs, globalSubroutines = [], localSubroutines = [[]], selector = null }) {
  const privates = localSubroutines.map((programs) => pack([PRIVATE_DICT, index(programs.map(charstring))]));

  function layOut([, charstringsAt, selectorAt, fontDictsAt, ...privatesAt]) {
    const fontDicts = privates.map((_, number) => entry([18], PRIVATE_DICT.length, privatesAt[number]));
    const keyed = [entry([12, 36], fontDictsAt), entry([12, 37], selectorAt)];
    const front = {
      header: [1, 0, 4, 4].map(u8),
      names: index([tag('Test')]),
      topDicts: index([pack([entry([17], charstringsAt), selector ? keyed : fontDicts[0]])]),
      strings: index([]),
      globalSubroutines: index(globalSubroutines.map(charstring)),
    };
    return [front, index(glyphs.map(charstring)), selector ?? [], index(fontDicts), ...privates].map(pack);
  }

  return pack(layOut(offsetsOf(layOut([]))));
}
