import * as fc from 'fast-check';
import { analyzeText } from '@/context/coverage/analyzeText';
import { createVerdictMemo, isMissing } from '@/context/coverage/verdictMemo';
import { codePointsOf } from '@/test/support/fontBuilder';

const ALPHABET = [...'abcdefghijklmnop\u00E9\u0301 Ж😀\u200D\uFE0F'];

function setUp(characterSets) {
  const fonts = characterSets.map((_, characterSet) => ({
    postScriptName: String(characterSet),
    characterSet,
  }));
  const lacking = (name, asked) =>
    asked.filter((codePoint) => !codePointsOf(characterSets[name]).includes(codePoint));
  const coverage = jest.fn(lacking);
  const memo = createVerdictMemo(fonts, coverage);
  return { fonts, lacking, coverage, judge: (text) => memo(analyzeText(text).codePoints) };
}

test('after any edits, the memo agrees with asking every font about the whole text', () => {
  const nearlyAll = fc
    .subarray(ALPHABET, { maxLength: 4 })
    .map((gaps) => ALPHABET.filter((one) => !gaps.includes(one)));
  const edit = fc.record({
    at: fc.nat(),
    remove: fc.nat(8),
    insert: fc.array(fc.constantFrom(...ALPHABET), { maxLength: 14 }),
  });

  fc.assert(
    fc.property(fc.array(nearlyAll, { minLength: 1 }), fc.array(edit, { minLength: 20 }), (sets, edits) => {
      const { fonts, lacking, judge } = setUp(sets);
      const characters = [];
      for (const { at, remove, insert } of edits) {
        characters.splice(at % (characters.length + 1), remove, ...insert);
        const text = characters.join('');
        const verdicts = judge(text);
        expect(fonts.map((font) => isMissing(verdicts, font))).toEqual(
          fonts.map((font) => lacking(font.postScriptName, analyzeText(text).codePoints).length > 0),
        );
      }
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('one more character costs a Rendered font one look-up, and a Missing font none', () => {
  const { coverage, judge } = setUp(['abcd', 'abc', 'a']);
  judge('abc');
  coverage.mockClear();
  judge('abdc');
  expect(coverage.mock.calls).toEqual([
    ['0', codePointsOf('d')],
    ['1', codePointsOf('d')],
  ]);
});

test('taking a character back, or repeating one, costs nothing', () => {
  const { coverage, judge } = setUp(['abcd', 'abc', 'a']);
  judge('abcd');
  coverage.mockClear();
  expect([...judge('abc')]).toEqual([0, 0, 1]);
  expect([...judge('abc cab')]).toEqual([0, 0, 1]);
  expect(coverage).not.toHaveBeenCalled();
});

test('the verdicts are the same object until a font changes sides', () => {
  const { judge } = setUp(['abcd', 'ab']);
  const first = judge('a');
  expect(judge('ab')).toBe(first);
  expect([...judge('abc')]).toEqual([0, 1]);
  expect([...first]).toEqual([0, 0]);
});
