import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { create, type Font } from 'fontkit';
import { Catalog } from '@/modules/font-catalog/src/scan/catalog';
import { createSlicedReader } from '@/modules/font-catalog/src/scan/slicedReader';
import { fileInMemory } from '@/modules/font-catalog/src/sfnt/fontFile';
import type { FontRecord } from '@/modules/font-catalog/types';
import { SAMPLE_FILES } from './sampleFiles';
import { draws } from './sampleFont';

const EVERY_CODE_POINT = Array.from({ length: 0x110000 }, (_, codePoint) => codePoint);

/** Naming each face makes a variable font one record, its default instance, which even Expo Go draws. */
const faces = SAMPLE_FILES.map((packagePath) => {
  const bytes = readFileSync(require.resolve(packagePath));
  const font = create(bytes) as Font;
  const names = {
    postScriptName: String(font.postscriptName),
    family: String(font.familyName),
    style: String(font.subfamilyName),
  };
  return { names, file: null, source: 'system' as const, packagePath, bytes, font };
});

const pause = () => undefined;
const doNothing = async () => {};

const catalog = new Catalog({
  reader: createSlicedReader(
    { listFaces: async () => faces, open: async ({ bytes }) => fileInMemory(bytes) },
    pause,
  ),
  snapshots: { load: async () => null, fingerprint: async () => '', save: doNothing, abandon: doNothing },
  pause,
  idle: doNothing,
});

const listMeasured = () =>
  new Promise<readonly FontRecord[]>((resolve, reject) => {
    catalog.list({ onReport: ({ phase, fonts }) => phase === 'complete' && resolve(fonts) }).catch(reject);
  });

async function tableLine(
  { names, packagePath, font }: (typeof faces)[number],
  records: readonly FontRecord[],
) {
  const record = records.find(({ postScriptName }) => postScriptName === names.postScriptName);
  const details = await catalog.readDetails(names.postScriptName);
  const lacking = new Set(catalog.coverage(names.postScriptName, EVERY_CODE_POINT));
  const invisibles = EVERY_CODE_POINT.filter(
    (codePoint) => !lacking.has(codePoint) && !draws(details, codePoint),
  );
  const metrics = { ascent: font.ascent / font.unitsPerEm, descent: -font.descent / font.unitsPerEm };
  return `  { asset: require('${packagePath}'), ...${JSON.stringify({ record, details, invisibles, ...metrics })} },`;
}

async function main() {
  const records = await listMeasured();
  const lines = [
    '// Written by `npm run generate:sample`. Do not edit.',
    "import type { SampleFont } from './sampleFont';\n",
    'export const SAMPLE_FONTS: readonly SampleFont[] = [',
    ...(await Promise.all(faces.map((face) => tableLine(face, records)))),
    '];\n',
  ];
  writeFileSync(path.join(__dirname, 'sampleFonts.generated.ts'), lines.join('\n'));
}

main();
