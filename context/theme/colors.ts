import { palettes, type Palette } from '@/constants/theme';

export interface Theme extends Palette {
  sampleInk: string;
}

const LEGIBLE_TEXT_RATIO = 4.5;
const LEGIBLE_ICON_RATIO = 3;

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG defines it: 1 for equal colours, 21 for black and white. */
export function contrastRatio(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Takes "f00", "#FF0000" and the like, and gives #RRGGBB. */
export function parseHexColor(typed: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(typed.trim())?.[1].toUpperCase();
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** The user's two colours, with names and icons that stay legible on that background. */
export function customTheme(textColor: string, backgroundColor: string): Theme {
  const isDark = contrastRatio(backgroundColor, '#FFFFFF') > contrastRatio(backgroundColor, '#000000');
  const palette = palettes[isDark ? 'dark' : 'light'];
  const strongest = isDark ? '#FFFFFF' : '#000000';
  const legible = (color: string, ratio = LEGIBLE_TEXT_RATIO) =>
    contrastRatio(color, backgroundColor) >= ratio ? color : strongest;
  return {
    ...palette,
    surface: backgroundColor,
    sampleInk: textColor,
    ink: legible(palette.ink),
    muted: legible(palette.muted),
    star: legible(palette.star, LEGIBLE_ICON_RATIO),
    line: `${strongest}26`,
  };
}
