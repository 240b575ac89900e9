import path from 'node:path';
import { googleFont as googleFontInPackage, SAMPLE_FILES } from '@/dev/sample/sampleFiles';

export const npmFont = (file) => path.resolve(__dirname, '../../node_modules', file);

export const googleFont = (name, filePrefix, style) => npmFont(googleFontInPackage(name, filePrefix, style));

export const SYSTEM_FONT = { family: 'DejaVu Sans', file: npmFont('dejavu-fonts-ttf/ttf/DejaVuSans.ttf') };

/** The font files installed in the browser that most tests share. */
export const TEST_LIBRARY = [
  ...SAMPLE_FILES.map(npmFont),
  ...['SansCondensed', 'Serif'].map((name) => npmFont(`dejavu-fonts-ttf/ttf/DejaVu${name}.ttf`)),
  googleFont('lato', 'Lato', '100Thin'),
  googleFont('comic-neue', 'ComicNeue', '700Bold'),
  // Thai.
  googleFont('itim', 'Itim'),
  // Devanagari.
  npmFont('@expo-google-fonts/yatra-one/YatraOne_400Regular.ttf'),
];
