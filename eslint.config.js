const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only from the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'stores',
  'persistence',
  'services',
  'engine',
  'theme',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const METHODS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', 'build/', '**/.expo/', 'test-results/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // This rule protects Metro's inlining of variables, and these files run in Node.
    files: ['{bench,scripts}/**/*.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['index.ts', '{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./test', './dev', './bench', './scripts'] },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...METHODS_MISSING_FROM_HERMES],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^zod(?!/v3$)',
              message:
                'Import zod/v3: Metro cannot tree-shake the 600 KB of the other entry points.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: ['src/engine/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|@/engine/)', message: 'The engine imports only itself.' }] },
      ],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_FROM_HERMES,
        { object: 'Math', property: 'random', message: 'Take a RandomSource parameter.' },
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'performance', property: 'now', message: 'Take the time as a parameter.' },
      ],
    },
  },
]);
