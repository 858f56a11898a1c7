const {fixupConfigRules} = require('@eslint/compat');
const reactNative = require('@react-native/eslint-config/flat');
const hermes = require('./dev/hermes-lint');

const TESTS = ['**/*.test.*', 'e2e/**'];

/** Imports run one way. A folder may not reach into those named here. */
const mayNotImport = (files, folders, packages = []) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\.?/)+(${[...folders, 'dev', 'bench', 'e2e'].join('|')})(/|$)`,
            caseSensitive: true,
          },
          ...packages.map(regex => ({regex})),
        ],
      },
    ],
  },
});

const APP = ['src', 'web', 'store', 'App'];
const IMPURE = ['^node:', '^react($|-)'];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'dist/',
      '.dev/',
      'test-results/',
      'scratch/',
    ],
  },
  ...fixupConfigRules(reactNative),
  {
    rules: {'react/react-in-jsx-scope': 'off'},
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['dev/testing/*.js'],
    languageOptions: {globals: {jest: 'readonly'}},
  },
  mayNotImport(['models/**'], ['rules', 'documents', 'server', ...APP], IMPURE),
  mayNotImport(['rules/**'], ['documents', 'server', ...APP], IMPURE),
  mayNotImport(['documents/**'], ['server', ...APP], IMPURE),
  mayNotImport(['server/**'], APP),
  mayNotImport(
    ['src/**', 'web/**', 'App.tsx', 'store.ts', 'index.js'],
    ['server'],
    ['^node:'],
  ),
  {
    files: [
      'src/**',
      'rules/**',
      'models/**',
      'documents/**',
      'App.tsx',
      'store.ts',
    ],
    ignores: ['src/device/browser/**', ...TESTS],
    rules: {
      // A tablet has none of these.
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'history', 'crypto'],
        ...[
          'localStorage',
          'sessionStorage',
          'indexedDB',
          'caches',
          'Buffer',
          'process',
        ],
        ...hermes.missingGlobals,
      ],
      ...hermes.rules,
    },
  },
];
