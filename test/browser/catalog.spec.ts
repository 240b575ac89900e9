import { countOn, fontsThatDrew, openApp, rowOf, rowsInView, sampleOf, sampleSelector } from '../support/app';
import { expect, test } from '../support/browserTest';
import { buildCollection, buildFont, LATIN } from '../support/fontBuilder';
import { zeros } from '../support/fontBuilder/fields';
import { inkOf } from '../support/screenshotInk';
import { npmFont } from '../support/testLibrary';

const showing = (sampleText, { nameFilter = 'Test', tab = 'rendered' } = {}) => ({
  sampleText,
  groupByFamily: false,
  columns: [{ query: { nameFilter }, tab }],
});

async function familiesThatDrew(page, postScriptName, text) {
  await expect(sampleOf(page, postScriptName)).toHaveText(text);
  return (await fontsThatDrew(page, sampleSelector(postScriptName))).map((font) => font.familyName);
}

/** Runs before the app. It notes each read in `window.reads`, and fails as many of a font's as it is told to. */
function interceptReads(failuresLeft) {
  const { blob } = FontData.prototype;
  window.reads = [];
  FontData.prototype.blob = async function () {
    window.reads.push(this.postscriptName);
    if (failuresLeft[this.postscriptName]-- > 0) throw new TypeError('The font could not be read.');
    return blob.call(this);
  };
}

test('the lightest and heaviest instances of a variable font are each drawn as themselves', async ({
  pageWithFonts,
}) => {
  const page = await pageWithFonts([npmFont('source-sans/VF/SourceSans3VF-Upright.ttf')]);
  await openApp(page, showing('Hamburg', { nameFilter: 'Source' }));

  async function darkPixels(style) {
    const sample = page.getByRole('listitem', { name: style }).getByTestId('font-sample');
    await expect(sample).toHaveText('Hamburg');
    return inkOf(await sample.screenshot()).pixels;
  }
  const light = await darkPixels('ExtraLight');
  expect(light).toBeGreaterThan(0);
  expect(await darkPixels('Black')).toBeGreaterThan(light * 3);
});

test('where two files share an instance name, the label is that of the one drawn', async ({
  pageWithFonts,
}) => {
  const weights = { Thin: 100, Light: 300, Medium: 500, Bold: 700, Black: 900 };
  const variableFont = (slant) =>
    buildFont({
      family: 'Test',
      style: slant || 'Regular',
      italic: slant !== '',
      axes: [{ tag: 'wght', min: 100, default: 400, max: 900 }],
      instances: Object.entries(weights).map(([weight, wght]) => ({
        style: `${weight} ${slant}`,
        at: { wght },
      })),
      characters: slant ? 'i' : 'u',
    });
  const page = await pageWithFonts([variableFont(''), variableFont('Italic')]);
  await openApp(page, showing('Ж', { tab: 'missing', nameFilter: 'Test_' }));

  for (const [weight, wght] of Object.entries(weights)) {
    const label = await rowOf(page, `Test_${wght}wght`).getAttribute('aria-label');
    expect(label).toContain(weight);
    const ownLetter = label.includes('Italic') ? 'i' : 'u';
    expect(await familiesThatDrew(page, `Test_${wght}wght`, ownLetter)).toEqual(['Test']);
  }
});

test('a large collection is fetched once, and each face is drawn as itself', async ({ pageWithFonts }) => {
  const families = ['TestA', 'TestB', 'TestC'];
  const tables = { PADS: zeros(2 * 1024 * 1024) };
  const page = await pageWithFonts([buildCollection(families.map((family) => ({ family, tables })))]);
  await page.addInitScript(interceptReads, {});
  await openApp(page, showing('abc'));

  for (const family of families)
    expect(await familiesThatDrew(page, `${family}-Regular`, 'abc')).toEqual([family]);
  // Once to scan, and once to measure.
  expect(await page.evaluate(() => window.reads.filter((name) => name.startsWith('Test')))).toEqual([
    'TestA-Regular',
    'TestA-Regular',
  ]);
});

test('fonts with a symbol or a Macintosh cmap draw what they are said to cover', async ({
  pageWithFonts,
}) => {
  const page = await pageWithFonts([
    buildFont({ family: 'TestSymbol', characters: '\uf041\uf0c4', cmap: { encoding: 0 } }),
    buildFont({ family: 'TestMac', characters: 'A\x80', cmap: { format: 0, platform: 1, encoding: 0 } }),
  ]);
  await openApp(page, showing('AÄ'));
  for (const family of ['TestSymbol', 'TestMac']) {
    expect(await familiesThatDrew(page, `${family}-Regular`, 'AÄ')).toEqual([family]);
  }
});

test('a relaunch lists fonts without reading any', async ({ pageWithFonts }) => {
  const page = await pageWithFonts([buildFont()]);
  await openApp(page, showing('abc'));
  await page.addInitScript(() => (FontData.prototype.blob = () => new Promise(() => {})));
  await openApp(page);
  expect(await familiesThatDrew(page, 'TestFont-Regular', 'abc')).toEqual(['Test Font']);
});

test('a font replaced under its name is read again after a relaunch', async ({ pageWithFonts }) => {
  const before = await pageWithFonts([buildFont()]);
  await openApp(before, showing('€'));
  expect(await countOn(before, 'missing')).toBe(1);

  const storageState = await before.context().storageState();
  const after = await pageWithFonts([buildFont({ characters: `${LATIN}€` })], { storageState });
  await openApp(after);
  await expect(after.getByTestId('tab-rendered')).toHaveText('Rendered (1)');
  expect(await familiesThatDrew(after, 'TestFont-Regular', '€')).toEqual(['Test Font']);
});

test('a read that fails once is retried, and unreadable fonts are listed with reasons', async ({
  pageWithFonts,
}) => {
  const page = await pageWithFonts([
    ...['TestFlaky', 'TestLost', 'TestSound'].map((family) => buildFont({ family })),
    buildFont({ family: 'TestEmpty', characters: '', blank: '' }),
  ]);
  await page.addInitScript(interceptReads, { 'TestFlaky-Regular': 1, 'TestLost-Regular': 1000 });
  await openApp(page, showing('abc'));
  await expect.poll(() => rowsInView(page)).toEqual(['TestFlaky-Regular', 'TestSound-Regular']);

  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('unreadable-fonts')).toContainText(
    /TestEmpty-Regular\W*It has no usable character map/,
  );
  await expect(page.getByTestId('unreadable-fonts')).toContainText(
    /TestLost-Regular\W*Its file could not be read/,
  );
});
