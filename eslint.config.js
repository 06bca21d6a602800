import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '*.config.ts'];

/** Holds a layer to its direction: its files may not import from the named folders. */
const layer = (files, folders, ignores = []) => ({
  files,
  ignores: [...tests, ...ignores],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\./|(\\.\\./)+|@/|@csm/)(${folders.join('|')})(/|$)`,
            message: 'This import runs against the layers in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'frontend/{ios,android}/', 'test-results/']),
  { files: ['frontend/**'], extends: [expo] },
  { files: ['frontend/**'], settings: { 'import/resolver': { typescript: { project: 'frontend' } } } },
  { ignores: ['frontend/**'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  layer(['contract/**'], ['backend', 'frontend']),
  layer(['backend/**'], ['demo', 'frontend'], ['backend/{console,demo}/**']),
  layer(['backend/{services,policies,notifications,mail,documents,jobs}/**'], ['demo', 'http', 'console']),
  layer(
    ['backend/{database,support}/**'],
    ['demo', 'http', 'console', 'services', 'policies', 'notifications', 'mail'],
  ),
  layer(['frontend/{screens,components}/**'], ['services', 'backend']),
  layer(['frontend/{hooks,store}/**'], ['screens', 'backend']),
  layer(['frontend/services/**'], ['screens', 'components', 'hooks', 'store', 'backend']),
  layer(
    ['frontend/{api,session,platform,push,i18n}/**'],
    ['screens', 'components', 'hooks', 'services', 'store', 'backend'],
  ),
);
