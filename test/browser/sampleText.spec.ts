import { openApp, rowOf, sampleOf, setText } from '@/test/support/app';
import { expect, test } from '@/test/support/browserTest';

test('a long paste is cut with a toast, and the popover scrolls through all that a font lacks', async ({
  page,
}) => {
  await openApp(page, { columns: [{ tab: 'missing' }] });
  const pasted = String.fromCodePoint(...Array.from({ length: 2500 }, (_, index) => 0x4e00 + index));
  await setText(page, pasted);
  await expect(page.getByTestId('toast')).toHaveText('The sample was cut to 2,000 characters');
  await expect(page.getByTestId('sample-input')).toHaveValue(pasted.slice(0, 2000));

  await rowOf(page, 'DejaVuSans').getByText('2000 missing').click();
  await page.getByTestId('missing-list').press('End');
  await expect(page.getByText('U+55CF')).toBeInViewport();
});

test('text being composed in an input method moves no font', async ({ page }) => {
  await openApp(page);
  const devTools = await page.context().newCDPSession(page);
  await page.getByTestId('sample-input').focus();
  await devTools.send('Input.imeSetComposition', { text: 'に', selectionStart: 1, selectionEnd: 1 });
  await expect(page.getByTestId('sample-input')).toHaveValue('に');
  await page.waitForTimeout(400);
  await expect(page.getByTestId('tab-missing')).toHaveText('Missing (0)');
  await devTools.send('Input.insertText', { text: '日' });
  await expect(page.getByTestId('tab-rendered')).toHaveText('Rendered (0)');
});

test('markup in the sample stays text', async ({ page }) => {
  await openApp(page, { sampleText: '<b>a&amp;b</b>' });
  await expect(sampleOf(page, 'DejaVuSans')).toHaveText('<b>a&amp;b</b>');
});

test('recent texts go by a swipe, by their button, and from Settings @both-widths', async ({ page }) => {
  await openApp(page);
  for (const text of ['one', 'two', 'three']) await setText(page, text);
  await page.getByTestId('sample-menu').click();
  const entries = page.getByTestId('recent-entry');

  await entries.nth(1).hover();
  const { x, y } = await entries.nth(1).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 22, { steps: 10 });
  await page.mouse.up();
  await expect(entries).toHaveText(['three', 'one']);
  await expect(page.getByTestId('sample-input')).toHaveValue('three');

  await page.getByRole('button', { name: 'Delete one' }).click();
  await expect(entries).toHaveText(['three']);

  await page.goto('/settings');
  await page.getByTestId('clear-recents').click();
  await page.getByTestId('back').click();
  await page.getByTestId('sample-menu').click();
  await expect(page.getByText('Texts that you type are kept here.')).toBeVisible();
});
