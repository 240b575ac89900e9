const ES_MODULE_PACKAGES = [
  'lucide-react-native',
  'reanimated-color-picker',
  '@exodus/bytes',
  'linebreak',
  'unicode-trie',
  'fontkit',
  'brotli',
  'dfa',
  'unicode-properties',
];
const FONT_PACKAGES = ['dejavu-fonts-ttf', 'source-sans', 'font-awesome'];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    // Pure rules behave alike under both presets, so they run under one.
    testMatch: [platform === 'ios' ? '**/test/{unit,phone}/**/*.test.*' : '**/test/phone/**/*.test.*'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${[...ES_MODULE_PACKAGES, ...FONT_PACKAGES].join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
