import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = [
  '**/*.test.{ts,tsx}',
  '**/test/**',
  'apps/server/proof/**',
  'e2e/**',
  'bench/**',
  '**/*.config.ts',
];
const SERVER = {
  regex: '^@prepaid-tag/server|/server/',
  message: 'Only the contract is shared with the server.',
};
const APP = { regex: '^@prepaid-tag/mobile|/mobile/', message: 'Only the contract is shared with the app.' };
const ROUTES = { regex: '/http/|routes$|^fastify', message: 'Routes import operations, never the reverse.' };
const QUERIES = { regex: '^drizzle-orm|^pg$|/database/schema', message: 'Queries belong in an operation.' };
const IO = { regex: '^node:|^react', message: 'The contract does no I/O and knows no platform.' };
const SUBJECTS = {
  regex: '^\\.\\./(?!paths$|refusal$)',
  message: 'The database layer knows no subject.',
};

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', '**/test-results/', '**/playwright-report/']),
  {
    ignores: ['apps/mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [
      { rules: Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)) },
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },

  // Imports point one way: app and server to contract; routes to operations to database.
  forbid(['packages/contract/**'], [SERVER, APP, IO]),
  forbid(['apps/mobile/**'], [SERVER]),
  forbid(['apps/server/src/**'], [APP]),
  forbid(['apps/server/src/*/**'], [APP, ROUTES], ['**/{http,cli,service}/**', '**/*routes.ts']),
  forbid(['apps/server/src/**/*routes.ts'], [APP, QUERIES]),
  forbid(['apps/server/src/database/**'], [APP, ROUTES, SUBJECTS]),
);
