import { palettes } from '@/constants/theme';
import { layOutSample } from '@/context/clipboard/sampleDrawing';

const graphemes = new Intl.Segmenter();

/** Every visible cluster is one em wide. */
const measureWith = (ink) => (_family, text) => ({
  advance: [...graphemes.segment(text.replace(/^[\u200D\u200F]+|\u200F/g, ''))].length,
  ...{ top: 0.7, bottom: 0.2, left: -0.05, right: -0.05, ...ink },
});

/** Lays out at 10 pt. What stands in square brackets is lacking. */
function layOut(marked, { columns = null, rightToLeft = false, measure = measureWith({}) } = {}) {
  const runs = marked.split(/[[\]]/).map((text, index) => ({ text, lacking: index % 2 === 1 }));
  const sample = { runs, rightToLeft, isOwnSample: false };
  return layOutSample(
    { sample, fontFamily: 'face', sizePt: 10, color: '#112233', wrapWidthPt: columns && columns * 10 },
    measure,
  );
}

const textsOf = (...args) => layOut(...args).texts.map(({ text }) => text);
const near = expect.closeTo;

describe('size', () => {
  test('is the text plus 16 pt on each side', () => {
    const drawing = layOut('Hello');
    expect(drawing).toMatchObject({ width: near(82), left: near(16), rectangles: [] });
    expect(drawing.texts).toMatchObject([
      {
        text: 'Hello',
        fontFamily: 'face',
        size: 10,
        x: drawing.left,
        baseline: drawing.baseline,
        color: '#112233',
      },
    ]);
  });

  test.each([
    ['fj', false],
    ['גד', true],
  ])('grows by the ink that overhangs %s', (text, rightToLeft) => {
    const measure = measureWith({ top: 3, bottom: 2, left: 4, right: 5 });
    expect(layOut(text, { measure, rightToLeft })).toMatchObject({
      left: near(16 + 40),
      width: near(16 + 40 + 20 + 50 + 16),
      baseline: near(16 + 30),
      height: near(16 + 30 + 20 + 16),
    });
  });

  test('is the padding alone for a font that draws nothing', () => {
    expect(layOut('')).toMatchObject({ width: near(32), texts: [] });
  });
});

test('a lacking run is system type in the missing colour, tinted and underlined', () => {
  const { texts, rectangles, baseline } = layOut('M[ɔ]a');
  const { missing, missingTint } = palettes.light;
  const place = { x: near(26), width: near(10) };
  expect(texts[1]).toMatchObject({ text: 'ɔ', fontFamily: null, color: missing, x: place.x });
  expect(rectangles).toMatchObject([
    { ...place, color: missingTint },
    { ...place, color: missing },
  ]);
  expect(rectangles[1].y).toBeGreaterThan(baseline);
});

describe('right-to-left text', () => {
  const rightToLeft = true;

  test.each([
    ['punctuation', 'קצת[!]', ['!', 'קצת']],
    ['a marked Latin word', 'אב c[é]d גד', [' גד', 'c', 'é', 'd', 'אב ']],
    ['a number', 'אב [12]3', ['12', '3', 'אב ']],
    ['emoji', 'א[😀] [🫠]', ['🫠', ' ', '😀', 'א']],
    ['an astral script', '𐤀[𐤁]𐤂', ['𐤂', '𐤁', '𐤀']],
  ])('orders %s across runs', (_, text, leftToRight) => {
    expect(textsOf(text, { rightToLeft })).toEqual(leftToRight);
  });

  test('is reordered inside left-to-right text', () => {
    expect(layOut('a א[ב] b').texts.map((run) => [run.text, run.rightToLeft])).toEqual([
      ['a ', false],
      ['ב', true],
      ['א', true],
      [' b', false],
    ]);
  });

  test.each([
    ['on both sides of a mark', 'بِ[پ]ت', ['\u200Dت', '\u200Dپ\u200D', 'بِ\u200D']],
    ['only where letters join', 'ب[ژ]ت', ['ت', '\u200Dژ', 'ب\u200D']],
    ['but not across a non-joiner', 'ب\u200C[پ]', ['پ', 'ب\u200C']],
  ])('keeps joining forms %s', (_, text, leftToRight) => {
    expect(textsOf(text, { rightToLeft })).toEqual(leftToRight);
  });

  test('starts every line at the right', () => {
    expect(layOut('אבגד הו', { rightToLeft, columns: 5 }).texts).toMatchObject([
      { text: 'אבגד', x: near(16) },
      { text: 'הו', x: near(36) },
    ]);
  });
});

describe('wrapping', () => {
  test.each([
    ['at spaces, which take no room there', 'one two   three', 7, ['one two', 'three']],
    ['after a hyphen', 'well-known', 7, ['well-', 'known']],
    ['not at a no-break space', 'a 10\u00A0kg', 5, ['a', '10\u00A0kg']],
    ['between ideographs, but not before their full stop', '天地玄黄。宇', 4, ['天地玄', '黄。宇']],
    ['between Thai words', 'ภาษาไทยง่าย', 6, ['ภาษา', 'ไทยง่าย']],
    ['inside a word only when no line could hold it', 'a bcdefg h', 4, ['a', 'bcde', 'fg h']],
    ['never inside a cluster', '👨‍👩‍👧x̣̂🇵🇱', 0.5, ['👨‍👩‍👧', 'x̣̂', '🇵🇱']],
  ])('breaks %s', (_, text, columns, lines) => {
    expect(textsOf(text, { columns })).toEqual(lines);
  });

  test('keeps empty lines and indents', () => {
    const [first, second, fourth] = layOut('a\nb\n\n  c', { columns: 9 }).texts;
    expect(fourth.text).toBe('  c');
    expect(fourth.baseline - second.baseline).toBeCloseTo(2 * (second.baseline - first.baseline));
  });

  test('spaces lines so that tall ink does not collide', () => {
    const [first, second] = layOut('a b', { columns: 1, measure: measureWith({ top: 2, bottom: 1 }) }).texts;
    expect(second.baseline - first.baseline).toBeCloseTo(30);
  });

  test('measures each of 2,000 characters only a few times', () => {
    const text = Array.from({ length: 400 }, (_, index) => 1000 + index).join(' ');
    const measure = jest.fn(measureWith({}));
    expect(textsOf(text, { columns: 60, measure }).join(' ')).toBe(text);
    expect(measure.mock.calls.map((call) => call[1]).join('').length).toBeLessThan(3 * text.length);
  });
});
