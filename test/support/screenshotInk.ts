import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

const FAINT = 225;

/** The box around the dark pixels of a screenshot, and how many there are. */
export function inkOf(screenshot, darkerThan = 140) {
  const { width, height, data } = PNG.sync.read(screenshot);
  const ink = { left: width, right: -1, top: height, bottom: -1, pixels: 0 };
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (data[4 * pixel + 1] >= darkerThan) continue;
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    ink.left = Math.min(ink.left, x);
    ink.right = Math.max(ink.right, x);
    ink.top = Math.min(ink.top, y);
    ink.bottom = y;
    ink.pixels++;
  }
  return { ...ink, width: ink.right - ink.left + 1, height: ink.bottom - ink.top + 1 };
}

/** Holds a row's ink against the same text's on an open page, where nothing can clip it. */
export async function expectWholeInk(page, row) {
  const onlySample =
    '[role=listitem] * { visibility: hidden } [data-testid=font-sample] { visibility: visible !important }';
  await row.getByTestId('font-sample').waitFor();
  const inRow = inkOf(await row.screenshot({ style: onlySample }), FAINT);

  const sheet = await row.getByTestId('font-sample').evaluateHandle((sample) => {
    const { fontFamily, fontSize, color, textRendering } = getComputedStyle(sample);
    const copy = document.body.appendChild(document.createElement('div'));
    copy.textContent = sample.textContent;
    copy.style.cssText = 'position: fixed; inset: 0; display: grid; place-items: center; background: white';
    Object.assign(copy.style, { fontFamily, fontSize, color, textRendering });
    return copy;
  });
  const free = inkOf(await page.screenshot(), FAINT);
  await sheet.evaluate((copy) => copy.remove());
  expect(free.pixels).toBeGreaterThan(0);
  // Antialiasing can move an edge by a pixel.
  expect(inRow.width).toBeGreaterThanOrEqual(free.width - 1);
  expect(inRow.height).toBeGreaterThanOrEqual(free.height - 1);
}
