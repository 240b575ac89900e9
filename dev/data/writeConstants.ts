import { writeFileSync } from 'node:fs';
import path from 'node:path';

interface GeneratedList {
  name: string;
  credit: string;
  declaration: string;
  entries: readonly string[];
}

/** Writes constants/<name>.generated.ts, one entry a line. */
export function writeConstants({ name, credit, declaration, entries }: GeneratedList): void {
  const lines = [
    '// Written by `npm run generate:data`. Do not edit.',
    `// ${credit}`,
    '// Copyright © Unicode, Inc. Used under the Unicode License v3: https://www.unicode.org/license.txt',
    `export const ${declaration} = [`,
    ...entries.map((entry) => `  ${entry},`),
    '];\n',
  ];
  writeFileSync(path.resolve(__dirname, `../../constants/${name}.generated.ts`), lines.join('\n'));
  console.log(`${name}: ${entries.length} entries`);
}
