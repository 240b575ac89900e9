import {
  appendFileSync,
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serveFolder } from '@/dev/tools/webExport';
import { openApp } from '../support/app';
import { expect, test as base } from '../support/browserTest';
import { copyFrom } from '../support/copying';

/** A host of the test's own, which it can stop or give a new release. */
const test = base.extend({
  host: async ({}, provide) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'sidebearing-host-'));
    cpSync(process.env.APP_FOLDER, folder, { recursive: true });
    const server = await serveFolder(folder);
    await provide({ ...server, folder });
    server.close();
    rmSync(folder, { recursive: true });
  },
});

function scriptsIn(folder) {
  const scripts = path.join(folder, '_expo/static/js/web');
  return readdirSync(scripts).map((name) => path.join(scripts, name));
}

/** Replaces every script by one of a new name, as a deployment does. The page then has a global `release`. */
function deploy({ folder }, release) {
  const renamed = (text) => text.replace(/(?<=-[\da-f]{31})[\da-f]+(?=\.js)/g, (end) => end + release);
  const page = path.join(folder, 'index.html');
  for (const file of [page, ...scriptsIn(folder)]) {
    const text = readFileSync(file, 'utf8');
    rmSync(file);
    writeFileSync(renamed(file), renamed(text));
  }
  for (const script of scriptsIn(folder)) appendFileSync(script, `\nglobalThis.release = ${release};`);
}

const expectRows = (page) => expect(page.getByTestId('font-sample').first()).toBeVisible();

async function visitOnce(page, url) {
  await page.goto(url);
  await expectRows(page);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

const runningRelease = (page) => page.evaluate(() => globalThis.release ?? 1);

/** Starts the app, and waits until the service worker has looked for a new release behind it. */
async function start(page, url) {
  await page.goto(url);
  await expectRows(page);
  await page.evaluate(() => navigator.locks.request('sidebearing-update', () => {}));
}

test('the browser can install the app', async ({ page, context }) => {
  await visitOnce(page, '/');
  const session = await context.newCDPSession(page);
  const manifest = await session.send('Page.getAppManifest');
  expect(manifest.errors).toEqual([]);
  const { name, display, icons } = JSON.parse(manifest.data);
  expect({ name, display }).toEqual({ name: 'Sidebearing', display: 'standalone' });
  for (const { src, sizes } of icons) {
    const size = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(size).toBe(sizes);
  }
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Every test runs in a private window, where nothing installs.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('after one visit it starts offline, on any route, with its worker and every chunk', async ({
  page,
  context,
  host,
}) => {
  await visitOnce(page, host.url);
  host.close();
  await context.setOffline(true);
  // Without its snapshot, the app needs the worker to scan again.
  await page.addInitScript(() => localStorage.clear());

  await page.goto(`${host.url}/settings`);
  await expect(page.getByTestId('rescan')).toBeVisible();
  await page.goto(host.url);
  expect(await copyFrom(page, 'Lato-Regular', 'image')).toBe('Copied as image');
  for (const script of scriptsIn(host.folder)) {
    const size = await page.evaluate(
      async (url) => (await (await fetch(url)).blob()).size,
      path.relative(host.folder, script),
    );
    expect(size).toBe(readFileSync(script).length);
  }
});

test('a new release arrives by itself, and a page that is open keeps working', async ({
  page,
  context,
  host,
}) => {
  await visitOnce(page, host.url);
  const secondTab = await context.newPage();
  for (const release of [2, 3]) {
    deploy(host, release);
    await start(secondTab, host.url);
    await start(secondTab, host.url);
    expect(await runningRelease(secondTab)).toBe(release);
  }

  await page.bringToFront();
  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('rescan')).toBeVisible();
  expect(await runningRelease(page)).toBe(1);

  await page.close();
  host.close();
  await start(secondTab, host.url);
  expect(await runningRelease(secondTab)).toBe(3);
  expect(await secondTab.evaluate(() => caches.keys())).toHaveLength(1);
});

test('a release is not used until all of it is on the host', async ({ page, host }) => {
  await visitOnce(page, host.url);
  deploy(host, 2);
  const chunk = scriptsIn(host.folder).find((script) => script.includes('SettingsScreen'));
  renameSync(chunk, `${chunk}.uploading`);
  await start(page, host.url);
  await start(page, host.url);
  expect(await runningRelease(page)).toBe(1);

  renameSync(`${chunk}.uploading`, chunk);
  await start(page, host.url);
  await start(page, host.url);
  expect(await runningRelease(page)).toBe(2);
});

test.describe('the content security policy', () => {
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      globalThis.violations = [];
      addEventListener('securitypolicyviolation', (event) =>
        globalThis.violations.push(event.effectiveDirective),
      );
    }),
  );
  const violations = (page) => page.evaluate(() => globalThis.violations.toSorted());

  test('allows no other origin', async ({ page, host }) => {
    await page.goto('/');
    await page.evaluate((src) => {
      fetch(src, { mode: 'no-cors' }).catch(() => {});
      new FontFace('other', `url(${src})`).load().catch(() => {});
      for (const tag of ['img', 'script', 'iframe', 'link']) {
        document.body.append(
          Object.assign(document.createElement(tag), { src, href: src, rel: 'stylesheet' }),
        );
      }
    }, host.url);
    await expect
      .poll(() => violations(page))
      .toEqual(['connect-src', 'font-src', 'frame-src', 'img-src', 'script-src-elem', 'style-src-elem']);
  });

  test('lets the app scan, draw, load a font from bytes and scale an image', async ({ page }) => {
    await openApp(page, { sizePt: 200 });
    expect(await copyFrom(page, 'Lato-Regular', 'image')).toContain('scaled down');
    await page.evaluate(async () => {
      const [font] = await queryLocalFonts({ postscriptNames: ['Lato-Bold'] });
      await new FontFace('bytes', await (await font.blob()).arrayBuffer()).load();
    });
    expect(await violations(page)).toEqual([]);
  });
});

for (const [colorScheme, appearance, background] of [
  ['light', 'system', 'rgb(244, 241, 234)'],
  ['dark', 'system', 'rgb(18, 18, 17)'],
  ['light', 'dark', 'rgb(18, 18, 17)'],
]) {
  test(`before the app loads, the page has the ground of ${appearance} appearance on a ${colorScheme} system`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/_expo/**', (route) => route.abort());
    await page.addInitScript(
      (json) => localStorage.setItem('sidebearing.settings.v1', json),
      JSON.stringify({ appearance }),
    );
    await page.goto('/');
    await expect(page.locator('html')).toHaveCSS('background-color', background);
  });
}
