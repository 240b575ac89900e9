import { openApp, rowOf, sampleOf, setText } from '@/test/support/app';
import { expect, test } from '@/test/support/browserTest';
import { inkOf } from '@/test/support/screenshotInk';

/** Opens the app, and stops its timers once the column shows DejaVu Sans. */
async function openPaused(page, column, stored) {
  await page.clock.install();
  await openApp(page, stored);
  await sampleOf(column, 'DejaVuSans').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
}

for (const sampleText of ['Hamburgefonstiv '.repeat(4), 'שלום']) {
  test(`while the size changes, a scaled “${sampleText.slice(0, 7)}” looks as it will when set again`, async ({
    page,
  }) => {
    const column = page.getByTestId('column-1');
    const columns = [{}, { query: { nameFilter: 'dejavu' } }];
    await openPaused(page, column, { sampleText, columnCount: 2, columns });
    const sample = sampleOf(column, 'DejaVuSans');
    const look = async () => ({
      row: await rowOf(column, 'DejaVuSans').boundingBox(),
      ink: inkOf(await page.screenshot({ clip: await sample.boundingBox() })),
    });

    for (const [key, from, to] of [
      ['PageUp', 36, 46],
      ['PageDown', 46, 36],
    ]) {
      await page.getByTestId('size-slider').press(key);
      await expect(sample).toHaveCSS('font-size', `${from}px`);
      const scaled = await look();
      await page.clock.runFor(1000);
      await expect(sample).toHaveCSS('font-size', `${to}px`);
      const set = await look();
      expect(scaled.row.height).toBeCloseTo(set.row.height, 0);
      expect(Math.abs(scaled.ink.height - set.ink.height)).toBeLessThanOrEqual(1);
      expect(scaled.ink.pixels / set.ink.pixels).toBeCloseTo(1, 1);
    }
  });
}

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('a column out of view catches up after a pause, or as it comes into view', async ({ page }) => {
    const last = page.getByTestId('column-3');
    await openPaused(page, last, { sampleText: 'One', columnCount: 4 });
    await setText(page, 'Two');
    await expect(sampleOf(page.getByTestId('column-1'), 'DejaVuSans')).toHaveText('Two');
    await expect(sampleOf(last, 'DejaVuSans')).toHaveText('One');
    await page.clock.runFor(1000);
    await expect(sampleOf(last, 'DejaVuSans')).toHaveText('Two');

    await setText(page, 'Three');
    await last.evaluate((element) => element.scrollIntoView());
    await expect(sampleOf(last, 'DejaVuSans')).toHaveText('Three');
  });
});
