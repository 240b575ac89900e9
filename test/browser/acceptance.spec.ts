import {
  catalogSettled,
  chooseAction,
  countOn,
  fontsThatDrew,
  openApp,
  rowOf,
  rowsInView,
  sampleOf,
  sampleSelector,
  setText,
  shown,
} from '@/test/support/app';
import { expect, test } from '@/test/support/browserTest';

const FAMILY_COUNT = 16;

const installedCount = (page) => page.evaluate(async () => (await queryLocalFonts()).length);

test('acceptance 1: fresh install @both-widths', async ({ page }) => {
  await page.addInitScript(() => {
    const query = queryLocalFonts.bind(window);
    const released = new Promise((release) => (window.releaseFonts = release));
    window.queryLocalFonts = (options) => released.then(() => query(options));
  });
  await page.goto('/');
  await expect(page.getByTestId('scan-indicator')).toBeVisible();
  await page.evaluate(() => releaseFonts());
  await catalogSettled(page);

  await expect(page.getByTestId(/^column-\d$/)).toHaveCount(1);
  await expect(page.getByTestId('tab-rendered')).toHaveText(`Rendered (${FAMILY_COUNT})`);
  await expect(page.getByTestId('tab-missing')).toHaveText('Missing (0)');
  await expect(sampleOf(page, 'DejaVuSans')).toHaveText('The quick brown fox');
  await expect(page.getByRole('button', { name: /^Star /, pressed: true })).toHaveCount(0);
});

test('acceptance 2: grouping @both-widths', async ({ page }) => {
  await openApp(page);
  await setText(page, 'Hello');
  const total = async () => (await countOn(page, 'rendered')) + (await countOn(page, 'missing'));
  expect(await total()).toBe(FAMILY_COUNT);
  await page.getByTestId('group-all').click();
  await expect.poll(total).toBe(await installedCount(page));
  await expect(rowOf(page, 'ComicNeue-Bold')).toBeInViewport();
  await page.getByTestId('group-families').click();
  await expect.poll(total).toBe(FAMILY_COUNT);
  await expect(rowOf(page, 'ComicNeue-Bold')).toHaveCount(0);
});

test('acceptance 3: coverage @both-widths', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('sample-input').pressSequentially('€ ✓ 😀');
  await expect.poll(() => rowsInView(page)).toEqual(['DejaVuSans']);
  await page.getByTestId('tab-missing').click();
  const badge = rowOf(page, 'ComicNeue-Regular').getByTestId('missing-badge');
  await expect(badge).toHaveText('2 missing');
  await badge.click();
  await expect(page.getByTestId('missing-list').getByRole('listitem')).toHaveText(['✓U+2713', '😀U+1F600']);
});

test('acceptance 4: own sample @both-widths', async ({ page }) => {
  await openApp(page);
  await setText(page, 'Ж');
  await page.getByTestId('tab-missing').click();
  await page.getByTestId('name-filter').fill('awesome');
  await expect(sampleOf(page, 'FontAwesome')).toHaveText(/^[\uE000-\uF8FF ]{10,}$/);
  await expect(rowOf(page, 'FontAwesome')).toContainText('own sample');
  expect(await fontsThatDrew(page, sampleSelector('FontAwesome'))).toMatchObject([
    { postScriptName: 'FontAwesome' },
  ]);
});

test('acceptance 5: per-column filters @both-widths', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('column-count-2').click();
  const [first, second] = [page.getByTestId('column-0'), page.getByTestId('column-1')];
  await first.getByTestId('kind-menu').click();
  await page.getByTestId('kind-monospaced').click();
  await page.keyboard.press('Escape');
  await second.getByTestId('name-filter').fill('Neue');

  await expect.poll(() => rowsInView(first)).toEqual(['DejaVuSansMono']);
  await expect.poll(() => rowsInView(second)).toEqual(['ComicNeue-Regular']);
  await page.getByTestId('group-all').click();
  await expect(page.getByTestId('tab-rendered')).toHaveText(['Rendered (1)', 'Rendered (2)']);
  expect((await second.boundingBox()).width).toBeGreaterThanOrEqual(280);
});

test('acceptance 6: stars @both-widths', async ({ page, context }) => {
  await openApp(page);
  const star = rowOf(page, 'DejaVuSans').getByTestId('star');
  await star.click();
  expect(await star.getAttribute('aria-pressed')).toBe('true');
  await page.getByTestId('toast-undo').click();
  await expect(star).toHaveAttribute('aria-pressed', 'false');
  await star.click();
  await page.close();

  const relaunched = await context.newPage();
  await relaunched.goto('/');
  await expect(rowOf(relaunched, 'DejaVuSans').getByTestId('star')).toHaveAttribute('aria-pressed', 'true');
});

