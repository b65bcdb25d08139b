const globals = require('globals');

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

/** They refuse what would pass every test and then fail on a phone. */
module.exports = {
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
};
