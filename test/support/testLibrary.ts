import path from 'node:path';

export const npmFont = (file) => path.resolve(__dirname, '../../node_modules', file);

export const SYSTEM_FONT = { family: 'DejaVu Sans', file: npmFont('dejavu-fonts-ttf/ttf/DejaVuSans.ttf') };

/** The font files installed in the browser that most tests share. */
export const TEST_LIBRARY = [
  ...['Sans', 'Sans-Bold', 'SansCondensed', 'SansMono', 'Serif'].map((name) =>
    npmFont(`dejavu-fonts-ttf/ttf/DejaVu${name}.ttf`),
  ),
  ...['Regular', 'It', 'Bold'].map((style) => npmFont(`source-sans/OTF/SourceSans3-${style}.otf`)),
];
