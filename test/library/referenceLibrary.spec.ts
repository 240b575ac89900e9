// Runs on the Debian packages in .ci/reference-fonts.txt.
import { expect, test } from '@playwright/test';
import { launchChromium } from '@/dev/tools/chromium';
import { writeFontconfig } from '@/dev/tools/fontconfig';
import {
  catalogSettled,
  chooseAction,
  countOn,
  fontsThatDrew,
  rowOf,
  rowsInView,
  sampleOf,
  sampleSelector,
} from '@/test/support/app';
import { expectWholeInk } from '@/test/support/screenshotInk';
import { drawsAll, openListedFonts } from './independentReader';

const FOLDERS = ['/usr/share/fonts', '/usr/share/texmf/fonts/opentype', '/usr/share/wine/fonts'];

let browser;
let page;
let fontconfigFile;

test.beforeAll(async () => {
  fontconfigFile = writeFontconfig(test.info().project.outputDir, FOLDERS, 'DejaVu Sans');
  browser = await launchChromium(fontconfigFile);
  page = await browser.newPage({ permissions: ['local-fonts'], viewport: { width: 1440, height: 900 } });
  await page.goto(process.env.APP_URL);
  await catalogSettled(page);
});

test.afterAll(() => browser.close());

/** Relaunches on the same snapshot, with these settings and this column. */
async function show(settings, { tab, ...query } = {}) {
  await page.evaluate(
    ([storedSettings, column]) => {
      localStorage['sidebearing.settings.v1'] = JSON.stringify(storedSettings);
      localStorage['sidebearing.columns.v1'] = JSON.stringify({ columns: [column] });
    },
    [settings, { tab, query }],
  );
  await page.goto(process.env.APP_URL);
  await catalogSettled(page);
}

const showFont = (name, settings, tab) =>
  show({ groupByFamily: false, ...settings }, { nameFilter: name, tab });

test('every font is listed, and Rendered counts equal those from fontkit', async () => {
  const fonts = await openListedFonts(page, fontconfigFile);
  expect(fonts.length).toBeGreaterThan(900);
  for (const sampleText of [
    '',
    'Hello',
    'Zażółć gęślą',
    'Привет',
    'مرحبا',
    'नमस्ते',
    '你好世界',
    '한글',
    '😀',
    '€ ✓',
  ]) {
    await show({ sampleText, groupByFamily: false });
    const rendered = fonts.filter((font) => drawsAll(font, sampleText)).length;
    expect
      .soft([await countOn(page, 'rendered'), await countOn(page, 'missing')], sampleText)
      .toEqual([rendered, fonts.length - rendered]);
  }
});

for (const [name, sampleText] of [
  ['KaushanScript-Regular', 'e\u0301a\u200Bb'],
  ['NotoColorEmoji', '❤\uFE0F👨\u200D👩\u200D👧🇳🇴1\uFE0F\u20E3'],
  ['NotoColorEmoji', '❤©'],
  ['Symbola', '😀'],
  ['WineWingdings', 'r'],
]) {
  test(`${name} draws ${JSON.stringify(sampleText)} itself`, async () => {
    await showFont(name, { sampleText });
    await expect(sampleOf(page, name)).toBeVisible();
    expect(await fontsThatDrew(page, sampleSelector(name))).toMatchObject([{ postScriptName: name }]);
  });
}

for (const [name, sampleText, lacking] of [
  ['NanumSquareRoundR', '갂', 'U+AC02'],
  ['KaushanScript-Regular', 'Mɔ', 'U+0254'],
  ['WineWingdings', 'Ж', 'U+0416'],
]) {
  test(`${name} lacks ${lacking}`, async () => {
    await showFont(name, { sampleText }, 'missing');
    await rowOf(page, name).getByText('1 missing').click();
    await expect(page.getByTestId('missing-list')).toContainText(lacking);
  });
}

for (const [name, sampleText] of Object.entries({
  'NotoNastaliqUrdu-Regular': 'گنیں چكے',
  'Z003-MediumItalic': 'fjgy',
  'NotoSerif-Regular': 'Ẫ ỵ',
  Garuda: 'ปี้ญู่ฟื้น',
})) {
  test(`no ink of ${name} is clipped`, async () => {
    for (const sizePt of [8, 36, 200]) {
      await showFont(name, { sampleText, sizePt });
      await expectWholeInk(page, rowOf(page, name));
    }
  });
}

test('families gather under their typographic names, in any language', async () => {
  await show({}, { nameFilter: 'dejavu sans' });
  await expect.poll(() => rowsInView(page)).toEqual(['DejaVuSans', 'DejaVuSansMono']);
  await show({}, { nameFilter: 'lato' });
  await expect(page.getByTestId('expand')).toHaveText('+17');
  await show({}, { nameFilter: '文泉驿' });
  await expect(rowOf(page, 'WenQuanYiMicroHei')).toBeVisible();
});

for (const [name, kinds] of Object.entries({
  'NimbusRoman-Regular': 'Serif',
  'Vollkorn-Regular': 'Serif',
  'Z003-MediumItalic': 'Script',
  FreeMono: 'Serif, Monospaced',
  D050000L: 'Non-Latin, Symbol',
  FontAwesome: 'Non-Latin, Symbol',
  WineWingdings: 'Non-Latin, Symbol',
  NotoColorEmoji: 'Non-Latin, Symbol',
  'NotoSansArmenian-Regular': 'Sans serif, Non-Latin',
  'NotoSansCJKjp-Regular': 'Sans serif',
  'NotoSerifDisplay-Regular': 'Serif, Display',
})) {
  test(`${name} is ${kinds}`, async () => {
    await page.goto(`${process.env.APP_URL}/font?name=${name}`);
    await expect(page.getByText('Kinds', { exact: true }).locator('+ *')).toHaveText(kinds);
  });
}

for (const [name, twins] of Object.entries({
  'NimbusRoman-Regular': /TeXGyreTermes-|FreeSerif/,
  'NimbusSans-Regular': /TeXGyreHeros-|FreeSans/,
})) {
  test(`a twin of ${name} is among the five most like it`, async () => {
    await show({}, { nameFilter: name });
    await chooseAction(page, name, 'similar');
    await expect.poll(async () => (await rowsInView(page)).slice(1, 6).join()).toMatch(twins);
  });
}
