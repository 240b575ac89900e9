import { analyzeText, joinClusters } from '@/context/coverage/analyzeText';
import { createSampleText, sampleOf } from '@/context/coverage/fontSample';
import { limitSample } from '@/context/sample/limitSample';
import { codePointsOf } from '@/test/support/fontBuilder';
import { covering, record } from '@/test/support/records';

const FAMILY = '👨\u200D👩\u200D👧';
const ENGLAND = '🏴\u{E0067}\u{E0062}\u{E0065}\u{E006E}\u{E0067}\u{E007F}';

describe('what a font must have', () => {
  test.each([
    ['a decomposed accent', 'e\u0301', '\u00E9'],
    ['an accent cut off by an invisible', 'e\u200B\u0301', '\u00E9'],
    ['decomposed Hangul', '\u1112\u1161\u11AB', '한'],
    ['a lone ohm sign', '\u2126', '\u2126'],
    ['an ohm sign before a non-joiner', '\u2126\u200C', '\u2126'],
    ['whitespace', 'a \t\r\n\u00A0\u3000b', 'ab'],
    ['pasted invisibles', '\uFEFFa\u00AD\u200B\u200E\u202A\u2060\u0007b', 'ab'],
    ['joiners between letters', 'a\u200Cb\u200Dc', 'abc'],
    ['a joiner that joins no emoji', '😀\u200Da', '😀a'],
    ['a stray variation selector', '\uFE0F a', 'a'],
    ['a family emoji', FAMILY, FAMILY],
    ['a keycap', '1\uFE0F\u20E3', '1\uFE0F\u20E3'],
    ['a flag with tags', ENGLAND, ENGLAND],
    ['only invisibles', ' \u200B\u200D\n', ''],
  ])('%s', (_, typed, required) => {
    expect(analyzeText(typed).codePoints).toEqual([...new Set(codePointsOf(required))]);
  });

  test('joiners and bidi marks are still drawn, since they steer shaping', () => {
    expect(joinClusters(analyzeText('می\u200Cروم\u200F\u00AD\u0000').clusters)).toBe('می\u200Cروم\u200F');
  });

  test.each([
    ['קצת!', true],
    ['"12" مرحبا', true],
    ['Hi שלום', false],
    ['123', false],
  ])('%s starts at the right: %s', (text, expected) => {
    expect(analyzeText(text).rightToLeft).toBe(expected);
  });
});

describe('what a font shows', () => {
  const font = record('Test');
  const textFor = (typed, characters) => createSampleText(analyzeText(typed), covering(characters));

  test('lacking clusters are counted once each, in order', () => {
    const { clusters } = textFor('ɔaŋɔ e\u0301 \u00E9', 'ae').shortfallOf(font);
    expect(clusters.map(({ text }) => text)).toEqual(['ɔ', 'ŋ', '\u00E9']);
  });

  test('a cluster is marked whole when one of its code points is lacking', () => {
    expect(sampleOf(font, textFor('aq\u0301a', 'aq'), false).runs).toEqual([
      { text: 'a', lacking: false },
      { text: 'q\u0301', lacking: true },
      { text: 'a', lacking: false },
    ]);
  });

  test('a font that draws none of the text shows its own sample, in its own direction', () => {
    expect(sampleOf({ ...font, ownSample: 'אבג' }, textFor('Ж Ж', ' אבג'), false)).toEqual({
      runs: [{ text: 'אבג', lacking: false }],
      rightToLeft: true,
      isOwnSample: true,
    });
  });

  test('line breaks are spaces unless the text wraps', () => {
    const text = textFor('a\r\nb\u2028a', 'ab');
    expect(joinClusters(sampleOf(font, text, false).runs)).toBe('a b a');
    expect(joinClusters(sampleOf(font, text, true).runs)).toBe('a\nb\na');
  });
});

describe('the length limit', () => {
  test.each([
    ['leaves a full sample alone', 'a'.repeat(2000), 'a'.repeat(2000)],
    ['never splits a cluster', 'a'.repeat(1998) + FAMILY, 'a'.repeat(1998)],
    ['counts a decomposed letter once', 'e\u0301'.repeat(2500), 'e\u0301'.repeat(2000)],
    ['counts an astral character once', '𝒜'.repeat(2500), '𝒜'.repeat(2000)],
    ['stops before an endless cluster', `a b${'\u0301\u0323'.repeat(200_000)}`, 'a '],
  ])('%s', (_, pasted, kept) => {
    expect(limitSample(pasted)).toBe(kept);
  });
});
