const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const boundaries = require('eslint-plugin-boundaries');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', '**/*.{test,spec}.{ts,tsx}'];

const IMPORTABLE_LAYERS = {
  app: ['view', 'widget', 'entity', 'shared'],
  view: ['widget', 'entity', 'shared'],
  widget: ['widget', 'entity', 'shared'],
  entity: ['entity', 'shared'],
  shared: ['shared'],
};

const layerConfig = {
  files: ['src/**'],
  ignores: TEST_FILES,
  plugins: { boundaries },
  settings: {
    'boundaries/elements': Object.keys(IMPORTABLE_LAYERS).map((type) => ({
      type,
      pattern: type === 'app' ? 'src/app' : `src/${type}/*`,
    })),
  },
  rules: {
    'boundaries/dependencies': [
      'error',
      {
        default: 'disallow',
        message:
          'Import downward (app, view, widget, entity, shared), through index.ts or core.ts.',
        policies: Object.entries(IMPORTABLE_LAYERS).map(([type, targetTypes]) => ({
          from: { element: { type } },
          allow: targetTypes.map((targetType) => ({
            to: { element: { type: targetType, fileInternalPath: '{index,core}.{ts,tsx}' } },
          })),
        })),
      },
    ],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      { zones: [{ target: 'src', from: ['dev', 'e2e', 'test', 'bench'] }] },
    ],
  },
};

const phoneRuntimeConfig = {
  files: ['src/**'],
  ignores: TEST_FILES,
  rules: {
    'no-console': 'error',
    'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Intl', property: 'PluralRules' },
      ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
    ],
  },
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '{android,ios,coverage,screenshots,server,test-results}',
    'src/shared/api/generated',
  ]),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/*.js'], languageOptions: { globals: globals.jest } },
  layerConfig,
  phoneRuntimeConfig,
  prettierConfig,
]);
