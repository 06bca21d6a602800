import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '*.config.ts'];

/**
 * Each side's layers from top to bottom, as docs/architecture.md explains them. A layer imports only from itself and
 * from those below it. Folders in one inner list count as one layer.
 */
const layers = {
  backend: [
    'console',
    'demo',
    'http',
    'jobs',
    'mail-templates',
    'services',
    'notifications',
    'mail',
    'documents',
    'policies',
    'context.ts',
    'database',
    'support',
  ],
  frontend: [
    'navigation',
    'background',
    'screens',
    'components',
    'hooks',
    'routing',
    'push',
    'session',
    'store',
    'api',
    'platform',
    'i18n',
    'assets',
  ],
};

const message = 'This import runs against the layers in eslint.config.js: see docs/architecture.md.';

/** Names what each layer may import, so that a folder which is missing from the list cannot be imported at all. */
const zonesOf = (side) =>
  layers[side].map((layer, index) => ({
    target: [layer].flat().map((name) => `${side}/${name}`),
    from: side,
    except: [...layers[side].slice(index).flat(), 'node_modules'],
    message,
  }));

const zones = [
  ...Object.keys(layers).flatMap(zonesOf),
  { target: ['contract', 'frontend'], from: 'backend', message },
  { target: ['contract', 'backend'], from: 'frontend', message },
];

const translation = "CallExpression[callee.object.name='i18n'][callee.property.name='t']";
const hook = ':matches(FunctionDeclaration, VariableDeclarator)[id.name=/^use[A-Z]/]';
const textHolder = 'JSXElement[openingElement.name.name=/(Text|Heading)$/]';
const rawText = [
  'JSXText[value=/\\S|^ +$/]',
  'JSXExpressionContainer[expression.type=/Literal$/]',
  "JSXExpressionContainer[expression.callee.name='t']",
].join(', ');

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'frontend/{ios,android}/', 'test-results/']),
  { files: ['frontend/**'], extends: [expo] },
  { files: ['frontend/**'], settings: { 'import/resolver': { typescript: { project: 'frontend' } } } },
  {
    ignores: ['frontend/**'],
    extends: [tseslint.configs.recommended],
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { typescript: true } },
  },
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
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: [...tests, 'frontend/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['@react-native-async-storage/async-storage', 'expo-secure-store'].map((name) => ({
          name,
          message: 'Use platform/storage.ts, which gives each value the scope that it is cleared with.',
        })),
      ],
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: ['{backend,contract,frontend}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // The rule above does not see an import that is written inside a type.
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TSImportType[source.value=/^(\\.\\.|@\\W|@csm)/]',
          message: 'Use `import type` at the top of the file.',
        },
        {
          selector: `${translation}:not(:function *), ${hook} ${translation}:not(:function :function *)`,
          message: 'This text would keep an earlier language. Pass its key, or use `t` of `useTranslation`.',
        },
        {
          selector: `JSXElement:not(${textHolder}) > :matches(${rawText})`,
          message: 'A phone draws text, even a space, only inside `Text`.',
        },
      ],
    },
  },
);
