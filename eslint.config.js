const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'models', 'utils', 'constants'];
const SOURCE_FILES = LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`);
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.perf.tsx'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), 'dev', 'tests'],
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const PACKAGE_ROOTS = ['lodash', 'lucide-react-native', '@expo-google-fonts/ibm-plex-sans'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path. The package root adds the whole package to the bundle.',
}));
const REDUX_PACKAGES = {
  group: ['@reduxjs/toolkit', 'redux-persist'],
  message: 'Redux belongs in models/store and models/persistence.',
};
const REACT_PACKAGES = {
  group: ['react', 'react-*', 'expo', 'expo-*'],
  message: 'models, utils and constants are plain TypeScript.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: PACKAGE_ROOTS, patterns }] };
}

module.exports = defineConfig([
  { ignores: ['build', 'dist', 'coverage', '**/.expo'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: 'components/ui',
              from: ['models', 'hooks/useStore.ts'],
              message: 'components/ui is independent of the models and the store.',
            },
          ],
        },
      ],
      ...restrictImports(REDUX_PACKAGES),
    },
  },
  {
    files: ['{models,utils,constants}/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(REDUX_PACKAGES, REACT_PACKAGES),
  },
  { files: ['models/{store,persistence}/*.ts'], ignores: TEST_FILES, rules: restrictImports(REACT_PACKAGES) },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
