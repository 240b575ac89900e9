import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

export interface MarkStyle {
  /** Left out, the ground is transparent. */
  ground?: string;
  cornerRadius?: number;
  letter: string;
  rule: string;
  /** Fills the sidebearings: the space between the letter and each rule. */
  bearing?: string;
  /** These three, like the corner radius, are percentages of the picture's side. */
  letterHeight: number;
  ruleHeight: number;
  ruleWidth: number;
}

/** Relative to the letter's height. */
const SIDEBEARING = 0.17;

// DM Serif Display, by Colophon Foundry, is under the SIL Open Font License.
const font = create(
  readFileSync(
    require.resolve('@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf'),
  ),
) as Font;
const [{ path, bbox }] = font.glyphsForString('S');

const rounded = (length: number) => Number(length.toFixed(4));

/** Sidebearing's mark, a letter between two rules, as a square SVG. */
export function drawMark(style: MarkStyle): string {
  const scale = style.letterHeight / (bbox.maxY - bbox.minY);
  const letterEdge = ((bbox.maxX - bbox.minX) * scale) / 2;
  const bearingWidth = style.letterHeight * SIDEBEARING;

  const barOnEachSide = (fromCentre: number, width: number, fill: string) =>
    [-fromCentre - width, fromCentre].map(
      (x) =>
        `<rect x="${rounded(x)}" y="${-style.ruleHeight / 2}" width="${rounded(width)}" height="${style.ruleHeight}" fill="${fill}"/>`,
    );
  const centred = `scale(${rounded(scale)} ${rounded(-scale)}) translate(${-(bbox.minX + bbox.maxX) / 2} ${-(bbox.minY + bbox.maxY) / 2})`;

  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">',
    `<rect x="-50" y="-50" width="100" height="100" rx="${style.cornerRadius ?? 0}" fill="${style.ground ?? 'none'}"/>`,
    ...(style.bearing ? barOnEachSide(letterEdge, bearingWidth + style.ruleWidth / 2, style.bearing) : []),
    ...barOnEachSide(letterEdge + bearingWidth, style.ruleWidth, style.rule),
    `<path transform="${centred}" fill="${style.letter}" d="${path.toSVG()}"/>`,
    '</svg>\n',
  ].join('');
}
