import { writeFileSync } from 'node:fs';
import path from 'node:path';

export function writeConstants(name: string, credit: string, lines: readonly string[]): void {
  const file = `constants/${name}.generated.ts`;
  const header = [
    '// Written by `npm run generate:data`. Do not edit.',
    `// ${credit}`,
    '// Copyright © Unicode, Inc. Used under the Unicode License v3: https://www.unicode.org/license.txt',
  ];
  writeFileSync(path.resolve(__dirname, '../..', file), [...header, ...lines, ''].join('\n'));
  console.log(`Wrote ${file}`);
}
