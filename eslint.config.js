import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP = ['apps/mobile/**', 'dev/app/**'];
const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/test/**'];

const DEV = ['**/dev/**', '@cardfold/dev-app', '**/test/**', '**/bench/**'];
const MOBILE = ['**/mobile/**', '@cardfold/mobile', '@/**'];
const SERVER = ['**/server/src/**', '@cardfold/server'];
const PLATFORMS = ['node:*', 'react', 'react-*', 'expo', 'expo-*', '@nestjs/*', 'typeorm', 'pg', 'axios'];

/** Imports run one way: dev, then the apps, then core. Cycles are knip's to find. */
const mayNotImport = (folder, ...groups) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: groups.flat(), message: `${folder} may not depend on it.` },
          { group: ['**/packages/core/**'], message: 'Import core as @cardfold/core/<folder>.' },
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{android,ios}/', 'test-results/']),
  { files: ['**/*.{js,mjs,ts,tsx}'], ignores: APP, extends: [typescript.configs.recommended] },
  {
    files: APP,
    extends: [expo],
    rules: {
      // TypeScript checks the same things in a fraction of the time.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'dev/app hands stand-ins in.' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off', 'max-lines': 'off' } },
  {
    files: ['apps/mobile/{app,components}/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '(accessibilityH|h)int',
              '.*[tT]itle',
              'placeholder',
              'message',
              'text',
              'alt',
            ],
          },
          // A string handed to a function or put in an object is a key or an option.
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'message'] },
          words: { exclude: [/^\P{L}*$/u, 'Cardfold'] },
        },
      ],
    },
  },
  mayNotImport('packages/core', DEV, MOBILE, SERVER, PLATFORMS),
  mayNotImport('apps/mobile', DEV, SERVER),
  mayNotImport('apps/server', DEV, MOBILE),
);
