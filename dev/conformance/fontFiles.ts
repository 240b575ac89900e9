import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { parseCharacterMap } from '@/modules/font-catalog/src/sfnt/cmap/characterMap';
import { facesOfFile, fileInMemory } from '@/modules/font-catalog/src/sfnt/fontFile';
import type { TableSource } from '@/modules/font-catalog/src/sfnt/tableSource';

export interface FaceUnderTest {
  tables: TableSource;
  openInFontkit(): Font;
}

function fontkitFace(bytes: Buffer, index: number): Font {
  const opened = create(bytes);
  return 'fonts' in opened ? opened.fonts[index] : opened;
}

export async function openFaces(file: string): Promise<FaceUnderTest[]> {
  const bytes = readFileSync(file);
  const faces = await facesOfFile(fileInMemory(bytes));
  return Promise.all(
    faces.map(async (open, index) => ({
      tables: await open(),
      openInFontkit: () => fontkitFace(bytes, index),
    })),
  );
}

export async function readCharacterMap(tables: TableSource) {
  const [cmap] = await tables.read([{ tag: 'cmap' }]);
  return parseCharacterMap(cmap);
}

export const codePointLabel = (codePoint: number) =>
  `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`;
