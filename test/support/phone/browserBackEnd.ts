import { Blob } from 'node:buffer';
import { createBrowserServices } from '@/modules/font-catalog/src/browser/services';
import { namedFaces } from './fontFiles';

/** Runs the reader's worker on this thread. */
class InlineWorker {
  constructor() {
    globalThis.postMessage = (data) => this.onmessage({ data });
    jest.requireActual('@/modules/font-catalog/src/browser/reader.worker');
  }

  postMessage(data) {
    globalThis.onmessage({ data });
  }
}

/** The browser's own back end, offered fonts as a browser offers them: by name alone, each as its whole file. */
export function browserServicesFor(files) {
  const fonts = files.flatMap((file) => {
    const blob = new Blob([file.bytes]);
    return namedFaces(file).map(({ postScriptName, family, style }) => ({
      postscriptName: postScriptName,
      family,
      style,
      blob: async () => blob,
    }));
  });
  const browser = {
    self: globalThis,
    location: { href: 'http://localhost/' },
    navigator: { permissions: { query: async () => ({ state: 'granted' }) } },
    queryLocalFonts: async () => fonts,
    // Never idle, so that no recheck outlives a test.
    requestIdleCallback: () => {},
    addEventListener: () => {},
    Worker: InlineWorker,
  };
  Object.defineProperties(globalThis, Object.getOwnPropertyDescriptors(browser));
  return createBrowserServices();
}
