import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { palettes } from '@/constants/theme';
import { fontsThatDrew, longPress, openApp, sampleOf, setText } from '../support/app';
import { expect, test } from '../support/browserTest';
import { copyFrom, inkOf, readCopiedImage, readCopiedText } from '../support/copying';
import { googleFont, npmFont } from '../support/testLibrary';

const PADDING_PX = 16 * 3;
const GREAT_VIBES = googleFont('great-vibes', 'GreatVibes');
const PANGRAM = 'The quick brown fox jumps over the lazy dog. ';

/** The text as a plain page sets it from the font's own file, with room on every side. */
async function referenceInk(context, file, text, sizePt) {
  const size = sizePt * 3;
  const page = await context.newPage();
  await page.setViewportSize({ width: size * 7, height: size * 5 });
  await page.setContent(`<style>
    @font-face { font-family: face; src: url(data:font/ttf;base64,${readFileSync(file, 'base64')}) }
    body { margin: 2em 1em 0; font: ${size}px/1 face; white-space: pre; text-rendering: geometricPrecision }
  </style>${text}`);
  const ink = inkOf(PNG.sync.read(await page.screenshot({ omitBackground: true })));
  await page.close();
  return ink;
}

function expectSameInk(ink, reference) {
  expect(Math.abs(ink.width - reference.width)).toBeLessThanOrEqual(2);
  expect(Math.abs(ink.height - reference.height)).toBeLessThanOrEqual(2);
  expect(Math.abs(ink.area / reference.area - 1)).toBeLessThan(0.05);
}

function crop(image, x, width) {
  const part = new PNG({ width, height: image.height, fill: true });
  PNG.bitblt(image, part, x, 0, width, image.height, 0, 0);
  return part;
}

/** Pastes into a rich-text editor, and asks the browser which fonts drew the result. */
async function pasteIntoEditor(context) {
  const page = await context.newPage();
  await page.setContent('<main contenteditable></main>');
  await page.locator('main').press('ControlOrMeta+V');
  const fonts = await fontsThatDrew(page, 'main span');
  return {
    text: await page.locator('main').innerText(),
    span: page.locator('main span').first(),
    mainFont: fonts.sort((a, b) => b.glyphCount - a.glyphCount)[0].postScriptName,
  };
}

test('acceptance 9: image copy @both-widths', async ({ page, context }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page);
  await setText(page, 'Hello');
  await page.getByTestId('name-filter').fill('Great Vibes');
  await longPress(sampleOf(page, 'GreatVibes-Regular'));
  await page.getByTestId('action-copy-image').click();
  await expect(page.getByTestId('toast')).toHaveText('Copied as image');

  const image = await readCopiedImage(page);
  const ink = inkOf(image);
  expect(image.alpha).toBe(true);
  expect(ink.colors).toEqual(['#000000']);
  expect(ink.narrowestMargin).toBeGreaterThanOrEqual(PADDING_PX - 2);
  expect(image.width - ink.width).toBeLessThan(2 * PADDING_PX + 20);
  expectSameInk(ink, await referenceInk(context, GREAT_VIBES, 'Hello', 36));
});

