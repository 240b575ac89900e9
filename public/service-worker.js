// Starts the app from the newest complete release that is stored, and fetches the next one behind it.
// This file is the same in every release: it finds a release's files by following paths from its page.

const PAGE = '/';
const CACHE_PREFIX = 'sidebearing-release-';

const PATHS_IN_MARKUP = /(?<=")\/[\w./-]+\.\w+(?=")/g;
const PATHS_IN_SCRIPTS = /(?<=")\/(?:_expo\/static|assets)\/[^"\s]+\.\w+(?=")/g;

const isScript = (path) => path.endsWith('.js');

/** Newest first. */
async function listReleases() {
  return (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX)).reverse();
}

/** Looks in older releases too, since a page that is still open may want one of their chunks. */
async function findStored(request) {
  for (const release of await listReleases()) {
    const response = await caches.match(request, { cacheName: release, ignoreVary: true });
    if (response) return { release, response };
  }
}

async function storeFiles(cache, paths) {
  // A set's loop also visits what is added to it on the way.
  const wanted = new Set(paths);
  for (const path of wanted) {
    const response = await fetch(path, { cache: 'no-cache' });
    // Hosts of single-page apps answer with the page for a file that is not there.
    if (!response.ok || response.headers.get('Content-Type')?.startsWith('text/html')) {
      if (isScript(path)) throw new Error(`The release lacks ${path}`);
      continue;
    }
    if (isScript(path) || path.endsWith('.json')) {
      const text = await response.clone().text();
      text.match(isScript(path) ? PATHS_IN_SCRIPTS : PATHS_IN_MARKUP)?.forEach((found) => wanted.add(found));
    }
    await cache.put(path, response);
  }
}

async function storeLatestRelease() {
  const page = await fetch(PAGE, { cache: 'no-cache' });
  const html = await page.clone().text();
  if (!page.ok || !html.includes('/_expo/static/')) throw new Error('The host did not answer with the app');
  if (html === (await (await findStored(PAGE))?.response.text())) return;

  const release = CACHE_PREFIX + crypto.randomUUID();
  try {
    const cache = await caches.open(release);
    await storeFiles(cache, html.match(PATHS_IN_MARKUP));
    // Last, so that no start uses a release before all of it is there.
    await cache.put(PAGE, page);
  } catch (error) {
    await caches.delete(release);
    throw error;
  }
}

/** Only when the page that just started is the only one is it certain that no other release is in use. */
async function dropOtherReleases(releaseInUse, pageId) {
  const pages = await clients.matchAll({ type: 'window' });
  if (pages.some(({ id }) => id !== pageId)) return;
  const kept = [releaseInUse, (await findStored(PAGE))?.release];
  for (const release of await listReleases()) {
    if (!kept.includes(release)) await caches.delete(release);
  }
}

async function update(releaseInUse, pageId) {
  // Resolves once the page has taken the place of the one it reloads.
  await clients.get(pageId);
  await navigator.locks.request('sidebearing-update', async () => {
    await dropOtherReleases(releaseInUse, pageId);
    // Offline, or halfway through a deployment: the next start tries again.
    await storeLatestRelease().catch(() => {});
  });
}

async function respond(event) {
  const isStart = event.request.mode === 'navigate';
  const stored = await findStored(isStart ? PAGE : event.request);
  if (isStart) event.waitUntil(update(stored?.release, event.resultingClientId));
  return stored?.response ?? fetch(event.request);
}

addEventListener('install', (event) => event.waitUntil(storeLatestRelease().then(() => skipWaiting())));
addEventListener('activate', (event) => event.waitUntil(clients.claim()));
addEventListener('fetch', (event) => event.respondWith(respond(event)));
