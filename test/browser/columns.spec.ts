import { chooseAction, longPress, openApp, rowOf, rowsInView, sampleOf } from '@/test/support/app';
import { expect, test } from '@/test/support/browserTest';
import { buildFont, LATIN } from '@/test/support/fontBuilder';

test('a chevron expands its family, and holding it expands them all @both-widths', async ({ page }) => {
  await openApp(page);
  const chevron = rowOf(page, 'ComicNeue-Regular').getByTestId('expand');
  await expect(chevron).toHaveText('+1');
  await chevron.click();
  await expect(rowOf(page, 'ComicNeue-Bold')).toBeInViewport();
  await expect(rowOf(page, 'DejaVuSans-Bold')).toHaveCount(0);
  await chevron.click();
  await expect(rowOf(page, 'ComicNeue-Bold')).toHaveCount(0);

  await longPress(chevron);
  await expect(rowOf(page, 'ComicNeue-Bold')).toBeInViewport();
  await expect(rowOf(page, 'DejaVuSans-Bold')).toBeInViewport();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  for (const [command, count] of Object.entries({ 'collapse-all': 0, 'expand-all': 1 })) {
    await page.getByTestId('column-menu').click();
    await page.getByTestId(command).click();
    await expect(rowOf(page, 'DejaVuSans-Bold')).toHaveCount(count);
  }
});

test('font actions open by a long press and by the button that hovering shows @both-widths', async ({
  page,
}) => {
  await openApp(page);
  await longPress(sampleOf(page, 'DejaVuSans'));
  await page.getByTestId('action-show-file').click();
  await expect(page.getByText('File location not available')).toBeVisible();
  await page.keyboard.press('Escape');

  await rowOf(page, 'DejaVuSerif').hover();
  await rowOf(page, 'DejaVuSerif').getByTestId('font-actions').click();
  await page.getByTestId('action-font-settings').click();
  await expect(page.getByTestId('toast')).toHaveText('Not supported on this device');
});

test('a Missing family says when other styles can draw the text', async ({ pageWithFonts }) => {
  const withEuro = { characters: `${LATIN}€` };
  const page = await pageWithFonts([
    buildFont(),
    buildFont({ style: 'Bold', weight: 700, ...withEuro }),
    buildFont({ style: 'Italic', italic: true, ...withEuro }),
  ]);
  await openApp(page, { sampleText: 'A€', columns: [{ tab: 'missing' }] });
  await expect(rowOf(page, 'TestFont-Regular')).toContainText('2 styles can draw this');
});

test('languages, sorts and likeness show as chips, and Clear filters clears them @both-widths', async ({
  page,
}) => {
  await openApp(page, { sizePt: 8 });
  await page.getByTestId('column-menu').click();
  await page.getByTestId('language-menu').click();
  await page.getByTestId('menu-search').fill('tieng viet');
  await page.getByTestId('language-vi').click();
  await page.getByTestId('menu-search').fill('hebrew');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('query-chip')).toHaveText(['Hebrew', 'Vietnamese']);
  await expect.poll(() => rowsInView(page)).toEqual(['DejaVuSans']);

  await page.getByTestId('column-menu').click();
  await page.getByTestId('sort-xHeight').click();
  await page.getByTestId('name-filter').fill('no such font');
  await expect(page.getByText('No fonts match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByTestId('query-chip')).toHaveCount(0);

  await page.getByTestId('column-menu').press('Enter');
  await page.getByTestId('sort-width').press('Space');
  await expect.poll(async () => (await rowsInView(page))[0]).toBe('GreatVibes-Regular');

  await page.getByTestId('name-filter').fill('source');
  await chooseAction(page, 'SourceSans3-Regular', 'similar');
  await expect(page.getByTestId('query-chip')).toHaveText('Similar to Source Sans 3');
  await expect
    .poll(async () => (await rowsInView(page)).slice(0, 2))
    .toEqual(['SourceSans3-Regular', 'SourceSans3Upright_400wght']);
  await page.getByTestId('query-chip').click();
  await expect(page.getByTestId('query-chip')).toHaveText('Width, narrowest first');
});
