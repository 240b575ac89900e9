import { LANGUAGES } from '@/constants/languages.generated';
import { UNICODE_BLOCKS } from '@/constants/unicodeBlocks.generated';

const language = (name) => LANGUAGES.find((entry) => entry.name === name);

describe('languages', () => {
  test('are at least 200, each named once, in order', () => {
    const names = LANGUAGES.map(({ name }) => name);
    expect(names.length).toBeGreaterThanOrEqual(200);
    expect(names).toEqual([...new Set(names)].sort((a, b) => a.localeCompare(b, 'en')));
  });

  test('hold distinct, visible characters', () => {
    for (const { characters } of LANGUAGES) {
      expect(new Set(characters).size).toBe([...characters].length);
      expect(characters).not.toMatch(/[\s{}\\\p{Default_Ignorable_Code_Point}]/u);
    }
  });

  test('have both cases, lowercase first', () => {
    expect(language('Polish')).toEqual({
      code: 'pl',
      name: 'Polish',
      nativeName: 'polski',
      characters: 'aąbcćdeęfghijklłmnńoóprsśtuwyzźżAĄBCĆDEĘFGHIJKLŁMNŃOÓPRSŚTUWYZŹŻ',
    });
  });

  test('follow their own casing', () => {
    expect(language('Turkish').characters).toContain('İ');
    expect(language('Greek').characters).toContain('Ά');
    expect(language('Greek').characters).not.toMatch(/\p{Mark}/u);
    expect(language('Georgian').characters).toHaveLength(33);
  });

  test('include script variants, but no regions', () => {
    expect(language('Serbian (Latin)').characters).toContain('đ');
    expect(language('Traditional Chinese').characters).toContain('體');
    expect(LANGUAGES.filter(({ code }) => code.startsWith('pt'))).toHaveLength(1);
  });
});

test('Unicode blocks ascend without overlap, under their published names', () => {
  UNICODE_BLOCKS.slice(1).forEach(([first], index) =>
    expect(first).toBeGreaterThan(UNICODE_BLOCKS[index][1]),
  );
  expect(UNICODE_BLOCKS).toContainEqual([0x80, 0xff, 'Latin-1 Supplement']);
  expect(UNICODE_BLOCKS).toContainEqual([0x100, 0x17f, 'Latin Extended-A']);
  expect(UNICODE_BLOCKS).toContainEqual([0x370, 0x3ff, 'Greek and Coptic']);
  expect(UNICODE_BLOCKS).toContainEqual([0x20000, 0x2a6df, 'CJK Unified Ideographs Extension B']);
});
