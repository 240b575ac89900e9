import { PNG } from 'pngjs';
import { catalogSettled, chooseAction } from './app';
import { expect } from './browserTest';

/** Chooses one of a font's copy actions, and gives the toast that it ends in. */
export async function copyFrom(page, postScriptName, what, tab = 'rendered') {
  await catalogSettled(page);
  await page.getByTestId(`tab-${tab}`).click();
  await page.getByTestId('name-filter').fill(postScriptName);
  await chooseAction(page, postScriptName, `copy-${what}`);
  return page.getByTestId('toast').innerText();
}

async function readClipboardBytes(page, type) {
  const dataUrl = await page.evaluate(async (wanted) => {
    const [item] = await navigator.clipboard.read();
    const reader = new FileReader();
    reader.readAsDataURL(await item.getType(wanted));
    return new Promise((resolve) => (reader.onload = () => resolve(reader.result)));
  }, type);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export const readCopiedText = async (page, type = 'text/plain') =>
  String(await readClipboardBytes(page, type));

export const readCopiedImage = async (page) => PNG.sync.read(await readClipboardBytes(page, 'image/png'));

/** The box around an image's ink, the ink's area in pixels, and its opaque colours as #RRGGBB. */
export function inkOf({ width, height, data }) {
  const ink = { left: width, top: height, right: 0, bottom: 0, area: 0 };
  const colors = new Set();
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = 4 * (y * width + x);
      const alpha = data[offset + 3];
      if (alpha === 0) continue;
      ink.left = Math.min(ink.left, x);
      ink.top = Math.min(ink.top, y);
      ink.right = Math.max(ink.right, x + 1);
      ink.bottom = y + 1;
      ink.area += alpha / 255;
      if (alpha === 255) colors.add(data.readUIntBE(offset, 3));
    }
  }
  expect(ink.area).toBeGreaterThan(0);
  return {
    width: ink.right - ink.left,
    height: ink.bottom - ink.top,
    area: ink.area,
    narrowestMargin: Math.min(ink.left, ink.top, width - ink.right, height - ink.bottom),
    colors: [...colors].map((color) => `#${color.toString(16).padStart(6, '0').toUpperCase()}`),
  };
}
