import type { Font } from '@/context/catalog/font';
import type { Coverage } from '@/context/coverage/firstLacking';
import { drawsSymbolsFor, type Language } from '@/context/languages/languageStore';

/** A language is a near miss when the font lacks no more letters than this. */
const NEAR_MISS_LETTERS = 4;

/** A letter that is lacking in both cases is named once. */
function lackingLetters(codePoints: readonly number[]): string[] {
  const letters = [...codePoints].sort((a, b) => a - b).map((codePoint) => String.fromCodePoint(codePoint));
  return letters.filter(
    (letter) => letter === letter.toLowerCase() || !letters.includes(letter.toLowerCase()),
  );
}

export function languageSupport(font: Font, languages: readonly Language[], coverage: Coverage) {
  const supported: string[] = [];
  const nearMisses: { name: string; letters: string[] }[] = [];
  for (const language of languages) {
    if (drawsSymbolsFor(font, language)) continue;
    const { name, codePoints } = language;
    const lacked = coverage(font.postScriptName, codePoints);
    if (lacked.length > 2 * NEAR_MISS_LETTERS) continue;
    const letters = lackingLetters(lacked);
    if (letters.length === 0) supported.push(name);
    else if (letters.length <= NEAR_MISS_LETTERS) nearMisses.push({ name, letters });
  }
  return { supported, nearMisses };
}
