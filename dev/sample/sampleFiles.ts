export const googleFont = (name: string, filePrefix: string, style = '400Regular') =>
  `@expo-google-fonts/${name}/${style}/${filePrefix}_${style}.ttf`;

/** The open-licence fonts behind the stand-in, as paths in npm packages. */
export const SAMPLE_FILES = [
  // DejaVu Sans has Hebrew, Arabic and many symbols.
  ...['Sans', 'Sans-Bold', 'SansMono'].map((name) => `dejavu-fonts-ttf/ttf/DejaVu${name}.ttf`),
  ...['Regular', 'It', 'Bold'].map((style) => `source-sans/OTF/SourceSans3-${style}.otf`),
  'source-sans/VF/SourceSans3VF-Upright.ttf',
  ...['400Regular', '400Regular_Italic', '700Bold', '900Black'].map((style) =>
    googleFont('lato', 'Lato', style),
  ),
  ...['400Regular', '400Regular_Italic'].map((style) => googleFont('eb-garamond', 'EBGaramond', style)),
  googleFont('comic-neue', 'ComicNeue'),
  googleFont('dm-serif-display', 'DMSerifDisplay'),
  googleFont('noto-emoji', 'NotoEmoji'),
  googleFont('noto-nastaliq-urdu', 'NotoNastaliqUrdu'),
  // A script whose letters overhang.
  googleFont('great-vibes', 'GreatVibes'),
  // Khmer, and no Latin letters.
  googleFont('siemreap', 'Siemreap'),
  // Icons only.
  'font-awesome/fonts/FontAwesome.otf',
];
