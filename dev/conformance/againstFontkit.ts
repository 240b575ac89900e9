import { createHash } from 'node:crypto';
import path from 'node:path';
import type { Font } from 'fontkit';
import { contains, decodeSet } from '@/modules/font-catalog/src/characters/rangeSet';
import { FORMED_IN_CONTEXT, INVISIBLE } from '@/modules/font-catalog/src/characters/unicode';
import { describeFace } from '@/modules/font-catalog/src/reader/describeFace';
import type { CharacterMap } from '@/modules/font-catalog/src/sfnt/cmap/characterMap';
import { codePointLabel, openFaces, readCharacterMap, type FaceUnderTest } from './fontFiles';

const PICTURE_TABLES = ['COLR', 'SVG ', 'sbix', 'CBDT', 'EBDT'];
const GLYPHS_A_BATCH = 8000;
const DIFFERENCES_SHOWN = 40;

interface Tally {
  faces: number;
  codePoints: number;
  blank: number;
  /** By explanation. */
  explained: Map<string, number>;
  unexplained: string[];
}

/** Every code point that either reader's tables mention. Neither can map any other. */
function candidates(map: CharacterMap, theirs: Font): Set<number> {
  const symbolAliases = Array(0x100).keys();
  const all = new Set([...theirs.characterSet, ...map.variationSelectors, ...symbolAliases]);
  for (let segment = 0; segment < map.segments.count; segment++) {
    for (let code = map.segments.first(segment); code <= map.segments.last(segment); code++) all.add(code);
  }
  return all;
}

/** fontkit keeps every path that it decodes, so the font is opened afresh for each batch of glyphs. */
function findOutlines({ openInFontkit }: FaceUnderTest): boolean[] {
  const isStroke = ({ command }: { command: string }) => command !== 'moveTo' && command !== 'closePath';
  let font = openInFontkit();
  return Array.from({ length: font.numGlyphs }, (_, glyph) => {
    if (glyph % GLYPHS_A_BATCH === GLYPHS_A_BATCH - 1) font = openInFontkit();
    return font.getGlyph(glyph)?.path.commands.some(isStroke) ?? false;
  });
}

const outlinesByDigest = new Map<string, boolean[]>();

/** Which glyphs have an outline in fontkit. The faces of a collection share theirs. */
async function outlinesOf(face: FaceUnderTest): Promise<boolean[]> {
  const tables = await face.tables.read(['glyf', 'loca', 'CFF ', 'CFF2'].map((tag) => ({ tag })));
  const digest = tables.reduce((hash, table) => hash.update(table ?? ''), createHash('sha1')).digest('hex');
  const outlines = outlinesByDigest.get(digest) ?? findOutlines(face);
  outlinesByDigest.set(digest, outlines);
  return outlines;
}

async function compareFace(name: string, face: FaceUnderTest, tally: Tally): Promise<void> {
  const { tables } = face;
  const theirs = face.openInFontkit();
  const differs = (difference: string) => void tally.unexplained.push(`${name}: ${difference}`);
  const explains = (reason: string) => tally.explained.set(reason, (tally.explained.get(reason) ?? 0) + 1);
  const { fonts, problem } = await describeFace(tables, [{ file: null, source: 'system' }], () => undefined);
  if (problem) return differs(problem);
  const [ours] = fonts;
  if (ours.postScriptName !== theirs.postscriptName) {
    differs(`named ${ours.postScriptName}, and ${theirs.postscriptName} by fontkit`);
  }

  const map = await readCharacterMap(tables);
  const covered = decodeSet(ours.characters);
  const hasOutline = await outlinesOf(face);
  const hasPictures = PICTURE_TABLES.some((tag) => tables.has(tag));
  tally.faces++;
  for (const codePoint of candidates(map, theirs)) {
    const glyph = map.glyphOf(codePoint);
    // fontkit has no glyph objects for a font of bitmaps alone, and can only say what is mapped.
    const theirGlyph =
      theirs.glyphForCodePoint(codePoint)?.id ?? (theirs.hasGlyphForCodePoint(codePoint) ? glyph || NaN : 0);
    const isCovered = contains(covered, codePoint);
    tally.codePoints++;
    if (glyph !== theirGlyph) {
      differs(`${codePointLabel(codePoint)} is glyph ${glyph}, and ${theirGlyph} in fontkit`);
    } else if (
      isCovered === (glyph !== 0 && (contains(INVISIBLE, codePoint) || hasOutline[glyph] === true))
    ) {
      if (glyph !== 0 && !isCovered) tally.blank++;
    } else if (isCovered && map.variationSelectors.includes(codePoint)) {
      explains('variation selectors listed only in a format 14 subtable');
    } else if (isCovered && FORMED_IN_CONTEXT.has(codePoint)) {
      explains('kashidas and stackers, whose blank glyph the font substitutes');
    } else if (isCovered && hasPictures) {
      explains('colour or bitmap glyphs, for which fontkit has no outline');
    } else {
      differs(`${codePointLabel(codePoint)} is ${isCovered ? 'drawn' : 'blank'}, but not in fontkit`);
    }
  }
}

/** Compares names, the glyph of every code point, and whether that glyph draws anything. */
export async function compareWithFontkit(files: readonly string[]): Promise<boolean> {
  const tally: Tally = { faces: 0, codePoints: 0, blank: 0, explained: new Map(), unexplained: [] };
  for (const file of files) {
    try {
      for (const face of await openFaces(file)) {
        await compareFace(path.basename(file), face, tally);
      }
    } catch (error) {
      tally.unexplained.push(`${path.basename(file)}: ${error}`);
    }
  }
  console.log(
    `Against fontkit: ${tally.faces} faces in ${files.length} files, ${tally.codePoints} code points`,
  );
  console.log(`  ${tally.blank} mapped to a glyph that both find blank`);
  for (const [reason, count] of tally.explained) console.log(`  ${count} covered as ${reason}`);
  console.log(`  ${tally.unexplained.length} unexplained differences`);
  for (const difference of tally.unexplained.slice(0, DIFFERENCES_SHOWN)) console.log(`    ${difference}`);
  return tally.unexplained.length === 0;
}
