import { KINDS, type Kind } from '@/constants/kinds';
import type { FontRecord } from '@/modules/font-catalog/types';
import { foldName } from './names';

export interface Font extends FontRecord {
  displayName: string;
  /** The style, with the PostScript name where the family has two of that style. */
  styleLabel: string;
  kinds: readonly Kind[];
  /** Every name that the name filter matches, folded, one a line. */
  searchNames: string;
}

const KIND_RULES: Record<Kind, (record: FontRecord) => boolean> = {
  serif: ({ traits }) => traits.serif,
  sansSerif: ({ traits }) => !traits.serif && !traits.script && !traits.symbolic,
  monospaced: ({ traits }) => traits.monospace,
  script: ({ traits }) => traits.script,
  display: ({ traits, family, style }) =>
    traits.decorative || /display/i.test(family) || /display/i.test(style),
  nonLatin: ({ languages }) => !languages.includes('Latn'),
  symbol: ({ traits }) => traits.symbolic,
};

export function toFont(record: FontRecord, familyRecords: readonly FontRecord[]): Font {
  const { family, style, postScriptName, localizedFamilies } = record;
  const fullName = `${family} ${style}`;
  const hasTwin = familyRecords.some((other) => other !== record && other.style === style);
  return {
    ...record,
    styleLabel: hasTwin ? `${style} (${postScriptName})` : style,
    displayName: style === 'Regular' ? family : fullName,
    kinds: KINDS.filter((kind) => KIND_RULES[kind](record)),
    searchNames: foldName([fullName, postScriptName, ...localizedFamilies].join('\n')),
  };
}
