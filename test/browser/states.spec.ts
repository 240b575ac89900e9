import { catalogSettled, openApp, rowOf, sampleOf, setText } from '@/test/support/app';
import { expectAccessible } from '@/test/support/axe';
import { expect, test } from '@/test/support/browserTest';

async function expectNotice(page, title) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expectAccessible(page);
}

test('the app asks for access, explains a refusal, and goes on once it is granted', async ({
  pageWithFonts,
}) => {
  const page = await pageWithFonts([]);
  await page.context().clearPermissions();
  await page.goto('/');
  await expectNotice(page, 'See your words in every font you have');
  // A headless browser refuses by itself.
  await page.getByTestId('grant-access').click();
  await expectNotice(page, 'Access to fonts is blocked');
  await page.context().grantPermissions(['local-fonts']);
  await page.getByTestId('retry').click();
  await expect(sampleOf(page, 'DejaVuSans')).toBeVisible();
});

test('a browser without font access is told where to go', async ({ page }) => {
  await page.addInitScript(() => delete window.queryLocalFonts);
  await page.goto('/');
  await expectNotice(page, "This browser can't list your fonts");
});

for (const [title, broken] of [
  ["Couldn't read your fonts", 'Promise.reject(new Error())'],
  ['No fonts found', 'Promise.resolve([])'],
]) {
  test(`“${title}” can be retried`, async ({ page }) => {
    await page.addInitScript(`window.working = queryLocalFonts; queryLocalFonts = () => ${broken}`);
    await page.goto('/');
    await expectNotice(page, title);
    await page.evaluate(() => void (window.queryLocalFonts = window.working));
    await page.getByTestId('retry').click();
    await expect(sampleOf(page, 'DejaVuSans')).toBeVisible();
  });
}

test('an unknown address or font leads back to the list', async ({ page }) => {
  await page.goto('/font?name=Nonesuch');
  await expectNotice(page, 'This font is not installed');
  await page.goto('/nowhere');
  await expectNotice(page, 'There is no page here');
  await expect(page).toHaveTitle('Page not found · Sidebearing');
  await page.getByRole('button', { name: 'Go to your fonts' }).click();
  await expect(sampleOf(page, 'DejaVuSans')).toBeVisible();
});

test('the app reopens as it was left, and defaults never show', async ({ page }) => {
  await openApp(page);
  await setText(page, 'Kept');
  await page.getByTestId('size-up').click();
  await page.getByTestId('column-count-2').click();
  await page.getByTestId('column-1').getByTestId('name-filter').fill('lato');
  await page.getByTestId('column-1').getByTestId('expand').click();
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.sawDefaults ||= /36 pt|The quick brown fox/.test(document.body?.textContent);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await page.reload();

  const bold = sampleOf(page.getByTestId('column-1'), 'Lato-Bold');
  await expect(bold).toHaveText('Kept');
  await expect(bold).toHaveCSS('font-size', '37px');
  expect(await page.evaluate(() => window.sawDefaults)).toBe(false);
});

test("two tabs show and keep each other's stars", async ({ page, context }) => {
  const other = await context.newPage();
  await openApp(page);
  await openApp(other);
  await rowOf(page, 'DejaVuSans').getByTestId('star').click();
  await rowOf(other, 'DejaVuSerif').getByTestId('star').click();
  for (const tab of [page, other]) {
    await expect(tab.getByRole('button', { name: /^Star /, pressed: true })).toHaveCount(2);
  }
});

test("a star is kept when the browser's storage is full", async ({ page }) => {
  await openApp(page);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('catalog');
  await page.evaluate(() => {
    localStorage.filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler += 'x'.repeat(size);
      } catch {}
    }
  });
  await rowOf(page, 'DejaVuSans').getByTestId('star').click();
  await page.reload();
  await catalogSettled(page);
  await expect(rowOf(page, 'DejaVuSans').getByTestId('star')).toHaveAttribute('aria-pressed', 'true');
});

test('colours can be picked, a bad hex is explained, and low contrast warns but is allowed', async ({
  page,
}) => {
  await openApp(page, { colorMode: 'custom', backgroundColor: '#FFFFFF' });
  await page.getByTestId('open-settings').click();
  const hex = page.getByTestId('text-color-hex');
  await hex.fill('#12');
  await expect(page.getByText('Use three or six hex digits')).toBeVisible();
  await page.getByTestId('text-color-hex-picker').click({ position: { x: 200, y: 60 } });
  await expect(hex).toHaveValue(/^#(?!1B1A17)[\dA-F]{6}$/);
  await expect(page.getByTestId('contrast-warning')).toHaveCount(0);

  await hex.fill('#EEEEEE');
  await expect(page.getByTestId('contrast-warning')).toContainText('1.1:1');
  await page.keyboard.press('Escape');
  await expect(sampleOf(page, 'DejaVuSans')).toHaveCSS('color', 'rgb(238, 238, 238)');
});
