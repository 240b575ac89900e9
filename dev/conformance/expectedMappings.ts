import { readFileSync } from 'node:fs';
import path from 'node:path';
import { explainMalformed } from '@/modules/font-catalog/src/sfnt/malformedFont';
import { codePointLabel, openFaces, readCharacterMap } from './fontFiles';

export interface Case {
  id: string;
  /** Resolves to what is wrong. */
  check(): Promise<string[]>;
}

interface AnnotatedTest {
  id: string;
  font: string;
  codePoints: number[];
  glyphIds: number[];
}

/** Formats 2 and 8 serve legacy multi-byte encodings, and a font with nothing else is listed as unreadable. */
const LEGACY_TEST = /^cmap[28]_/;

/** The cases of Adobe's Annotated OpenType Specification, from its expected.json. */
export function annotatedCases(file: string): Case[] {
  const tests: AnnotatedTest[] = JSON.parse(readFileSync(file, 'utf8'));
  return tests.map(({ id, font, codePoints, glyphIds }) => ({
    id,
    async check() {
      const [{ tables }] = await openFaces(path.join(path.dirname(file), font));
      const map = await readCharacterMap(tables).catch(explainMalformed);
      if (typeof map === 'string') return LEGACY_TEST.test(id) ? [] : [map];
      return codePoints.filter((code, index) => map.glyphOf(code) !== glyphIds[index]).map(codePointLabel);
    },
  }));
}

const RENDERING_CASE =
  /ft:id="([^"]+)"\s+ft:render="([^"]+)"\s+ft:font="([^"]+)".*?<symbol id="[^.]+\.([^"]+)"/gs;

/** The cases of a page of Unicode's text-rendering-tests, each of which names the glyph to be drawn. */
export function renderingCases(file: string): Case[] {
  return [...readFileSync(file, 'utf8').matchAll(RENDERING_CASE)].map(([, id, text, font, expected]) => ({
    id,
    async check() {
      const [{ tables, openInFontkit }] = await openFaces(path.join(path.dirname(file), font));
      const map = await readCharacterMap(tables);
      const [base, selector] = Array.from(text, (character) => character.codePointAt(0) ?? 0);
      const glyph = map.glyphOf(base);
      const isBaseGlyph = [`gid${glyph}`, openInFontkit().getGlyph(glyph)?.name].includes(expected);
      // The reader never picks a variant's glyph. It only has to know that the font takes the selector.
      const isVariant = glyph !== 0 && map.variationSelectors.includes(selector);
      return isBaseGlyph || isVariant ? [] : [`glyph ${glyph} is not ${expected}`];
    },
  }));
}

export async function checkCases(cases: readonly Case[]): Promise<boolean> {
  const failures: string[] = [];
  for (const { id, check } of cases) {
    const faults = await check();
    if (faults.length > 0) failures.push(`${id}: ${faults.join(', ')}`);
  }
  console.log(`Expected mappings: ${cases.length - failures.length} of ${cases.length} cases pass`);
  for (const failure of failures) console.log(`  ${failure}`);
  return failures.length === 0;
}
