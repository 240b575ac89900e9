import {
  fontsThatDrew,
  openApp,
  rowOf,
  rowsInView,
  sampleOf,
  sampleSelector,
  setText,
} from '@/test/support/app';
import { expect, test } from '@/test/support/browserTest';
import { buildFont, LATIN } from '@/test/support/fontBuilder';
import { expectWholeInk, inkOf } from '@/test/support/screenshotInk';
import { npmFont } from '@/test/support/testLibrary';

const filteredBy = (nameFilter, tab) => [{ query: { nameFilter }, tab }];

/** The left edge of each character of an element's text, in logical order. */
const characterEdges = (locator) =>
  locator.evaluate((element) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const edges = [];
    while (walker.nextNode()) {
      for (let index = 0; index < walker.currentNode.length; index++) {
        const range = new Range();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + 1);
        edges.push(range.getBoundingClientRect().left);
      }
    }
    return edges;
  });

for (const text of ['Cafe\u0301 a\u200Bb\u00ADc\u0007', 'Привет', 'مرحبا', 'नमस्ते', '😀', '❤\uFE0F']) {
  test(`every Rendered row draws ${JSON.stringify(text)} with its own font alone`, async ({ page }) => {
    await openApp(page, { sampleText: text, groupByFamily: false, sizePt: 8 });
    await expect.poll(() => rowsInView(page)).not.toEqual([]);
    for (const postScriptName of await rowsInView(page)) {
      await sampleOf(page, postScriptName).waitFor();
      // The browser reports every instance of a variable font under its file's name.
      const drawnAs = postScriptName.replace(/^SourceSans3(VF|Upright).*/, 'SourceSans3VF-ExtraLight');
      expect(await fontsThatDrew(page, sampleSelector(postScriptName))).toMatchObject([
        { postScriptName: drawnAs },
      ]);
    }
  });
}

test('a lacking character is a marked run, underlined on a tint', async ({ page }) => {
  await openApp(page, { sampleText: 'Mɔ', columns: filteredBy('comic', 'missing') });
  const run = sampleOf(page, 'ComicNeue-Regular').getByTestId('lacking-run');
  await expect(run).toHaveText('ɔ');
  await expect(run).toHaveCSS('text-decoration-line', 'underline');
  await expect(run).toHaveCSS('background-color', 'rgb(251, 231, 225)');
});

test('a row shows no sample until its face is ready', async ({ page }) => {
  await openApp(page);
  await page.addInitScript(() => {
    const { load } = FontFace.prototype;
    const released = new Promise((release) => (window.releaseFaces = release));
    FontFace.prototype.load = function () {
      return released.then(() => load.call(this));
    };
  });
  await page.reload();
  await expect(rowOf(page, 'DejaVuSans')).toBeVisible();
  await expect(page.getByTestId('font-sample')).toHaveCount(0);
  await page.evaluate(() => releaseFaces());
  await expect(sampleOf(page, 'DejaVuSans')).toBeVisible();
});

test('samples share a baseline from row to row', async ({ page }) => {
  await openApp(page, { sampleText: 'H' });
  const baselines = new Set();
  for (const name of ['ComicNeue-Regular', 'DejaVuSans', 'DMSerifDisplay-Regular', 'EBGaramond-Regular']) {
    const offset = (await sampleOf(page, name).boundingBox()).y - (await rowOf(page, name).boundingBox()).y;
    baselines.add(offset + inkOf(await sampleOf(page, name).screenshot()).bottom);
  }
  expect(baselines.size).toBe(1);
});

for (const [name, sampleText] of Object.entries({
  'NotoNastaliqUrdu-Regular': 'گنیں چکے',
  'GreatVibes-Regular': 'jfgy',
  'EBGaramond-Regular': 'Ẫ ỵ',
  'Itim-Regular': 'ปี้ญู่ฟื้น',
})) {
  for (const { sizePt, wrap } of [
    { sizePt: 8 },
    { sizePt: 36 },
    { sizePt: 200 },
    { sizePt: 200, wrap: true },
  ]) {
    test(`no ink of ${name} is clipped at ${sizePt} pt${wrap ? ', wrapped' : ''}`, async ({ page }) => {
      await openApp(page, { sampleText, sizePt, wrap, columns: filteredBy(name) });
      await expectWholeInk(page, rowOf(page, name));
    });
  }
}

