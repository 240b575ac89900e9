import { catalogSettled, openApp, rowOf, rowsInView, sampleOf, setText } from '@/test/support/app';
import { expect, test } from '@/test/support/browserTest';
import { buildFont, LATIN } from '@/test/support/fontBuilder';

const numbered = (number) => `Font${number}-Regular`;
const fonts = Array.from({ length: 120 }, (_, number) =>
  buildFont({
    family: `Font ${number}`,
    characters: LATIN + (number % 2 === 0 ? '€' : '') + (number < 20 || number >= 80 ? '£' : ''),
  }),
);
const topRow = async (page) => (await rowsInView(page))[0];

async function openAtFont50(pageWithFonts) {
  const page = await pageWithFonts(fonts);
  await openApp(page, { sampleText: 'A' });
  await rowOf(page, numbered(1)).hover();
  await page.mouse.wheel(0, 51 * (await rowOf(page, numbered(1)).boundingBox()).height + 20);
  await expect
    .poll(() => page.evaluate(() => localStorage['sidebearing.columns.v1']))
    .toContain(numbered(50));
  return page;
}

test('typing keeps the place, even when the rows in view leave', async ({ pageWithFonts }) => {
  const page = await openAtFont50(pageWithFonts);
  const placeOf52 = () => rowOf(page, numbered(52)).boundingBox();
  const before = await placeOf52();
  await setText(page, 'A€');
  await expect(rowOf(page, numbered(53))).toHaveCount(0);
  await expect.poll(placeOf52).toEqual(before);
  await setText(page, 'A£');
  await expect.poll(() => topRow(page)).toBe(numbered(80));
});

test('the place outlasts a size change, another screen and a relaunch @both-widths', async ({
  pageWithFonts,
}) => {
  const page = await openAtFont50(pageWithFonts);
  await page.getByTestId('open-settings').click();
  await page.getByTestId('back').click({ delay: 500 });
  await expect.poll(() => topRow(page)).toBe(numbered(50));
  await page.reload();
  await catalogSettled(page);
  await expect.poll(() => topRow(page)).toBe(numbered(50));
  await page.getByTestId('size-slider').press('End');
  await expect(sampleOf(page, numbered(51))).toHaveCSS('font-size', '200px');
  await expect.poll(() => topRow(page)).toBe(numbered(50));
});

test('changes beneath another screen leave a list with only the rows in view', async ({ pageWithFonts }) => {
  const page = await pageWithFonts(fonts);
  const stars = fonts.map((_, number) => numbered(number));
  await openApp(page, { stars, columns: [{ query: { favoritesOnly: true } }] });
  await page.getByTestId('open-compare').click();
  await page.getByTestId(`drop-${numbered(0)}`).click();
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.getByTestId('back').click({ delay: 1000 });
  await expect.poll(() => topRow(page)).toBe(numbered(1));
  expect((await page.getByTestId('column-0').boundingBox()).width).toBe(1000);
  expect(await page.getByTestId(/^row-/).count()).toBeLessThan(15);
});

test('a new filter starts at the top', async ({ pageWithFonts }) => {
  const page = await openAtFont50(pageWithFonts);
  await page.reload();
  await expect.poll(() => topRow(page)).toBe(numbered(50));
  await page.getByTestId('name-filter').fill('font');
  await expect.poll(() => topRow(page)).toBe(numbered(0));
});

test('the last row is one key or one jump away from the top', async ({ pageWithFonts }) => {
  const page = await pageWithFonts(fonts);
  await openApp(page, { sizePt: 100 });
  await rowOf(page, numbered(0)).press('End');
  await expect(rowOf(page, numbered(119))).toBeFocused();
  await expect(rowOf(page, numbered(119))).toBeInViewport();
  await page.keyboard.press('Home');
  await expect(rowOf(page, 'DejaVuSans')).toBeFocused();

  await page.reload();
  await rowOf(page, numbered(1)).hover();
  await page.mouse.wheel(0, 100_000);
  await expect(rowOf(page, numbered(119))).toBeInViewport();
});

test('a control loads its fonts while it is held, and acts on release', async ({ pageWithFonts }) => {
  const page = await pageWithFonts(fonts);
  await openApp(page);
  await page.getByTestId('column-menu').click();
  const inView = await rowsInView(page);
  await sampleOf(page, inView.at(-1)).waitFor();
  const loadedFaces = () =>
    page.evaluate(() => [...document.fonts].filter((face) => face.status === 'loaded').length);
  const before = await loadedFaces();

  await page.getByTestId('sort-reversed').hover();
  await page.mouse.down();
  await expect.poll(loadedFaces).toBeGreaterThanOrEqual(before + inView.length);
  expect(await rowsInView(page)).toEqual(inView);
  await page.mouse.up();
  await expect.poll(() => topRow(page)).toBe(numbered(119));
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('the controls fold on scrolling down and in landscape', async ({ pageWithFonts }) => {
    const page = await openAtFont50(pageWithFonts);
    await expect(page.getByTestId('size-slider')).toBeHidden();
    await page.mouse.wheel(0, -200);
    await expect(page.getByTestId('size-slider')).toBeVisible();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByTestId('size-slider')).toBeHidden();
    await page.getByRole('button', { name: 'Size and layout' }).click();
    await expect(page.getByTestId('size-slider')).toBeVisible();
  });
});
