import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readLabelledFonts } from './labelledFonts';
import { examplesOf, fitGenreModel } from './training';

const OUTPUT = 'modules/font-catalog/src/shapes/genreModel.generated.ts';

async function main(folder: string | undefined): Promise<void> {
  if (!folder) throw new Error('Name a folder of labelled fonts: npm run fit-kinds -- DIR');
  const fonts = await readLabelledFonts(folder);
  const model = fitGenreModel((await Promise.all(fonts.map(examplesOf))).flat());
  const round = (_: string, value: unknown) => (typeof value === 'number' ? Number(value.toFixed(3)) : value);
  const lines = [
    '// Written by `npm run fit-kinds`. Do not edit.',
    "import type { GenreModel } from './genre';",
    '',
    `export const GENRE_MODEL: GenreModel = ${JSON.stringify(model, round, 2)};`,
    '',
  ];
  writeFileSync(path.resolve(__dirname, '../..', OUTPUT), lines.join('\n'));
  console.log(`Wrote ${OUTPUT} from ${fonts.length} families`);
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
