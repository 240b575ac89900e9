import { groupByBlock, searchBlocks } from '@/context/details/characterGrid';
import { languageSupport } from '@/context/details/languageSupport';
import { codePointsOf } from '@/test/support/fontBuilder';
import { covering, record } from '@/test/support/records';
import { newStores } from '@/test/support/stores';

describe('the character grid', () => {
  const blocks = groupByBlock([
    [0x32, 0x34],
    [0x42, 0x42],
    [0x7e, 0x7e],
    [0xff, 0x100],
    [0x20b9, 0x20b9],
    [0x1f600, 0x1f600],
  ]);

  test('splits ranges at block boundaries', () => {
    expect(blocks.map((block) => [block.name, String.fromCodePoint(...block.codePoints)])).toEqual([
      ['Basic Latin', '234B~'],
      ['Latin-1 Supplement', 'ÿ'],
      ['Latin Extended-A', 'Ā'],
      ['Currency Symbols', '₹'],
      ['Emoticons', '😀'],
    ]);
  });

  test.each([
    ['₹', '₹'],
    ['U+20B9', '₹'],
    [' 20b9 ', '₹'],
    ['0x1F600', '😀'],
    ['y\u0308', 'ÿ'],
    ['42', '24B'],
    ['currency', '₹'],
    ['Ж', ''],
  ])('searching %j finds %j', (typed, found) => {
    expect(searchBlocks(blocks, typed).flatMap((block) => block.codePoints)).toEqual(codePointsOf(found));
  });
});

describe('languages', () => {
  const bothCases = (letters) => letters + letters.toUpperCase();
  const ASCII = bothCases('abcdefghijklmnopqrstuvwxyz');

  async function supportOf(characters, font = record('A')) {
    const { languages } = newStores();
    await languages.load();
    return languageSupport(font, languages.getState().languages, covering(characters));
  }

  test('a near miss names each lacking letter once', async () => {
    const { supported, nearMisses } = await supportOf(ASCII + bothCases('ăâî'));
    expect(supported).toContain('English');
    expect(nearMisses).toContainEqual({ name: 'Romanian', letters: ['ș', 'ț'] });
  });

  test('capitals count too', async () => {
    const { nearMisses } = await supportOf(ASCII + bothCases('ăâîș') + 'ț');
    expect(nearMisses).toContainEqual({ name: 'Romanian', letters: ['Ț'] });
  });

  test('dingbats in place of the alphabet write no language', async () => {
    const dingbats = record('A', 'Regular', { traits: { symbolic: true }, languages: [] });
    expect((await supportOf(ASCII, dingbats)).supported).toEqual([]);
  });
});
