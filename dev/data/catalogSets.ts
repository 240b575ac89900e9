import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { append, encodeSet, LAST_CODE_POINT } from '@/modules/font-catalog/src/characters/rangeSet';

const OUTPUT = path.resolve(__dirname, '../../modules/font-catalog/src/characters/unicodeSets.json');

/** With the empty Braille pattern, the object replacement character and the null notehead. */
const INVISIBLE = /[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\u2800\ufffc\u{1d159}]/u;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}\p{Co}]/u;
/** The dotted circle and the replacement character, which look like a failure to draw. */
const ALARMING = /[\u25cc\ufffd]/u;
const LETTER = /[\p{Lu}\p{Ll}\p{Lo}]/u;

/** Aliases of other codes, and the codes for inherited, common and unknown characters. */
const NOT_ONE_SCRIPT = /Miao|Qaa.|Zinh|Zyyy|Zzzz/;

const graphemes = new Intl.Segmenter();

function isStandalone(character: string): boolean {
  if (!VISIBLE.test(character) || INVISIBLE.test(character) || ALARMING.test(character)) return false;
  const joinsItsLike = graphemes.segment(character + character).containing(0)?.segment !== character;
  return !joinsItsLike && character.normalize() === character;
}

function encode(characters: readonly string[]): string {
  const set: number[] = [];
  for (const character of characters) append(set, character.codePointAt(0) ?? 0);
  return encodeSet(set);
}

/** JavaScript cannot list the scripts that it knows, but it accepts only their codes in a pattern. */
function* scriptPatterns(code = ''): Generator<[code: string, pattern: RegExp]> {
  if (code.length < 4) {
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      yield* scriptPatterns(code ? code + letter : letter.toUpperCase());
    }
    return;
  }
  try {
    if (!NOT_ONE_SCRIPT.test(code)) yield [code, new RegExp(`\\p{Script=${code}}`, 'u')];
  } catch {
    // Not a script.
  }
}

/** The font module's character classes, from the Unicode data built into Node. */
export function writeCatalogSets(): void {
  const everyCharacter = Array.from({ length: LAST_CODE_POINT + 1 }, (_, code) => String.fromCodePoint(code));
  const standalone = everyCharacter.filter(isStandalone);
  const letters = standalone.filter((each) => LETTER.test(each) && each.normalize('NFKC') === each);
  const lettersByScript = [...scriptPatterns()]
    .map(([code, pattern]) => [code, encode(letters.filter((letter) => pattern.test(letter)))])
    .filter(([, set]) => set !== '');

  const sets = {
    source: `Unicode Character Database ${process.versions.unicode}, under the Unicode License v3`,
    invisible: encode(everyCharacter.filter((character) => INVISIBLE.test(character))),
    standalone: encode(standalone),
    letters: Object.fromEntries(lettersByScript),
  };
  writeFileSync(OUTPUT, `${JSON.stringify(sets, null, 2)}\n`);
}