test('a maths font with huge line metrics has a row like any other', async ({ pageWithFonts }) => {
  const page = await pageWithFonts([npmFont('dejavu-fonts-ttf/ttf/DejaVuMathTeXGyre.ttf')]);
  await openApp(page);
  await expect(page.getByTestId('font-sample')).toHaveCount(2);
  const [maths, plain] = await page
    .getByRole('listitem')
    .evaluateAll((rows) => rows.map((row) => row.clientHeight));
  expect(maths).toBe(plain);
});

test('right-to-left text starts at the right and ends at the left', async ({ page }) => {
  await openApp(page, { sampleText: 'קצת!' });
  const edges = await characterEdges(sampleOf(page, 'DejaVuSans'));
  expect(edges).toEqual(edges.toSorted((a, b) => b - a));
  expect(edges[0]).toBeGreaterThan(1380);
});

test('marks keep the rest of an Arabic word in order', async ({ pageWithFonts }) => {
  const page = await pageWithFonts([buildFont({ characters: 'مربا' })]);
  await openApp(page, { sampleText: 'مرحبا', columns: filteredBy('', 'missing') });
  await expect(page.getByTestId('lacking-run')).toHaveText('ح');
  const edges = await characterEdges(sampleOf(page, 'TestFont-Regular'));
  expect(edges).toEqual(edges.toSorted((a, b) => b - a));
});

test('a font that lacks the ellipsis borrows none when its sample is cut', async ({ pageWithFonts }) => {
  const page = await pageWithFonts([buildFont()]);
  await openApp(page, { sampleText: 'abc'.repeat(100) });
  await expect(sampleOf(page, 'TestFont-Regular')).toHaveCSS('text-overflow', 'clip');
  expect(await fontsThatDrew(page, sampleSelector('TestFont-Regular'))).toHaveLength(1);
});

test('a font of blank glyphs is Missing, and says that it has nothing to show', async ({ pageWithFonts }) => {
  const page = await pageWithFonts([buildFont({ characters: '', blank: LATIN })]);
  await openApp(page, { sampleText: 'A', columns: filteredBy('', 'missing') });
  await expect(rowOf(page, 'TestFont-Regular')).toContainText('no visible characters');
});

test('a wrapped row stops at 24 lines until Show all @both-widths', async ({ page }) => {
  await openApp(page, { wrap: true, sizePt: 8, columns: filteredBy('comic') });
  const height = async () => (await rowOf(page, 'ComicNeue-Regular').boundingBox()).height;
  await setText(page, 'line\n'.repeat(24).trim());
  await expect(sampleOf(page, 'ComicNeue-Regular')).toContainText('line');
  const of24Lines = await height();
  await expect(page.getByText('Show all')).toHaveCount(0);

  await setText(page, 'line\n'.repeat(60).trim());
  await expect.poll(height).toBe(of24Lines + 44);
  await page.getByText('Show all').click();
  await expect.poll(height).toBeGreaterThan(2 * of24Lines);
});

test('a paragraph folds at 24 lines even when each is half empty', async ({ page }) => {
  await openApp(page, {
    sampleText: 'm'.repeat(10),
    wrap: true,
    columnCount: 4,
    columns: filteredBy('comic'),
  });
  const column = page.getByTestId('column-0');
  const lettersInLine = await sampleOf(column, 'ComicNeue-Regular').evaluate((sample) => {
    const range = new Range();
    range.selectNodeContents(sample);
    return (10 * (sample.clientWidth - 32)) / range.getBoundingClientRect().width;
  });
  const halfLine = `${'m'.repeat(Math.ceil(lettersInLine / 2))} `;
  await setText(page, halfLine.repeat(25));
  await expect(column.getByText('Show all')).toHaveCount(1);
  await setText(page, halfLine.repeat(24));
  await expect(column.getByText('Show all')).toHaveCount(0);
});
