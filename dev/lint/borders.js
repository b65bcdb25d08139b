const {readdirSync} = require('node:fs');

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
  ...readdirSync(`${__dirname}/../../src/features`).map(feature => ({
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

module.exports = {BORDERS, PHONE_ONLY};
