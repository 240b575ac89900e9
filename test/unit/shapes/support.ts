import { readFileSync } from 'node:fs';

import { openLatinFace } from '@/dev/kinds/labelledFonts';
import { measureFace } from '@/modules/font-catalog/src/shapes/measureFace';
import { googleFont, npmFont } from '@/test/support/testLibrary';

export const dejaVu = (name) => npmFont(`dejavu-fonts-ttf/ttf/DejaVu${name}.ttf`);
export const lato = (style = '400Regular') => googleFont('lato', 'Lato', style);
export const garamond = (style = '400Regular') => googleFont('eb-garamond', 'EBGaramond', style);
export const sourceSans = (file) => npmFont(`source-sans/${file}`);

export const NOTHING_DECLARED = {
  family: 'Unnamed',
  familyClass: 0,
  panose: [],
  fixedPitch: false,
  languages: ['Latn'],
  hasColorGlyphs: false,
  hasSymbolCmap: false,
};

export const traitNames = (traits) =>
  Object.keys(traits)
    .filter((name) => traits[name])
    .sort()
    .join(' ');

/** Measures a font by its letters alone. `swap` puts other characters of the font in their places. */
export async function measure(file, { declared = {}, swap = (character) => character } = {}) {
  const face = await openLatinFace(readFileSync(file));
  const glyphOf = (codePoint) => {
    const character = swap(String.fromCodePoint(codePoint));
    return character ? face.glyphOf(character.codePointAt(0)) : 0;
  };
  const { traits, measurements } = await measureFace({
    ...face,
    glyphOf,
    declared: { ...NOTHING_DECLARED, ...declared },
  });
  return { traits: traitNames(traits), measurements };
}
