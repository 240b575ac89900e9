import path from 'node:path';

export const npmFont = (file) => path.resolve(__dirname, '../../node_modules', file);

export const googleFont = (name, prefix, style = '400Regular') =>
  npmFont(`@expo-google-fonts/${name}/${style}/${prefix}_${style}.ttf`);

export const SYSTEM_FONT = { family: 'DejaVu Sans', file: npmFont('dejavu-fonts-ttf/ttf/DejaVuSans.ttf') };

/** The font files installed in the browser that most tests share. */
export const TEST_LIBRARY = [
  // DejaVu Sans has Hebrew, Arabic and many symbols.
  ...['Sans', 'Sans-Bold', 'SansCondensed', 'SansMono', 'Serif'].map((name) =>
    npmFont(`dejavu-fonts-ttf/ttf/DejaVu${name}.ttf`),
  ),
  ...['Regular', 'It', 'Bold'].map((style) => npmFont(`source-sans/OTF/SourceSans3-${style}.otf`)),
  npmFont('source-sans/VF/SourceSans3VF-Upright.ttf'),
  ...['100Thin', '400Regular', '400Regular_Italic', '700Bold', '900Black'].map((style) =>
    googleFont('lato', 'Lato', style),
  ),
  ...['400Regular', '400Regular_Italic'].map((style) => googleFont('eb-garamond', 'EBGaramond', style)),
  ...['400Regular', '700Bold'].map((style) => googleFont('comic-neue', 'ComicNeue', style)),
  googleFont('dm-serif-display', 'DMSerifDisplay'),
  googleFont('noto-emoji', 'NotoEmoji'),
  googleFont('noto-nastaliq-urdu', 'NotoNastaliqUrdu'),
  // A script whose letters overhang.
  googleFont('great-vibes', 'GreatVibes'),
  // Thai.
  googleFont('itim', 'Itim'),
  // Khmer, and no Latin letters.
  googleFont('siemreap', 'Siemreap'),
  // Devanagari.
  npmFont('@expo-google-fonts/yatra-one/YatraOne_400Regular.ttf'),
  // Icons only.
  npmFont('font-awesome/fonts/FontAwesome.otf'),
];
