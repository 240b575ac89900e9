import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { palettes, type Palette } from '@/constants/theme';
import { launchChromium } from '../tools/chromium';
import { drawMark, type MarkStyle } from './mark';

const { light, dark } = palettes;

const inksOf = (palette: Palette) => ({
  letter: palette.ink,
  rule: palette.accent,
  bearing: palette.accentTint,
});
const ON_PAPER = { ...inksOf(light), ground: light.surface };
/** For the system to tint. */
const WHITE = { letter: '#FFFFFF', rule: '#FFFFFF' };

const FULL_BLEED = { letterHeight: 58, ruleHeight: 100, ruleWidth: 2.6 };
/** Android shows the middle two thirds of a layer, and a browser's mask the middle four fifths. */
const ADAPTIVE = { letterHeight: 36, ruleHeight: 100, ruleWidth: 1.8 };
const MASKABLE = { letterHeight: 46, ruleHeight: 100, ruleWidth: 2.2 };
/** Fits the circle to which Android cuts a splash image. */
const FREE_STANDING = { letterHeight: 48, ruleHeight: 76, ruleWidth: 2.2 };

const INSTALLED = { ...ON_PAPER, ...FULL_BLEED, cornerRadius: 22 };
/** Heavier, to hold up at 16 pixels. */
const FAVICON = { ...INSTALLED, bearing: undefined, letterHeight: 68, ruleHeight: 75, ruleWidth: 9 };

const PICTURES: [file: string, side: number, style: MarkStyle][] = [
  ['assets/icon.png', 1024, { ...ON_PAPER, ...FULL_BLEED }],
  ['assets/icon-dark.png', 1024, { ...inksOf(dark), ground: dark.background, ...FULL_BLEED }],
  ['assets/adaptive-icon.png', 1024, { ...inksOf(light), ...ADAPTIVE }],
  ['assets/adaptive-icon-monochrome.png', 1024, { ...WHITE, ...ADAPTIVE }],
  ['assets/splash.png', 1024, { ...inksOf(light), ...FREE_STANDING }],
  ['assets/splash-dark.png', 1024, { ...inksOf(dark), ...FREE_STANDING }],
  ['assets/favicon.png', 48, FAVICON],
  ['public/icons/192.png', 192, INSTALLED],
  ['public/icons/512.png', 512, INSTALLED],
  ['public/icons/maskable-512.png', 512, { ...ON_PAPER, ...MASKABLE }],
];

const inProject = (file: string) => path.resolve(__dirname, '../..', file);

async function main() {
  writeFileSync(inProject('public/favicon.svg'), drawMark(FAVICON));
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const [file, side, style] of PICTURES) {
    await page.setViewportSize({ width: side, height: side });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(drawMark(style))}`);
    await page.screenshot({ path: inProject(file), omitBackground: true });
  }
  await browser.close();
}

main();
