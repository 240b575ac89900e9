import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const escapeXml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** Writes into `home` a fontconfig file that installs exactly the fonts in `fontFolders`. Linux only. */
export function writeFontconfig(home: string, fontFolders: readonly string[], systemFamily: string): string {
  const file = path.join(home, 'fonts.conf');
  const systemAliases = ['sans-serif', 'sans', 'system-ui'].map(
    (generic) =>
      `<alias><family>${generic}</family><prefer><family>${systemFamily}</family></prefer></alias>`,
  );
  mkdirSync(home, { recursive: true });
  writeFileSync(
    file,
    [
      '<?xml version="1.0"?>',
      '<fontconfig>',
      ...fontFolders.map((folder) => `<dir>${escapeXml(folder)}</dir>`),
      `<cachedir>${escapeXml(path.join(home, 'cache'))}</cachedir>`,
      ...systemAliases,
      '</fontconfig>',
    ].join('\n'),
  );
  return file;
}
