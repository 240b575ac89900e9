import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base } from '@playwright/test';
import { launchChromium } from '@/dev/tools/chromium';
import { writeFontconfig } from '@/dev/tools/fontconfig';
import { SYSTEM_FONT, TEST_LIBRARY } from './testLibrary';

/** A browser whose only fonts are the system font and those given: file paths, or bytes. */
async function launchWithFonts(fonts) {
  const home = mkdtempSync(path.join(tmpdir(), 'sidebearing-fonts-'));
  const folder = path.join(home, 'fonts');
  mkdirSync(folder);
  [...new Set([SYSTEM_FONT.file, ...fonts])].forEach((font, index) => {
    if (typeof font === 'string') copyFileSync(font, path.join(folder, path.basename(font)));
    else writeFileSync(path.join(folder, `built-${index}.ttf`), font);
  });
  const browser = await launchChromium(writeFontconfig(home, [folder], SYSTEM_FONT.family));
  browser.on('disconnected', () => rmSync(home, { recursive: true, force: true }));
  return browser;
}

export const test = base.extend({
  browser: [
    async ({}, provide) => {
      const browser = await launchWithFonts(TEST_LIBRARY);
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({}, provide) => provide(process.env.APP_URL),
  permissions: ({}, provide) => provide(['local-fonts', 'clipboard-read', 'clipboard-write']),
  knownFonts: [
    async ({}, provide, testInfo) => {
      testInfo.skip(process.platform !== 'linux', 'Only Linux lets a test choose the installed fonts.');
      await provide();
    },
    { auto: true },
  ],
  /** Opens a blank page in a browser of its own, with other fonts than the test library's. */
  pageWithFonts: async ({ baseURL, permissions, viewport }, provide) => {
    const browsers = [];
    await provide(async (fonts, contextOptions) => {
      const browser = await launchWithFonts(fonts);
      browsers.push(browser);
      const context = await browser.newContext({ baseURL, permissions, viewport, ...contextOptions });
      return context.newPage();
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

export { expect } from '@playwright/test';
