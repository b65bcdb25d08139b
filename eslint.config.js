const {readdirSync} = require('node:fs');
const js = require('@eslint/js');
const imports = require('eslint-plugin-import');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const noLeakedText = require('./dev/lint/noLeakedText');

const TESTS = ['**/*.test.ts', 'test/**'];

/** Libraries that can't run without a phone. */
const PHONE_ONLY = [
  'expo',
  'expo-*',
  '@bam.tech/*',
  '@react-native-community/*',
  'react-native-ble-manager',
  'react-native-bluetooth-classic',
  'react-native-config',
  'react-native-contacts',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-share',
  'react-native-tcp-socket',
  'react-native-thermal-receipt-printer',
  'react-native-view-shot',
  'react-native-vision-camera*',
];

/** Who may not import whom. */
const BORDERS = [
  {
    target: './domain',
    from: ['./documents'],
    message: 'The rules know nothing of how they are shown.',
  },
  {
    target: ['./domain', './documents', './i18n'],
    from: ['./src', './backend', './desktop'],
    message: 'Shared code knows no platform.',
  },
  {
    target: ['./backend', './desktop'],
    from: './src',
    message: "Only the phone imports the phone's code.",
  },
  {
    target: ['./src', './App.tsx', './desktop'],
    from: './backend',
    message: 'The server is reached over HTTP.',
  },
  {
    target: [
      './index.js',
      './App.tsx',
      './src',
      './domain',
      './documents',
      './i18n',
      './backend',
      './desktop',
    ],
    from: ['./dev', './test'],
    message: 'Nothing that ships imports dev/ or test/.',
  },
  {
    target: ['./App.tsx', './dev', './src/!(native)/**'],
    from: './src/native',
    message: 'Only index.js imports src/native/.',
  },
  ...readdirSync(`${__dirname}/src/features`).map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'A feature reaches another by navigation.',
  })),
  {
    target: './src/!(features|navigation)/**',
    from: './src/features',
    message: 'Shared code imports no feature.',
  },
];

/** Beyond the language's own, the globals that a phone is known to have. */
const ON_A_PHONE = [
  'AbortController',
  'AbortSignal',
  'Blob',
  'FormData',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'structuredClone',
];

/** What Node or Chromium has, so that tests would pass, but Hermes and React Native lack. */
const NOT_ON_A_PHONE = {
  globals: [
    'Atomics',
    'FinalizationRegistry',
    'Iterator',
    'SharedArrayBuffer',
    ...Object.keys({...globals.browser, ...globals.node}).filter(
      name => !ON_A_PHONE.includes(name),
    ),
  ],
  methods: [
    'toSorted',
    'isWellFormed',
    'toWellFormed',
    'isSubsetOf',
    'isSupersetOf',
    'symmetricDifference',
  ],
  statics: [
    'Array.fromAsync',
    'Intl.DisplayNames',
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.RelativeTimeFormat',
    'Intl.Segmenter',
    'Intl.supportedValuesOf',
    'Map.groupBy',
    'Object.groupBy',
    'Promise.withResolvers',
  ],
};

/** On Android each call makes a new formatter in Java, and its answer differs from phone to phone. */
const BY_LOCALE = [
  'localeCompare',
  'toLocaleDateString',
  'toLocaleString',
  'toLocaleTimeString',
].map(property => ({property, message: 'Use i18n/format.ts or compareText.'}));

const UNSTYLED_RULE = {
  selector:
    'JSXOpeningElement:matches([name.object.name="Animated"], [name.name=/^(BottomSheet.*|FlashList|GestureHandlerRootView|Modal|Svg)$/]) > JSXAttribute[name.name=/[cC]lassName$/]',
  message: 'NativeWind does not wrap this component. Give it a style.',
};

/** Styles that only a browser honours, or that don't turn round in Urdu. */
const STYLE_RULES = [
  [
    '(grid|block|inline|inline-.+|fixed|sticky|truncate|(hover|focus):.+|(space|divide|whitespace|cursor)-.+)',
    'Only a browser honours this class.',
  ],
  [
    '-?(([mp][lr]|left|right|border-[lrse]|rounded-[tb]?[lr])(-.+)?|text-(left|right))',
    'This class does not turn round in Urdu on a phone.',
  ],
].map(([classes, message]) => ({
  selector: `JSXAttribute[name.name=/[cC]lassName$/] :matches(Literal[value=/(^| )${classes}( |$)/], TemplateElement[value.raw=/(^| )${classes}( |$)/])`,
  message,
}));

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
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_A_PHONE.globals],
      'no-restricted-properties': [
        'error',
        ...BY_LOCALE,
        ...NOT_ON_A_PHONE.methods.map(property => ({property})),
        ...NOT_ON_A_PHONE.statics
          .map(name => name.split('.'))
          .map(([object, property]) => ({object, property})),
      ],
      'no-restricted-syntax': ['error', ...STYLE_RULES, UNSTYLED_RULE],
    },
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