test.describe('a copied image', () => {
  const FAR_REACHING = [
    ['NotoNastaliqUrdu-Regular', googleFont('noto-nastaliq-urdu', 'NotoNastaliqUrdu'), 'گنیں چكے'],
    ['GreatVibes-Regular', GREAT_VIBES, 'fjgy'],
    ['SourceSans3-It', npmFont('source-sans/OTF/SourceSans3-It.otf'), 'Ẫ ỵ'],
    ['Itim-Regular', googleFont('itim', 'Itim'), 'ปี้ฐูญุ่'],
  ];
  for (const [font, file, sampleText] of FAR_REACHING) {
    for (const sizePt of [8, 36, 200]) {
      test(`clips no ink of ${font} at ${sizePt} pt`, async ({ page, context }) => {
        await openApp(page, { sampleText, sizePt });
        expect(await copyFrom(page, font, 'image')).toBe('Copied as image');
        const ink = inkOf(await readCopiedImage(page));
        expect(ink.narrowestMargin).toBeGreaterThanOrEqual(PADDING_PX - 2);
        expectSameInk(ink, await referenceInk(context, file, sampleText, sizePt));
      });
    }
  }

  test('has the custom text colour, and no background', async ({ page }) => {
    await openApp(page, { colorMode: 'custom', textColor: '#FF0000', backgroundColor: '#000000' });
    await copyFrom(page, 'Lato-Regular', 'image');
    expect(inkOf(await readCopiedImage(page)).colors).toEqual(['#FF0000']);
  });

  test('keeps the mark on a lacking character, at the left end of right-to-left text', async ({ page }) => {
    await openApp(page, { sampleText: 'קצת מאוד ก' });
    expect(await copyFrom(page, 'DejaVuSans', 'image', 'missing')).toContain('lacks 1 character');
    const image = await readCopiedImage(page);
    const half = Math.floor(image.width / 2);
    const { missing, missingTint } = palettes.light;
    expect(inkOf(crop(image, 0, half)).colors).toEqual(expect.arrayContaining([missing, missingTint]));
    expect(inkOf(crop(image, half, half)).colors).toEqual(['#000000']);
  });

  test('holds the own sample of a font that draws none of the text', async ({ page }) => {
    await openApp(page, { sampleText: 'Ж' });
    expect(await copyFrom(page, 'FontAwesome', 'image', 'missing')).toContain('own sample');
    expect(inkOf(await readCopiedImage(page)).colors).toEqual(['#000000']);
  });

  test('wraps at the width of its row @both-widths', async ({ page, viewport }) => {
    await openApp(page, { sampleText: PANGRAM.repeat(4), wrap: true, sizePt: 30 });
    await page.setViewportSize({ ...viewport, width: Math.min(viewport.width, 800) });
    expect(await copyFrom(page, 'Lato-Regular', 'image')).toBe('Copied as image');
    const { width } = await page.getByTestId('row-Lato-Regular').boundingBox();
    const image = await readCopiedImage(page);
    expect(image.width / 3).toBeLessThanOrEqual(width + 2);
    expect(image.width / 3).toBeGreaterThan(width * 0.85);
    expect(inkOf(image).height / 3).toBeGreaterThan(3 * 30);
  });

  for (const wrap of [false, true]) {
    test(`of 2,000 characters at 200 pt is scaled down, with wrap ${wrap ? 'on' : 'off'}`, async ({
      page,
    }) => {
      await openApp(page, { sampleText: PANGRAM.repeat(45).slice(0, 2000), sizePt: 200, wrap });
      expect(await copyFrom(page, 'Lato-Regular', 'image')).toContain('scaled down');
      const image = await readCopiedImage(page);
      expect(wrap ? image.height : image.width).toBe(4096);
      expect(wrap ? image.width : image.height).toBeLessThan(4096);
      expect(inkOf(image).narrowestMargin).toBeGreaterThan(0);
    });
  }
});

test.describe('styled text', () => {
  test('pastes markup as text, in a family whose name ends in a digit', async ({ page, context }) => {
    const sampleText = '<b>a&b</b> {\\x} 😀';
    await openApp(page, { sampleText });
    expect(await copyFrom(page, 'SourceSans3-Regular', 'styled', 'missing')).toContain('lacks 1 character');
    expect(await readCopiedText(page)).toBe(sampleText);
    expect(await readCopiedText(page, 'text/html')).toContain('SourceSans3-Regular');
    expect(await pasteIntoEditor(context)).toMatchObject({
      text: sampleText,
      mainFont: 'SourceSans3-Regular',
    });
  });

  for (const font of ['Lato-Black', 'SourceSans3-It', 'DejaVuSansCondensed']) {
    test(`pastes in ${font} itself, with its lines, spaces, size and colour`, async ({ page, context }) => {
      const sampleText = 'One   two\n  three';
      await openApp(page, {
        sampleText,
        wrap: true,
        sizePt: 24,
        colorMode: 'custom',
        textColor: '#FF0000',
      });
      await copyFrom(page, font, 'styled');
      const { text, span, mainFont } = await pasteIntoEditor(context);
      expect({ text, mainFont }).toEqual({ text: sampleText, mainFont: font });
      await expect(span).toHaveCSS('font-size', '32px');
      await expect(span).toHaveCSS('color', 'rgb(255, 0, 0)');
    });
  }
});

for (const [what, name] of [
  ['name', 'Source Sans 3 Italic'],
  ['postscript', 'SourceSans3-It'],
]) {
  test(`copies the name ${name}`, async ({ page }) => {
    await openApp(page);
    expect(await copyFrom(page, 'SourceSans3-It', what)).toContain(name);
    expect(await readCopiedText(page)).toBe(name);
  });
}

for (const what of ['styled', 'image', 'name', 'postscript']) {
  test(`a refused write says so: ${what}`, async ({ page }) => {
    await page.addInitScript(() => {
      const refuse = () => Promise.reject(new DOMException('Write permission denied.', 'NotAllowedError'));
      Object.assign(navigator.clipboard, { write: refuse, writeText: refuse });
      document.execCommand = () => false;
    });
    await openApp(page);
    expect(await copyFrom(page, 'Lato-Regular', what)).toBe("Couldn't copy");
  });
}
