import { traitsFromMetadata } from '@/modules/font-catalog/src/shapes/declaredStyle';
import { googleFont } from '@/test/support/testLibrary';

import { dejaVu, garamond, lato, measure, NOTHING_DECLARED, sourceSans, traitNames } from './support';

describe('from letters', () => {
  test.each([
    ['a sans serif', '', lato()],
    ['a hairline sans serif', '', lato('100Thin')],
    ['a black italic sans serif', '', lato('900Black_Italic')],
    ['a variable CFF sans serif', '', sourceSans('VF/SourceSans3VF-Italic.otf')],
    ['an old-style serif', 'serif', garamond()],
    ['its italic', 'serif', garamond('400Regular_Italic')],
    ['its extra bold', 'serif', garamond('800ExtraBold')],
    ['a slab serif', 'serif', dejaVu('Serif')],
    ['a high-contrast serif', 'serif', googleFont('dm-serif-display', 'DMSerifDisplay')],
    ['a monospaced sans serif with slabs on its narrow letters', 'monospace', dejaVu('SansMono')],
    ['a joined script', 'script', googleFont('great-vibes', 'GreatVibes')],
  ])('%s has the traits "%s"', async (_, traits, file) => {
    expect((await measure(file)).traits).toBe(traits);
  });

  describe.each([
    ['in both cases', (character) => character.toUpperCase()],
    ['and no lowercase', (character) => (character <= 'Z' ? character : '')],
  ])('capitals %s', (_, swap) => {
    test.each([
      ['', lato()],
      ['serif', garamond()],
    ])('keep the traits "%s"', async (expected, file) => {
      const { traits, measurements } = await measure(file, { swap });
      expect(traits).toBe(expected);
      expect(measurements.xHeight).toBeCloseTo(measurements.capHeight, 1);
    });
  });

  const shiftedTo = (first) => (character) => String.fromCodePoint(first + character.codePointAt(0) - 0x41);
  const SYMBOL_ENCODING = 'ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ';

  test.each([
    ['dingbats', shiftedTo(0x2721)],
    ['arrows', shiftedTo(0x2190)],
    ['maths signs', shiftedTo(0x2200)],
    ['Greek letters', (character) => SYMBOL_ENCODING[character.codePointAt(0) - 0x41]],
  ])('%s in the places of Latin letters are symbolic', async (_, swap) => {
    expect(await measure(dejaVu('Sans'), { swap })).toEqual({ traits: 'symbolic', measurements: null });
  });

  test('plain shapes overrule what a font declares', async () => {
    const declared = { family: 'Hand Serif', familyClass: 0x0100, fixedPitch: true };
    expect((await measure(lato(), { declared })).traits).toBe('');
  });

  test('a font with a few stray Latin letters goes by its name', async () => {
    const swap = (character) => ('xX'.includes(character) ? character : '');
    const declared = { family: 'Plain Naskh', languages: ['Arab'] };
    expect(await measure(lato(), { swap, declared })).toEqual({ traits: 'serif', measurements: null });
  });
});

describe('from metadata', () => {
  test.each([
    [{}, ''],
    [{ familyClass: 0x0105 }, 'serif'],
    [{ familyClass: 0x0900 }, 'decorative'],
    [{ familyClass: 0x0a00 }, 'script'],
    [{ familyClass: 0x0c00 }, 'symbolic'],
    [{ panose: [2, 7, 4, 9] }, 'monospace serif'],
    [{ panose: [2, 11, 5, 3] }, ''],
    [{ panose: [3, 2, 4, 9] }, 'script'],
    [{ fixedPitch: true }, 'monospace'],
    [{ family: 'ABCexMincho' }, 'serif'],
    [{ family: 'HanulMyeongjo2' }, 'serif'],
    [{ family: 'ABCPGothic', panose: [2, 2, 6, 3] }, ''],
    [{ family: 'Lahore Nastaliq' }, 'script'],
    [{ family: 'Plain Serif Small Script' }, 'serif'],
    [{ family: 'Charming Headings' }, ''],
    [{ family: 'Plain Sans Symbols2' }, 'symbolic'],
    [{ hasSymbolCmap: true }, 'symbolic'],
    [{ languages: [] }, 'symbolic'],
    [{ languages: [], hasColorGlyphs: true, fixedPitch: true }, 'symbolic'],
  ])('%j gives "%s"', (declared, traits) => {
    expect(traitNames(traitsFromMetadata({ ...NOTHING_DECLARED, ...declared }))).toBe(traits);
  });
});
