import { existsSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { printKindAccuracy } from '../kinds/accuracy';
import { compareWithFontkit } from './againstFontkit';
import { annotatedCases, checkCases, renderingCases } from './expectedMappings';

const USAGE = 'Usage: npm run conformance -- FOLDER...';

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((file) => path.join(folder, file))
    .filter((file) => existsSync(file))
    .map((file) => realpathSync(file));
}

/** A folder with expected results or labels is checked against those, and any other against fontkit. */
async function checkFolders(folders: readonly string[]): Promise<boolean> {
  const files = [...new Set(folders.flatMap(filesUnder))].sort();
  const named = (pattern: RegExp) => files.filter((file) => pattern.test(path.basename(file)));
  const [annotated, rendered, labels] = [/^expected\.json$/, /^CMAP-\d+\.html$/, /^labels\.csv$/].map(named);
  const withAnswers = new Set([...annotated, ...rendered, ...labels].map(path.dirname));
  const cases = [...annotated.flatMap(annotatedCases), ...rendered.flatMap(renderingCases)];
  const fonts = named(/\.[ot]t[fc]$/i).filter((file) => !withAnswers.has(path.dirname(file)));

  const results: boolean[] = [];
  if (cases.length > 0) results.push(await checkCases(cases));
  if (fonts.length > 0) results.push(await compareWithFontkit(fonts));
  for (const file of labels) results.push(await printKindAccuracy(path.dirname(file)));
  if (results.length === 0) throw new Error(`No fonts were found. ${USAGE}`);
  return results.every(Boolean);
}

checkFolders(process.argv.slice(2)).then(
  (passed) => process.exit(passed ? 0 : 1),
  (error: Error) => {
    console.error(error.message);
    process.exit(2);
  },
);
