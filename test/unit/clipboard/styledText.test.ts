import { promisify } from 'node:util';
import * as fc from 'fast-check';
import rtfParser from 'rtf-parser';
import { buildStyledText } from '@/context/clipboard/styledText';

const SOURCE_SANS = {
  postScriptName: 'SourceSans3-Regular',
  familyName: 'Source Sans 3',
  weight: 400,
  width: 100,
  italic: false,
};

const build = (text, { font = {}, rightToLeft = false } = {}) =>
  buildStyledText({
    sample: { runs: [{ text, lacking: false }], rightToLeft, isOwnSample: false },
    font: { ...SOURCE_SANS, ...font },
    sizePt: 36,
    color: '#C81E0A',
  });

async function readRtf(rtf) {
  const document = await promisify(rtfParser.string)(rtf);
  const spans = document.content.flatMap((part) => part.content ?? part);
  return { text: spans.map((span) => span.value).join(''), style: spans[0].style };
}

describe('markup in the text, in a family whose name ends in a digit', () => {
  const text = '<b>a&b</b> {\\x} 😀';
  const { html, rtf, plain } = build(text);

  test('is kept as plain text', () => expect(plain).toBe(text));

  test('stays text in HTML, under quoted names', () => {
    expect(html).toContain('>&lt;b&gt;a&amp;b&lt;/b&gt; {\\x} 😀</span>');
    expect(html).toContain("font-family:'Source Sans 3','SourceSans3-Regular';");
  });

  test('comes back from RTF in that font, size and colour', async () => {
    expect(await readRtf(rtf)).toMatchObject({
      text,
      style: {
        font: { name: 'SourceSans3-Regular' },
        fontSize: 72,
        foreground: { red: 200, green: 30, blue: 10 },
      },
    });
  });
});

test('RTF is ASCII, and holds any text', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fc.oneof(fc.string({ unit: 'grapheme' }), fc.string()) }),
      async (text) => {
        const { rtf } = build(`é${text}`);
        expect(rtf).toMatch(/^[ -~]+$/);
        expect((await readRtf(rtf)).text).toBe(`é${text}`);
      },
    ),
    { seed: 1 },
  );
});

test('line breaks, tabs and runs of spaces are kept', async () => {
  const text = '  é  1\n\n\t2';
  const { html, rtf } = build(text);
  expect(html).toContain('white-space:pre-wrap">  é  1<br><br>\t2<');
  expect((await readRtf(rtf)).text).toBe(text);
});

test('weight, width and slant pick the face within its family', async () => {
  const { html, rtf } = build('a', { font: { weight: 700, width: 87.5, italic: true } });
  expect(html).toContain('font-weight:700;font-stretch:87.5%;font-style:italic');
  expect((await readRtf(rtf)).style).toMatchObject({ bold: true, italic: true });
});

test('right-to-left text sets its paragraph direction', async () => {
  const { html, rtf } = build('קצת!', { rightToLeft: true });
  expect(html).toContain('<div dir="rtl">');
  expect(await readRtf(rtf)).toMatchObject({ text: 'קצת!', style: { dir: 'rtl' } });
});

test('names stay text', async () => {
  const name = `a'b"><i>;{\\}`;
  const { html, rtf } = build('x', { font: { familyName: name, postScriptName: name } });
  expect(html).toContain("font-family:'a\\27 b&quot;&gt;&lt;i&gt;;{\\5c }',");
  expect(rtf).toContain(`a'b"><i>\\'3b\\{\\\\\\}`);
  expect((await readRtf(rtf)).text).toBe('x');
});
