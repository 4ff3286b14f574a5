const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A directory imports only from itself and from the rows below its own.
const IMPORT_LAYERS = [
  ['app'],
  ['navigation'],
  ['features/settings'],
  ['features/backup', 'features/csv', 'features/report'],
  ['features/pdf'],
  ['features/document'],
  ['features/payment', 'features/client', 'features/item'],
  ['features/business', 'features/subscription'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['storage'],
  ['theme'],
  ['domain'],
].map((layer) => layer.map((directory) => `./src/${directory}`));

const layerZones = IMPORT_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((target) => ({
    target,
    from: [
      './src/AppRoot.tsx',
      ...IMPORT_LAYERS.slice(0, layerIndex + 1)
        .flat()
        .filter((directory) => directory !== target),
    ],
    message: 'Imports run down IMPORT_LAYERS in eslint.config.js.',
  })),
);

const PRODUCTION_FILES = ['src/**/*.{ts,tsx}', 'index.ts'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not implement this API on every phone.';

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'supportedValuesOf',
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
];

const MISSING_HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as `map.values().filter(...)`.
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '.cache', 'android', 'ios']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['__DEV__', 'process', 'window', 'document'].map((name) => ({
          name,
          message: 'The entry point hands in everything that depends on the environment.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        ...['withTransactionAsync', 'withExclusiveTransactionAsync'].map((property) => ({
          property,
          message: 'Use Database.runTransaction.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/storage/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
]);
