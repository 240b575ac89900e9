import { readFileSync } from 'node:fs';
import { withUnicodeCmap } from '@/modules/font-catalog/src/sfnt/cmap/withUnicodeCmap';
import { fileInMemory } from '@/modules/font-catalog/src/sfnt/fontFile';
import { buildFont, LATIN } from '../../support/fontBuilder';
import { describeBytes, lackingIn } from '../../support/memoryCatalog';
import { SYSTEM_FONT } from '../../support/testLibrary';

const read = async (options) => (await describeBytes(buildFont(options))).fonts[0];
const run = (first, length) => String.fromCodePoint(...Array.from({ length }, (_, index) => first + index));

const SYMBOL_FONT = { characters: run(0xf041, 40), blank: '\uf020\uf021', cmap: { encoding: 0 } };

describe('coverage', () => {
  test.each([0, 4, 6, 10, 12, 13])('cmap format %i', async (format) => {
    expect(lackingIn(await read({ characters: 'ABDé', cmap: { format } }), '@ABCDEé€')).toBe('@CE€');
  });

  test.each([10, 12, 13])('cmap format %i reaches beyond 16 bits', async (format) => {
    const font = await read({ characters: '😀😂', blank: '', cmap: { format } });
    expect(lackingIn(font, '😀😁😂\uf600')).toBe('😁\uf600');
  });

  test('a visible character with a blank glyph is lacking, and an invisible one is not', async () => {
    const blank = 'B갂 \u00a0\u200d\ufe0f\u{e0067}\u2800';
    expect(lackingIn(await read({ characters: 'A', blank }), `A${blank}`)).toBe('B갂');
  });

  test('a blank kashida is covered in a font that can substitute it', async () => {
    const options = { characters: 'ب', blank: 'ـج' };
    expect(lackingIn(await read(options), 'بـج')).toBe('ـج');
    expect(lackingIn(await read({ ...options, tables: { GSUB: new Uint8Array(10) } }), 'بـج')).toBe('ج');
  });

  test('a variation selector is covered when the font has sequences for it', async () => {
    const font = await read({ characters: '❤', variationSelectors: [0xfe0f] });
    expect(lackingIn(font, '❤\ufe0f\ufe0e')).toBe('\ufe0e');
  });

  test('a symbol cmap covers U+F0xx and the matching U+00xx', async () => {
    expect(lackingIn(await read(SYMBOL_FONT), 'A\uf041 !zЖ')).toBe('!zЖ');
  });

  test.each([
    { language: 0, lacking: 'ĞŞ\x80' },
    { language: 18, lacking: '⁄ﬁ\x80' },
  ])('a Macintosh cmap of language $language, also once rewritten', async ({ language, lacking }) => {
    const cmap = { format: 0, platform: 1, encoding: 0, language };
    const original = buildFont({ characters: 'A\x80\xda\xde', cmap });
    for (const bytes of [original, new Uint8Array(await withUnicodeCmap(fileInMemory(original)))]) {
      const [font] = (await describeBytes(bytes)).fonts;
      expect(lackingIn(font, 'AÄ⁄ﬁĞŞ\x80')).toBe(lacking);
      expect(font.isMacEncoded).toBe(bytes === original);
    }
  });
});

describe('scripts and own samples', () => {
  const CJK = `${LATIN}${run(0x4e00, 300)}${run(0x3041, 86)}${run(0x30a1, 86)}永日本語文字汉书法东国风龙马云门爱乐漢書東國風龍馬雲門愛樂`;

  test.each([
    ['a Latin font with stray Greek signs', { characters: `!0123${LATIN}πΩΔ` }, ['Latn'], 'AaBb'],
    [
      'an Armenian font with Latin too',
      { characters: LATIN + run(0x531, 38) + run(0x561, 38) },
      ['Armn', 'Latn'],
      'ԱաԲբ',
    ],
    [
      'a Thai font with more Latin than Thai',
      { characters: LATIN + run(0xe01, 46) },
      ['Latn', 'Thai'],
      'กขฃค',
    ],
    [
      'a Hebrew font, whose marks come first',
      { characters: run(0x591, 40) + run(0x5d0, 27) },
      ['Hebr'],
      'אבגד',
    ],
    ['a logo font', { characters: 'ACME' }, ['Latn'], 'ACEM'],
    ['an emoji font', { characters: `#0123${run(0x1f300, 0x3c1)}` }, [], '😀😂'],
    ['an icon font with blank letters', { characters: run(0xe000, 24), blank: LATIN }, [], '\ue000\ue001'],
    ['an icon font with an alphabet', { characters: LATIN + run(0xe000, 480) }, ['Latn'], '\ue000\ue014'],
    [
      'a font named for its symbols',
      { family: 'Test Symbols', characters: LATIN + run(0x410, 32) + run(0xe000, 480) },
      ['Latn', 'Cyrl'],
      '\ue000',
    ],
    ['a symbol font', SYMBOL_FONT, [], '\uf041\uf042'],
    ['a font of figures', { characters: '0123\u0301\u25cc' }, [], '0123'],
  ])('%s', async (_, options, languages, start) => {
    const font = await read(options);
    expect(font.languages).toEqual(languages);
    expect(font.ownSample.slice(0, start.length)).toBe(start);
    expect([...font.ownSample].length).toBeLessThanOrEqual(30);
    expect(font.ownSample).not.toMatch(/[\p{M}\u25cc]/u);
    expect(lackingIn(font, font.ownSample)).toBe('');
  });

  test.each([
    [{ family: 'Test CJK JP' }, 'あ'],
    [{ family: 'Test CJK SC' }, '汉'],
    [{ family: 'Test CJK HK' }, '漢'],
    [{ codePages: 1 << 17 }, 'あ'],
    [{ codePages: 1 << 20 }, '漢'],
  ])('a CJK font with %j shows %s', async (options, character) => {
    expect((await read({ ...options, characters: CJK })).ownSample).toContain(character);
  });

  test('a font of many scripts shows Latin', async () => {
    const [font] = (await describeBytes(readFileSync(SYSTEM_FONT.file))).fonts;
    expect(font.languages).toEqual(expect.arrayContaining(['Latn', 'Cyrl', 'Arab', 'Hebr']));
    expect(font.ownSample).toMatch(/^AaBb/);
  });

  test('a font that draws nothing has no sample', async () => {
    expect(await read({ characters: '', blank: ` ${LATIN}` })).toMatchObject({
      ownSample: '',
      languages: [],
    });
  });
});
