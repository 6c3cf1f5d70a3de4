import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** From the top of the app down. A layer imports only from those after it. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services'];

function workspaces(...names) {
  return names.flatMap((name) => [`@wellmet/${name}`, `@wellmet/${name}/*`, `../**/${name}/*`]);
}

function border(files, forbidden) {
  const patterns = [{ group: forbidden, message: 'Imports point one way: see docs/code.md.' }];
  return {
    files: [files],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const OUTSIDE_THE_APP = workspaces('backend', 'dev', 'test', 'e2e');
const layers = (names) => [...OUTSIDE_THE_APP, ...names.map((name) => `@/${name}/*`)];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'e2e/output', 'frontend/android', 'frontend/ios'] },
  { files: ['frontend/**', 'dev/app/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { 'no-undef': 'error' },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.ttf$'] }],
      // Reducers delete from records that are keyed by id.
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  border('contract/**', workspaces('frontend', 'backend', 'dev', 'test', 'e2e')),
  border('backend/**', workspaces('frontend', 'dev', 'test', 'e2e')),
  border('frontend/**', OUTSIDE_THE_APP),
  APP_LAYERS.map((layer, index) =>
    border(`frontend/${layer}/**`, layers(APP_LAYERS.slice(0, index))),
  ),
  border('frontend/components/ui/**', layers(APP_LAYERS)),
);
