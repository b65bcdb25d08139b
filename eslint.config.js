const js = require('@eslint/js');
const imports = require('eslint-plugin-import');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const {BORDERS, PHONE_ONLY} = require('./dev/lint/borders');
const noLeakedText = require('./dev/lint/noLeakedText');
const phoneRules = require('./dev/lint/phoneRules');

const TESTS = ['**/*.test.ts', 'test/**'];

module.exports = typescript.config(
  {ignores: ['android', 'ios', 'dev/dist', '**/.expo']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: {import: imports},
    settings: {
      'import/resolver': {typescript: true},
      'import/internal-regex': '^@(backend|dev|documents|domain|i18n|test)?/',
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    ignores: TESTS,
    rules: {'import/no-restricted-paths': ['error', {zones: BORDERS}]},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/native/**', ...TESTS],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map(name => ({
            name,
            allowTypeImports: true,
            message:
              'Metro drops no unused code: import the one icon or function.',
          })),
          patterns: [
            {
              group: PHONE_ONLY,
              message: 'Put it behind a service, in src/native/.',
            },
            {group: ['node:*'], message: 'A phone has no Node.'},
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**', 'documents/**', 'i18n/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react*', 'expo*', 'node:*', 'kysely', 'axios', 'pg'],
              message: 'This code is pure.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'domain/**', 'documents/**', 'i18n/**'],
    ignores: TESTS,
    rules: phoneRules,
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    languageOptions: {
      parserOptions: {projectService: true, tsconfigRootDir: __dirname},
    },
    plugins: {phone: {rules: {'no-leaked-text': noLeakedText}}},
    rules: {'phone/no-leaked-text': 'error'},
  },
);
