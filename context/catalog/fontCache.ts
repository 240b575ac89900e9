import type { Font } from './font';

export interface FontCache<T> {
  peek: (font: Font) => T | undefined;
  load: (font: Font) => Promise<T>;
}

/** A font replaced under its old name has other characters, and so is fetched again. */
const keyOf = (font: Font) => `${font.characterSet}/${font.postScriptName}`;

/** Remembers what the platform gave for a font, so that a row scrolled back into view has it at once. */
export function createFontCache<T>(fetchFor: (postScriptName: string) => Promise<T>): FontCache<T> {
  const ready = new Map<string, T>();
  const requests = new Map<string, Promise<T>>();

  function request(font: Font): Promise<T> {
    const key = keyOf(font);
    const pending = fetchFor(font.postScriptName);
    requests.set(key, pending);
    pending.then(
      (value) => ready.set(key, value),
      () => requests.delete(key),
    );
    return pending;
  }

  return {
    peek: (font) => ready.get(keyOf(font)),
    load: (font) => requests.get(keyOf(font)) ?? request(font),
  };
}
