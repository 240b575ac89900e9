import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { openSync } from 'fontkit';

/** Opens with fontkit the face behind each font that the page lists. */
export async function openListedFonts(page, fontconfigFile) {
  const installed = execFileSync('fc-list', ['--format', '%{postscriptname}\t%{file}\t%{index}\n'], {
    encoding: 'utf8',
    env: { ...process.env, FONTCONFIG_FILE: fontconfigFile },
  })
    .split('\n')
    .map((line) => line.split('\t'));

  // Where two files share a name, the size tells which one the browser means.
  const listed = await page.evaluate(async () => {
    const sizes = [];
    for (const font of await queryLocalFonts()) sizes.push([font.postscriptName, (await font.blob()).size]);
    return sizes;
  });

  return listed.map(([postScriptName, size]) => {
    const [, file, index] = installed.find(
      ([name, path]) => name === postScriptName && statSync(path).size === size,
    );
    const opened = openSync(file);
    return opened.fonts?.[index & 0xffff] ?? opened;
  });
}

/** For texts without invisibles, other than spaces. */
export const drawsAll = (font, text) =>
  [...text.replaceAll(' ', '')].every((character) => {
    const codePoint = character.codePointAt(0);
    if (!font.hasGlyphForCodePoint(codePoint)) return false;
    return (
      'CBDT' in font.directory.tables ||
      'COLR' in font.directory.tables ||
      font.glyphForCodePoint(codePoint).path.commands.length > 2
    );
  });
