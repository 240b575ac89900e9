import { createRequire } from 'node:module';
import { writeConstants } from './writeConstants';

type Names = Partial<Record<string, string>>;

/** Deseret and Shavian. */
const ENGLISH_CURIOSITIES = ['Dsrt', 'Shaw'];

const load = createRequire(__filename);

const locales: string[] = load('cldr-core/availableLocales.json').availableLocales.full;
const languageData: Partial<Record<string, { _scripts?: string[] }>> = load(
  'cldr-core/supplemental/languageData.json',
).supplemental.languageData;

/** What `locale` calls each language or script. CLDR leaves the file out where it knows no names. */
function namesIn(locale: string, kind: 'languages' | 'scripts'): Names {
  try {
    return load(`cldr-localenames-full/main/${locale}/${kind}.json`).main[locale].localeDisplayNames[kind];
  } catch {
    return {};
  }
}

function displayName(code: string, locale: string): string | undefined {
  const { language, script } = new Intl.Locale(code);
  const languages = namesIn(locale, 'languages');
  const scriptName = script && namesIn(locale, 'scripts')[script];
  const name = languages[language];
  // Plain `zh` is Simplified Chinese.
  const nameWithScript = languages[`${language}-${new Intl.Locale(code).maximize().script}`];
  return nameWithScript ?? (name && scriptName ? `${name} (${scriptName})` : name);
}

function isLanguageOrScriptVariant(code: string): boolean {
  const [, language, script] = /^([a-z]+)(?:-([A-Z][a-z]{3}))?$/.exec(code) ?? [];
  if (!script) return Boolean(language);
  const scriptsInUse = [language, `${language}-alt-secondary`].flatMap((key) => languageData[key]?._scripts);
  return (
    scriptsInUse.includes(script) &&
    !ENGLISH_CURIOSITIES.includes(script) &&
    charactersOf(code) !== charactersOf(language)
  );
}

/** The members of a set such as `[a b {ch} \u200C]`. The JSON form of CLDR spells out every range. */
function mainExemplars(code: string): string[] {
  const set: string = load(`cldr-misc-full/main/${code}/characters.json`).main[code].characters
    .exemplarCharacters;
  const unescaped = set
    .slice(1, -1)
    .replace(/\\u(\w{4})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replaceAll('\\', '');
  return [...unescaped.matchAll(/\{(.+?)\}|\S/gu)].map(([character, sequence]) => sequence ?? character);
}

function capitalsOf(exemplar: string, code: string): string[] {
  // Mtavruli is for headings set all in capitals; no Georgian word starts with one.
  if (/\p{Script=Georgian}/u.test(exemplar)) return [];
  const allCaps = exemplar.toLocaleUpperCase(code);
  // Greek drops its accents in all capitals, but keeps them on an initial.
  const initial = exemplar.toUpperCase();
  return [...initial].length === 1 ? [allCaps, initial] : [allCaps];
}

function charactersOf(code: string): string {
  const lowercase = mainExemplars(code).map((exemplar) => exemplar.toLocaleLowerCase(code));
  const codePoints = [...lowercase, ...lowercase.flatMap((exemplar) => capitalsOf(exemplar, code))]
    .flatMap((exemplar) => [...exemplar.normalize('NFC')])
    .filter((character) => !/\p{Default_Ignorable_Code_Point}/u.test(character));
  return [...new Set(codePoints)].join('');
}

export function writeLanguages(): void {
  const languages = locales.filter(isLanguageOrScriptVariant).flatMap((code) => {
    const name = displayName(code, 'en');
    const characters = charactersOf(code);
    return name && characters ? { code, name, nativeName: displayName(code, code) ?? name, characters } : [];
  });

  languages.sort((a, b) => a.name.localeCompare(b.name, 'en'));
  const { version } = load('cldr-core/package.json');
  writeConstants(
    'languages',
    `Names and main exemplar characters, in both cases, from Unicode CLDR ${version}.`,
    [
      'export const LANGUAGES: readonly { code: string; name: string; nativeName: string; characters: string }[] = [',
      ...languages.map((language) => `  ${JSON.stringify(language)},`),
      '];',
    ],
  );
}