test('acceptance 7: favorites only @both-widths', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('favorites-only').click();
  await expect(page.getByText('Star a row to build a shortlist')).toBeVisible();
});

test('acceptance 8: sample menu @both-widths', async ({ page }) => {
  await openApp(page, { columnCount: 2 });
  await page.getByTestId('sample-menu').click();
  await page
    .getByTestId('sample-entry')
    .filter({ hasText: /^Hamburgefonstiv/ })
    .click();
  await expect(sampleOf(page, 'DejaVuSans')).toHaveText(['Hamburgefonstiv', 'Hamburgefonstiv']);
  await setText(page, 'Earlier');
  await setText(page, 'My own words');
  await page.getByTestId('sample-menu').click();
  await expect(page.getByTestId('recent-entry')).toHaveText(['My own words', 'Earlier']);
});

// Check 9, the image copy, is with the other copying tests.

test('acceptance 10: custom colors @both-widths', async ({ page }) => {
  await openApp(page);
  const sample = sampleOf(page, 'DejaVuSans');
  const ground = () =>
    sample.evaluate(function groundOf(element) {
      const { backgroundColor } = getComputedStyle(element);
      return backgroundColor === 'rgba(0, 0, 0, 0)' ? groundOf(element.parentElement) : backgroundColor;
    });

  await page.getByTestId('open-settings').click();
  await page.getByTestId('colors-custom').click();
  await page.getByTestId('text-color-hex').fill('#ff0000');
  await page.getByTestId('background-color-hex').fill('000');
  await page.getByTestId('back').click();
  await expect(sample).toHaveCSS('color', 'rgb(255, 0, 0)');
  expect(await ground()).toBe('rgb(0, 0, 0)');

  await page.getByTestId('open-settings').click();
  await page.getByTestId('colors-auto').click();
  await page.getByTestId('back').click();
  await expect(sample).toHaveCSS('color', 'rgb(27, 26, 23)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(sample).toHaveCSS('color', 'rgb(242, 239, 232)');
  expect(await ground()).toBe('rgb(28, 27, 25)');
});

test('acceptance 11: wrap @both-widths', async ({ page }) => {
  await openApp(page);
  await setText(page, 'Pack my box with jugs. '.repeat(14).slice(0, 300));
  const sample = sampleOf(page, 'ComicNeue-Regular');
  const lines = () =>
    sample.evaluate((text) => Math.round(text.clientHeight / parseFloat(text.style.lineHeight)));

  await page.getByTestId('wrap-toggle').click();
  await expect.poll(lines).toBeGreaterThan(2);
  await page.getByTestId('wrap-toggle').click();
  await expect.poll(lines).toBe(1);
  expect(await sample.evaluate((text) => text.scrollWidth > text.clientWidth)).toBe(true);
  await expect(sample).toHaveCSS('text-overflow', 'ellipsis');
});

test('acceptance 12: no network @both-widths', async ({ page, context, baseURL }) => {
  const origins = new Set();
  context.on(
    'request',
    (request) => request.url().startsWith('data:') || origins.add(new URL(request.url()).origin),
  );
  await openApp(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();
  await catalogSettled(page);
  const toast = page.getByTestId('toast');

  await setText(page, 'Zażółć');
  await page.getByTestId('sample-menu').click();
  await page.getByTestId('recent-entry').click();
  await page.getByTestId('column-menu').click();
  await page.getByTestId('language-menu').click();
  await page.getByTestId('menu-search').fill('polski');
  await page.getByTestId('language-pl').click();
  await page.keyboard.press('Escape');
  for (const [action, message] of [
    ['copy-styled', 'Copied as styled text'],
    ['copy-image', 'Copied as image'],
    ['copy-name', 'Copied “DejaVu Sans Book”'],
    ['copy-postscript', 'Copied “DejaVuSans”'],
    ['similar', 'Ordered by likeness'],
    ['star', 'Starred'],
  ]) {
    await chooseAction(page, 'DejaVuSans', action);
    await expect(toast).toContainText(message);
  }
  await chooseAction(page, 'DejaVuSans', 'details');
  await expect(page.getByTestId('languages')).toContainText('Polish');
  await page.goBack();
  await shown(page, 'open-compare').click();
  await page.getByTestId('compare-copy').click();
  await expect(toast).toContainText('Copied the comparison');
  await page.goBack();
  await shown(page, 'open-settings').click();
  await page.getByTestId('rescan').click();
  await expect(toast).toContainText('no changes');

  expect([...origins]).toEqual([baseURL]);
});
