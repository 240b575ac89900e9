const PLAIN_ASCII = /^[\n -~]*$/;
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036F\p{Default_Ignorable_Code_Point}]/gu;
/** Letters whose accent Unicode does not decompose. */
const BARE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ħ: 'h', ı: 'i', ß: 'ss', ς: 'σ' };

/** The form in which names are compared: without case, accents or invisibles. */
export function foldName(name: string): string {
  if (PLAIN_ASCII.test(name)) return name.toLowerCase();
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(/[^ -~]/g, (letter) => BARE_LETTERS[letter] ?? letter);
}

export const foldQuery = (typed: string) => foldName(typed).replace(/\s+/g, ' ').trim();

/** Sorts naturally under `compareStrings`: "Font 9" before "Font 10". A collator is slow on phones. */
export const naturalSortKey = (name: string) =>
  `${foldName(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'))}\n${name}`;

export const compareStrings = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
