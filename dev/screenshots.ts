// Takes the README's pictures from the production export. Needs the fonts in .ci/reference-fonts.txt.
import type { Browser, Page } from '@playwright/test';
import { launchChromium } from './tools/chromium';
import { exportWeb, serveFolder } from './tools/webExport';

interface Scene {
  width: number;
  colorScheme?: 'dark';
  settings: object;
  columns?: object[];
  path?: string;
  presses?: string[];
}

const STARS = ['CharisSIL', 'Lato-Regular', 'GentiumPlus-Italic', 'Vollkorn-Regular', 'Cabin-Regular'];
const sampleText = 'Café Łódź ₹40';

const SCENES: Record<string, Scene> = {
  desktop: {
    width: 1440,
    settings: { sampleText, columnCount: 3 },
    columns: [
      { query: { kinds: ['serif'] } },
      { tab: 'missing', query: { kinds: ['script'] } },
      { query: { favoritesOnly: true } },
    ],
  },
  missing: {
    width: 390,
    colorScheme: 'dark',
    settings: { sampleText },
    columns: [{ tab: 'missing', query: { kinds: ['sansSerif'] } }],
    presses: ['missing-badge'],
  },
  compare: {
    width: 390,
    settings: { sampleText: 'Café' },
    path: '/compare',
    presses: ['view-overlay', 'match-xHeight'],
  },
  details: {
    width: 390,
    settings: { sampleText },
    path: '/font?name=Vollkorn-Italic',
    presses: ['pane-characters'],
  },
};

async function stage(browser: Browser, url: string, scene: Scene): Promise<Page> {
  const { width, colorScheme, settings, columns, path = '/', presses = [] } = scene;
  const viewport = { width, height: 844 };
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    permissions: ['local-fonts'],
  });
  const favorites = STARS.map((postScriptName) => ({ postScriptName }));
  for (const [name, value] of Object.entries({ settings, columns: { columns }, favorites: { favorites } })) {
    await page.addInitScript(
      ([key, json]) => localStorage.setItem(key, json),
      [`sidebearing.${name}.v1`, JSON.stringify(value)],
    );
  }
  await page.goto(url + path);
  await page
    .getByTestId(presses[0] ?? 'font-sample')
    .first()
    .waitFor();
  await page.getByTestId(/-indicator$/).waitFor({ state: 'detached' });
  for (const testId of presses) await page.getByTestId(testId).first().click();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1000);
  return page;
}

async function takeScreenshots() {
  const server = await serveFolder(exportWeb());
  const browser = await launchChromium();
  for (const [name, scene] of Object.entries(SCENES)) {
    const page = await stage(browser, server.url, scene);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
    await page.close();
  }
  await browser.close();
  server.close();
}

takeScreenshots();
