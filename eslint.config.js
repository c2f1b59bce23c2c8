const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** A layer imports only from the layers that follow it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'models', 'utils'];
const OTHER_SHIPPED_FILES = [
  'index.ts',
  'AppRoot.tsx',
  '{constants,locales,modules,platform,server,shaders,widgets}/**',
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
  globalIgnores(['dist', 'ios', 'android', 'dev/public', '**/.expo', 'test-results']),
  expoConfig,
  prettierConfig,
  {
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
    files: OTHER_SHIPPED_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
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
