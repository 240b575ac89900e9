import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { openApp, setText, shown } from '@/test/support/app';
import { expectAccessible } from '@/test/support/axe';
import { expect, test } from '@/test/support/browserTest';
import { inkOf } from '@/test/support/screenshotInk';

const GARAMOND = 'EBGaramond-Regular';
const DEJAVU = 'DejaVuSans';

async function openCompare(page, stored) {
  await openApp(page, { stars: [GARAMOND, DEJAVU], ...stored });
  await page.getByTestId('open-compare').click();
}

test('fonts are added by name and dropped with undo, by keyboard @both-widths', async ({ page }) => {
  await openCompare(page, { stars: [] });
  await expect(page.getByText('Star a few fonts to compare them')).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('compare-add').press('Enter');
  await expect(page.getByTestId('menu-search')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type('lato');
  await page.keyboard.press('Enter');
  const lato = page.getByTestId('compare-font-Lato-Regular');
  await expect(lato).toHaveText('The quick brown fox');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('button', { name: 'Remove Lato' }).press('Enter');
  await expect(lato).toHaveCount(0);
  await page.keyboard.press('ControlOrMeta+z');
  await expect(lato).toBeVisible();

  await page.getByTestId('view-stack').press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(page.getByText('An overlay takes two fonts')).toBeVisible();
});

test('every view marks what a font lacks, and passes axe @both-widths', async ({ page }) => {
  await openCompare(page);
  await page.getByTestId('view-stack').waitFor();
  await setText(page, 'Aא');
  for (const view of ['stack', 'overlay', 'sizes', 'paragraph']) {
    await page.getByTestId(`view-${view}`).click();
    await expect(shown(page, 'lacking-run').first()).toHaveText('א');
    await expectAccessible(page);
  }
});

for (const [match, sampleText] of Object.entries({ xHeight: 'x', capHeight: 'H' })) {
  test(`matched by ${match}, two fonts draw “${sampleText}” within 2% of each other`, async ({ page }) => {
    await openCompare(page, { sampleText, sizePt: 200 });
    const heightOf = async (name) =>
      inkOf(await page.getByTestId(`compare-font-${name}`).screenshot()).height;
    const difference = async () => Math.abs((await heightOf(GARAMOND)) / (await heightOf(DEJAVU)) - 1);
    expect(await difference()).toBeGreaterThan(0.05);
    await page.getByTestId(`match-${match}`).click();
    await expect.poll(difference).toBeLessThanOrEqual(0.02);
  });
}

test('a font without Latin letters keeps its point size, and says so', async ({ page }) => {
  await openCompare(page, { stars: ['Siemreap'] });
  await page.getByTestId('match-xHeight').click();
  await expect(page.getByText('keeps its point size')).toBeVisible();
  await expect(page.getByTestId('compare-font-Siemreap')).toHaveCSS('font-size', '36px');
});

test('each overlaid font has its own picker, and the table follows @both-widths', async ({ page }) => {
  await openCompare(page, { stars: [GARAMOND, DEJAVU, 'Lato-Regular'] });
  await page.getByTestId('view-overlay').click();
  await expect(page.getByRole('row', { name: 'x-height' }).getByRole('cell')).toHaveText([/^4[01]%$/, '55%']);
  await page.getByRole('button', { name: /^Lower font/ }).click();
  await page.getByRole('radio', { name: 'Lato' }).click();
  await expect(page.getByRole('columnheader')).toHaveText(['EB Garamond', 'Lato']);
  await page.getByRole('button', { name: /^Upper font/ }).press('Enter');
  await page.getByRole('radio', { name: 'Lato' }).press('Enter');
  await expect(page.getByRole('columnheader')).toHaveText(['Lato', 'EB Garamond']);
});

test('paragraphs are equally wide and follow the line height @both-widths', async ({ page }) => {
  await openCompare(page);
  await page.getByTestId('view-paragraph').click();
  await page.getByTestId('line-height').press('End');
  const [garamond, dejaVu] = [GARAMOND, DEJAVU].map((name) => page.getByTestId(`compare-font-${name}`));
  await expect(garamond).toHaveCSS('line-height', '40px');
  expect((await garamond.boundingBox()).width).toBe((await dejaVu.boundingBox()).width);
});

test('the image is labelled with the names, or with numbers when they are hidden', async ({ page }) => {
  await page.addInitScript(() => {
    window.drawn = [];
    for (const { prototype } of [CanvasRenderingContext2D, OffscreenCanvasRenderingContext2D]) {
      const { fillText } = prototype;
      prototype.fillText = function (text, ...place) {
        drawn.push(text);
        fillText.call(this, text, ...place);
      };
    }
  });
  await openCompare(page, { sampleText: 'Hello' });
  const takeDrawn = () => page.evaluate(() => drawn.splice(0));

  await page.getByTestId('compare-copy').click();
  await expect(page.getByTestId('toast')).toHaveText('Copied the comparison');
  expect(await takeDrawn()).toEqual(['EB Garamond', 'Hello', 'DejaVu Sans Book', 'Hello']);
  expect(await page.evaluate(async () => (await navigator.clipboard.read())[0].types)).toEqual(['image/png']);

  await page.getByTestId('hide-names').click();
  await expect(page.getByRole('list', { name: 'Starred fonts' })).not.toContainText(/Garamond|DejaVu/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('compare-share').click(),
  ]);
  expect(await takeDrawn()).toEqual(['Font 1', 'Hello', 'Font 2', 'Hello']);
  expect(PNG.sync.read(readFileSync(await download.path())).height).toBeGreaterThan(2 * 3 * 36);
});

test('in a low window, a waterfall scrolls to its smallest size', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openCompare(page);
  await page.getByTestId('view-sizes').click();
  const sizes = page.getByTestId(`waterfall-${GARAMOND}`);
  await sizes.first().hover();
  await expect(sizes.last()).not.toBeInViewport();
  await page.mouse.wheel(0, 1000);
  await expect(sizes.last()).toBeInViewport({ ratio: 0.9 });
});
