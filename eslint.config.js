const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Imports run one way: app → src → domain ← server. */
const ALLOWED_IMPORTS = {
  'index.ts': ['src'],
  app: ['src', 'domain'],
  src: ['domain'],
  server: ['domain'],
  domain: [],
  scripts: ['src', 'server', 'domain'],
  dev: ['src', 'server', 'domain', 'scripts'],
};
const SOURCE_DIRECTORIES = [
  'app',
  'src',
  'domain',
  'server',
  'scripts',
  'dev',
  'bench',
  'test',
  'e2e',
];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: SOURCE_DIRECTORIES.filter(
    (directory) => directory !== target && !allowed.includes(directory),
  ),
}));

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript checks these, and the rules parse every imported package to do it again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as a parameter.' },
      ],
    },
  },
]);
