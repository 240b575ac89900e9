import { createStore } from 'zustand';
import type { CatalogStore } from '@/context/catalog/catalogStore';
import type { Font } from '@/context/catalog/font';
import { foldName } from '@/context/catalog/names';
import { firstLacking } from '@/context/coverage/firstLacking';

export interface Language {
  code: string;
  name: string;
  nativeName: string;
  searchNames: string;
  /** Highest first: the rarer letters rule a font out soonest. */
  codePoints: readonly number[];
}

export const languagesWithCodes = (languages: readonly Language[], codes: readonly string[]) =>
  languages.filter(({ code }) => codes.includes(code));

const LAST_BASIC_LATIN = 0x7f;

/** A dingbat font has something at every Latin letter, yet cannot write English. */
export const drawsSymbolsFor = ({ traits, languages }: Font, { codePoints }: Language) =>
  traits.symbolic && !languages.includes('Latn') && codePoints[codePoints.length - 1] <= LAST_BASIC_LATIN;

/** The languages are loaded on first use, to keep them out of the launch. */
export function createLanguageStore(catalog: CatalogStore) {
  const store = createStore<{ languages: readonly Language[] }>(() => ({ languages: [] }));
  const verdictsByLanguage = new Map<Language, Map<number, boolean>>();

  catalog.subscribe(({ library }, previous) => {
    if (library !== previous.library) verdictsByLanguage.clear();
  });

  return {
    ...store,

    async load() {
      const { LANGUAGES } = await import('@/constants/languages.generated');
      if (store.getState().languages.length > 0) return;
      store.setState({
        languages: LANGUAGES.map(({ characters, ...names }) => ({
          ...names,
          searchNames: foldName(`${names.name}\n${names.nativeName}`),
          codePoints: Array.from(characters, (character) => character.codePointAt(0)!).sort((a, b) => b - a),
        })),
      });
    },

    canWrite(font: Font, language: Language): boolean {
      if (drawsSymbolsFor(font, language)) return false;
      const { postScriptName, characterSet } = font;
      const verdicts = verdictsByLanguage.get(language) ?? new Map<number, boolean>();
      const known = verdicts.get(characterSet);
      if (known !== undefined) return known;
      const { codePoints } = language;
      const verdict = firstLacking(catalog.coverage, postScriptName, codePoints) === codePoints.length;
      verdictsByLanguage.set(language, verdicts.set(characterSet, verdict));
      return verdict;
    },
  };
}
