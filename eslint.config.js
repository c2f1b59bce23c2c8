const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** A layer imports only from the layers that follow it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'models', 'utils'];
const OTHER_APP_FILES = [
  'index.ts',
  'AppRoot.tsx',
  '{constants,locales,modules,platform,shaders,widgets}/**',
];

/** Node or Chromium has each of these APIs, so a passing test does not prove that a phone has it. */
const MISSING_API_MESSAGE = 'Neither Hermes nor a polyfill is known to provide it on a phone.';
const MISSING_GLOBALS = ['Buffer', 'document', 'localStorage', 'location'];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'crypto', allowProperties: ['getRandomValues'] },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'],
  },
];

/** Matches an aliased or relative import from one of the top-level `directories`. */
function createDirectoryPattern(directories, message) {
  return { regex: `^(@/|\\./|(\\.\\./)+)(${directories.join('|')})/`, message };
}

const DEVELOPMENT_IMPORTS = createDirectoryPattern(
  ['dev', 'test', 'e2e', 'bench', 'scripts'],
  'Shipped code must not import development code.',
);
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo/|@react-native)',
  message: 'services/, models/ and utils/ must not depend on React or Expo.',
};

function createLayerConfig(layer, layerIndex) {
  const patterns = [
    DEVELOPMENT_IMPORTS,
    createDirectoryPattern(
      ['platform', ...LAYERS.slice(0, layerIndex)],
      `Imports run one way: ${LAYERS.join(' > ')}. Only the entry points import platform/.`,
    ),
    ...(layerIndex >= LAYERS.indexOf('services') ? [FRAMEWORK_IMPORTS] : []),
  ];
  return { files: [`${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', 'ios', 'android', 'dev/public', '**/.expo', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'object-shorthand': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package to repeat checks that the compiler makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: [...OTHER_APP_FILES, 'server/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: [...OTHER_APP_FILES, `{${LAYERS.join(',')}}/**`],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_API_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((restriction) => ({
          ...restriction,
          message: MISSING_API_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['{app,components,hooks}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
          message: 'Take colors from the active palette or from constants/palettes.ts.',
        },
      ],
    },
  },
]);
