import { chooseAction, fontsThatDrew, openApp, rowsInView } from '@/test/support/app';
import { expectAccessible } from '@/test/support/axe';
import { expect, test } from '@/test/support/browserTest';
import { inkOf } from '@/test/support/screenshotInk';

async function openDetails(page, nameFilter) {
  await openApp(page, { sampleText: 'Aא', columns: [{ tab: 'missing', query: { nameFilter } }] });
  await page.getByTestId('font-sample').waitFor();
  await chooseAction(page, (await rowsInView(page))[0], 'details');
  await page.getByTestId('languages').waitFor();
}

async function openGrid(page, nameFilter) {
  await openDetails(page, nameFilter);
  if (page.viewportSize().width < 800) await page.getByTestId('pane-characters').click();
}

test('details tell of names, features, languages and styles @both-widths', async ({ page }) => {
  await openDetails(page, 'lato');
  await expect(page).toHaveTitle('Lato · Sidebearing');
  await expect(page.getByText('Lukasz Dziedzic', { exact: true })).toBeVisible();
  await expect(page.getByText(/Open Font License/)).toBeVisible();
  await expect(page.getByTestId('features')).toContainText('Standard ligatures (liga)');
  await expect(page.getByTestId('languages')).toContainText('Polish');
  await expect(page.getByTestId('near-misses')).toContainText('Romanian: lacks ă ș ț');
  await expect(page.getByTestId('live-sample').getByTestId('lacking-run')).toHaveText('א');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Black' }).click();
  await expect(page.getByText('Lato-Black')).toBeVisible();
});

test('a character is found, copied and added to the sample @both-widths', async ({ page }) => {
  await openGrid(page, 'garamond');
  await expectAccessible(page);
  await page.getByTestId('character-search').fill('u+20ac');
  await expect(page.getByTestId('character-count')).toHaveText('1 character');
  await page.getByRole('button', { name: 'U+20AC' }).click();
  expect(await fontsThatDrew(page, '[data-testid=character] > div')).toMatchObject([
    { postScriptName: 'EBGaramond-Regular' },
  ]);
  await expectAccessible(page);
  await page.getByTestId('character-copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('€');

  await page.getByRole('button', { name: 'U+20AC' }).click();
  await page.getByTestId('character-add').click();
  await expect(page.getByTestId('sample-input')).toHaveValue('Aא€');

  await page.getByTestId('character-search').fill('字');
  await expect(page.getByText('This font does not draw that')).toBeVisible();
});

test('arrow keys move through the grid @both-widths', async ({ page }) => {
  await openGrid(page, 'garamond');
  await page.getByRole('button', { name: 'U+0021' }).waitFor();
  await page.getByTestId('character-search').press('Tab');
  const focused = () => page.locator(':focus').boundingBox();
  const start = await focused();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowDown');
  await expect
    .poll(focused)
    .toMatchObject({ x: expect.closeTo(start.x + start.width, 0), y: start.y + start.height });
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('character-copy')).toBeFocused();
});

test("a variable font's slider changes its live sample @both-widths", async ({ page }) => {
  await openDetails(page, 'VF');
  const inkPixels = async () => inkOf(await page.getByTestId('live-sample').screenshot()).pixels;
  const regular = await inkPixels();
  await page.getByRole('slider', { name: 'Weight' }).press('End');
  await expect(async () => expect(await inkPixels()).toBeGreaterThan(1.25 * regular)).toPass();
});
