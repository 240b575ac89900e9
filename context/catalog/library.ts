import { shallow } from 'zustand/shallow';
import type { FontRecord } from '@/modules/font-catalog/types';
import { toFamily, type Family } from './family';
import type { Font } from './font';
import { compareStrings } from './names';

export interface Library {
  /** By name. */
  families: readonly Family[];
  /** By family, then style. */
  fonts: readonly Font[];
  fontByName: ReadonlyMap<string, Font>;
}

/** Gives a function that builds libraries, keeping each family whose records have not changed. */
export function createLibraryBuilder() {
  let built = new Map<string, { records: FontRecord[]; family: Family }>();

  return function buildLibrary(allRecords: readonly FontRecord[]): Library {
    const recordsByFamily = new Map<string, FontRecord[]>();
    for (const record of allRecords) {
      const siblings = recordsByFamily.get(record.family);
      if (siblings) siblings.push(record);
      else recordsByFamily.set(record.family, [record]);
    }

    const previous = built;
    built = new Map();
    recordsByFamily.forEach((records, name) => {
      const known = previous.get(name);
      const isCurrent = known && shallow(known.records, records);
      built.set(name, isCurrent ? known : { records, family: toFamily(name, records) });
    });

    const families = Array.from(built.values(), ({ family }) => family);
    families.sort((a, b) => compareStrings(a.sortKey, b.sortKey));
    const fontByName = new Map<string, Font>();
    for (const family of families) {
      for (const font of family.fonts) fontByName.set(font.postScriptName, font);
    }
    return { families, fonts: [...fontByName.values()], fontByName };
  };
}

/** Every font of the family that this one belongs to. */
export const stylesOf = ({ families }: Library, font: Font) =>
  families.find(({ name }) => name === font.family)?.fonts ?? [font];
