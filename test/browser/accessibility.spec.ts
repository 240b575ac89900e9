import { chooseAction, openApp, rowOf, sampleOf, setText } from '@/test/support/app';
import { expectAccessible } from '@/test/support/axe';
import { expect, test } from '@/test/support/browserTest';

test('Preview, its sheets and Settings pass axe @both-widths', async ({ page }) => {
  test.slow();
  await openApp(page, {
    columnCount: 2,
    stars: ['ComicNeue-Regular'],
    columns: [{ tab: 'missing', query: { languages: ['en'] } }, { query: { nameFilter: 'no such font' } }],
  });
  await setText(page, 'Aא');
  await expectAccessible(page);

  for (const steps of [['sample-menu'], ['kind-menu'], ['column-menu', 'language-menu'], ['missing-badge']]) {
    for (const testId of steps) {
      await page.getByTestId(testId).first().click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
    }
    await page.keyboard.press('Escape');
  }
  await sampleOf(page, 'ComicNeue-Regular').click({ button: 'right' });
  await expectAccessible(page);
  await page.getByTestId('action-show-file').click();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await chooseAction(page, 'ComicNeue-Regular', 'star');
  await expectAccessible(page);

  await page.getByTestId('open-settings').click();
  await page.getByTestId('colors-custom').click();
  await expectAccessible(page);
});

test('rows are walked, expanded, starred and undone by keyboard @both-widths', async ({ page }) => {
  await openApp(page);
  const { keyboard } = page;
  await sampleOf(page, 'ComicNeue-Regular').waitFor();
  await page.getByTestId('tab-missing').press('Tab');
  await expect(rowOf(page, 'ComicNeue-Regular')).toBeFocused();
  await expect(rowOf(page, 'ComicNeue-Regular')).toHaveCSS('outline-width', '2px');

  await keyboard.press('ArrowRight');
  await keyboard.press('ArrowDown');
  await expect(rowOf(page, 'ComicNeue-Bold')).toBeFocused();
  await keyboard.press('s');
  await expect(page.getByRole('status')).toContainText('Starred Comic Neue Bold');
  await keyboard.press('ControlOrMeta+z');
  await expect(rowOf(page, 'ComicNeue-Bold').getByTestId('star')).toHaveAttribute('aria-pressed', 'false');

  await keyboard.press('Enter');
  await expect(page.getByTestId('action-copy-styled')).toBeFocused();
  await keyboard.press('ArrowDown');
  await expect(page.getByTestId('action-copy-image')).toBeFocused();
  await keyboard.press('Escape');
  await expect(rowOf(page, 'ComicNeue-Bold')).toBeFocused();

  await keyboard.press('End');
  await expect(rowOf(page, 'YatraOne-Regular')).toBeFocused();
  await expect(rowOf(page, 'YatraOne-Regular')).toBeInViewport();

  await page.getByTestId('name-filter').fill('lato');
  await sampleOf(page, 'Lato-Regular').waitFor();
  await page.getByTestId('tab-missing').press('Tab');
  await expect(rowOf(page, 'Lato-Regular')).toBeFocused();
});

test('in a text field, the undo key leaves stars alone', async ({ page }) => {
  await openApp(page);
  const star = rowOf(page, 'DejaVuSans').getByTestId('star');
  await star.click();
  await page.getByTestId('sample-input').press('ControlOrMeta+z');
  await expect(star).toHaveAttribute('aria-pressed', 'true');
  await page.getByTestId('undo').click();
  await expect(star).toHaveAttribute('aria-pressed', 'false');
  await expect(page.getByTestId('undo')).toBeDisabled();
});

test('the size slider follows keys and the pointer @both-widths', async ({ page }) => {
  await openApp(page);
  const slider = page.getByTestId('size-slider');
  for (const [key, size] of Object.entries({ ArrowRight: 37, PageUp: 47, End: 200, Home: 8, ArrowLeft: 8 })) {
    await slider.press(key);
    await expect(slider).toHaveAttribute('aria-valuenow', String(size));
    await expect(sampleOf(page, 'ComicNeue-Regular')).toHaveCSS('font-size', `${size}px`);
  }
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuenow', /^10[2-6]$/);
});

test('the focus comes back from a sheet and from a screen', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('kind-menu').press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Any kind' })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Space');
  await expect(page.getByTestId('kind-serif')).toBeChecked();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('kind-menu')).toBeFocused();

  await page.getByTestId('open-settings').press('Enter');
  await expect(page.getByTestId('back')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('open-settings')).toBeFocused();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true, viewport: { width: 390, height: 844 } });

  test('holding a row opens its actions, and dragging scrolls instead', async ({ page }) => {
    await openApp(page);
    const devTools = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    const { x, y } = await sampleOf(page, 'ComicNeue-Regular').boundingBox();
    await touch('touchStart', { x: x + 60, y: y + 20 });
    await page.getByRole('dialog').waitFor();
    await touch('touchEnd');
    await page.getByRole('button', { name: 'Close', exact: true }).tap();

    await touch('touchStart', { x: 200, y: 760 });
    for (let to = 740; to > 360; to -= 40) await touch('touchMove', { x: 200, y: to });
    await touch('touchEnd');
    await expect(rowOf(page, 'ComicNeue-Regular')).not.toBeInViewport();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});
