import { readFileSync } from 'node:fs';
import path from 'node:path';

import { declaredStyle, readFaceTables } from '@/modules/font-catalog/src/reader/faceTables';
import { facesOfFile, fileInMemory } from '@/modules/font-catalog/src/sfnt/fontFile';
import { normalizeAxes, pinAxes } from '@/modules/font-catalog/src/sfnt/fvar';
import type { FaceToMeasure } from '@/modules/font-catalog/src/shapes/measureFace';

export interface LabelledFont {
  /** serif, sansSerif, script or monospaced. */
  kind: string;
  face: FaceToMeasure;
}

/** The first face of a Latin font, as near its regular weight as it goes. */
export async function openLatinFace(bytes: Uint8Array): Promise<FaceToMeasure> {
  const [openFirst] = await facesOfFile(fileInMemory(bytes));
  const tables = await openFirst();
  const face = await readFaceTables(tables);
  const { axes } = face.variations;
  return {
    tables,
    glyphOf: face.characterMap.glyphOf,
    declared: declaredStyle(face, face.family ?? '', ['Latn']),
    coordinates: normalizeAxes(axes, pinAxes(axes, { wght: 400 })),
    pause: () => undefined,
  };
}

/** The folder holds fonts and a labels.csv whose rows begin `file,family,kind`. */
export function readLabelledFonts(folder: string): Promise<LabelledFont[]> {
  const [, ...rows] = readFileSync(path.join(folder, 'labels.csv'), 'utf8').trim().split(/\r?\n/);
  return Promise.all(
    rows.map(async (row) => {
      const [file, , kind] = row.split(',');
      return { kind, face: await openLatinFace(readFileSync(path.join(folder, file))) };
    }),
  );
}
