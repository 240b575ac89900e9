import type { Font } from './font';

export interface FontCache<T> {
  peek: (font: Font) => T | undefined;
  load: (font: Font) => Promise<T>;
  clear: () => void;
}

/** Remembers what the platform gave for a font, so that a row scrolled back into view has it at once. */
export function createFontCache<T>(fetchFor: (postScriptName: string) => Promise<T>): FontCache<T> {
  const ready = new Map<string, T>();
  const requests = new Map<string, Promise<T>>();

  function request(postScriptName: string): Promise<T> {
    const pending = fetchFor(postScriptName);
    requests.set(postScriptName, pending);
    pending.then(
      (value) => ready.set(postScriptName, value),
      () => requests.delete(postScriptName),
    );
    return pending;
  }

  return {
    peek: ({ postScriptName }) => ready.get(postScriptName),
    load: ({ postScriptName }) => requests.get(postScriptName) ?? request(postScriptName),
    clear() {
      ready.clear();
      requests.clear();
    },
  };
}
