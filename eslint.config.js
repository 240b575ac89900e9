const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each folder may import only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'constants'];

const toolingPattern = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test)/',
  message: 'The app ships without dev/ and test/.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [toolingPattern, ...patterns] }],
  },
});

const layerRules = LAYERS.map((layer, depth) =>
  restrictImports(
    [`${layer}/**/*.{ts,tsx}`],
    [
      ...LAYERS.slice(0, depth).map((above) => ({
        regex: `^(@/|(\\.\\./)+)${above}/`,
        message: `${layer}/ lies below ${above}/.`,
      })),
      {
        regex: 'modules/font-catalog',
        allowTypeImports: true,
        message: 'Services are handed in by the entry.',
      },
      {
        regex: '^lucide-react-native$',
        allowTypeImports: true,
        message: 'The barrel adds 2 MB: import one icon.',
      },
    ],
  ),
);

module.exports = defineConfig([
  { ignores: ['dist*/', '**/.expo/', '.cache/', 'ios/', 'android/', 'test-results/'] },
  expo,
  ...layerRules,
  restrictImports(['index.tsx'], []),
  restrictImports(['modules/**/*.ts'], [{ regex: '^@/', message: 'The module knows nothing of the app.' }]),
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['public/*.js'], languageOptions: { globals: { ...globals.browser, ...globals.serviceworker } } },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // Playwright reads a fixture's needs from this pattern, even when it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
