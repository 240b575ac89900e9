import { createLibraryBuilder } from '@/context/catalog/library';
import { codePointsOf } from './fontBuilder';

const NO_TRAITS = { monospace: false, serif: false, script: false, symbolic: false, decorative: false };

export const record = (family, style = 'Regular', { traits, ...fields } = {}) => ({
  postScriptName: `${family}-${style}`.replaceAll(' ', ''),
  family,
  localizedFamilies: [],
  style,
  weight: 400,
  width: 100,
  italic: false,
  traits: { ...NO_TRAITS, ...traits },
  languages: ['Latn'],
  hasColorGlyphs: false,
  ownSample: 'ABC',
  characterSet: 0,
  measurements: null,
  filePath: null,
  source: 'system',
  ...fields,
});

export const libraryOf = (...records) => createLibraryBuilder()(records);

/** A catalog's `coverage` for fonts that all draw exactly these characters. */
export const covering = (characters) => (_, asked) =>
  asked.filter((codePoint) => !codePointsOf(characters).includes(codePoint));
