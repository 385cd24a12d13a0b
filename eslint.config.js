const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Imports run down this list and never up.
const layers = [
  'app',
  'src/features',
  'src/components',
  'src/state',
  'src/actions',
  'src/ledger',
  'src/rules',
  'src/lib',
  'src/services',
  'src/constants',
];

const zones = [
  ...layers.map((layer, depth) => ({
    target: layer,
    from: ['dev', 'test', ...layers.slice(0, depth)],
    message: 'Imports run down the layers in docs/architecture.md.',
  })),
  ...readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'Features share code through components/, state/ or rules/.',
  })),
  { target: 'src/rules', from: 'src/lib', message: 'Rules are pure: pass the value in.' },
  {
    target: ['app', 'src/features', 'src/components'],
    from: 'src/ledger/commit.ts',
    message: 'Screens write through actions/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['.cache', '.expo', 'dist', 'test-results']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: ['*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{app,src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)\\b', message: 'Rules are pure TypeScript.' }] },
      ],
    },
  },
  { files: ['**/*.test.*'], rules: { 'import/no-restricted-paths': 'off' } },
]);
