import path from 'node:path';
import type { Font } from 'fontkit';
import { contains, decodeSet } from '@/modules/font-catalog/src/characters/rangeSet';
import { INVISIBLE } from '@/modules/font-catalog/src/characters/unicode';
import { describeFace } from '@/modules/font-catalog/src/reader/describeFace';
import type { CharacterMap } from '@/modules/font-catalog/src/sfnt/cmap/characterMap';
import type { TableSource } from '@/modules/font-catalog/src/sfnt/tableSource';
import { codePointLabel, openBothWays, readCharacterMap } from './fontFiles';

const PICTURE_TABLES = ['COLR', 'SVG ', 'sbix', 'CBDT', 'EBDT'];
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

function outlineTest(theirs: Font): (glyph: number) => boolean {
  const verdicts: boolean[] = [];
  const isStroke = ({ command }: { command: string }) => command !== 'moveTo' && command !== 'closePath';
  return (glyph) => (verdicts[glyph] ??= theirs.getGlyph(glyph)?.path.commands.some(isStroke) ?? false);
}

async function compareFace(name: string, tables: TableSource, theirs: Font, tally: Tally): Promise<void> {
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
  const hasOutline = outlineTest(theirs);
  const hasPictures = PICTURE_TABLES.some((tag) => tables.has(tag));
  tally.faces++;
  for (const codePoint of candidates(map, theirs)) {
    const glyph = map.glyphOf(codePoint);
    const theirGlyph = theirs.glyphForCodePoint(codePoint)?.id ?? 0;
    const isCovered = contains(covered, codePoint);
    tally.codePoints++;
    if (glyph !== theirGlyph) {
      differs(`${codePointLabel(codePoint)} is glyph ${glyph}, and ${theirGlyph} in fontkit`);
    } else if (isCovered === (glyph !== 0 && (contains(INVISIBLE, codePoint) || hasOutline(glyph)))) {
      if (glyph !== 0 && !isCovered) tally.blank++;
    } else if (isCovered && map.variationSelectors.includes(codePoint)) {
      explains('variation selectors listed only in a format 14 subtable');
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
      for (const { tables, theirs } of await openBothWays(file)) {
        await compareFace(path.basename(file), tables, theirs, tally);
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
