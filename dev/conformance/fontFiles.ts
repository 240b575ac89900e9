import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { parseCharacterMap } from '@/modules/font-catalog/src/sfnt/cmap/characterMap';
import { facesOfFile, fileInMemory } from '@/modules/font-catalog/src/sfnt/fontFile';
import type { TableSource } from '@/modules/font-catalog/src/sfnt/tableSource';

/** Each face of a file, as our reader and as fontkit open it. */
export async function openBothWays(file: string): Promise<{ tables: TableSource; theirs: Font }[]> {
  const bytes = readFileSync(file);
  const opened = create(bytes);
  const fonts = 'fonts' in opened ? opened.fonts : [opened];
  const faces = await facesOfFile(fileInMemory(bytes));
  return Promise.all(faces.map(async (open, index) => ({ tables: await open(), theirs: fonts[index] })));
}

export async function readCharacterMap(tables: TableSource) {
  const [cmap] = await tables.read([{ tag: 'cmap' }]);
  return parseCharacterMap(cmap);
}

export const codePointLabel = (codePoint: number) =>
  `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`;
