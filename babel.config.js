const path = require('node:path');

const folder = name => path.join(__dirname, name);

module.exports = {
  presets: [
    ['babel-preset-expo', {jsxImportSource: 'nativewind'}],
    'nativewind/babel',
  ],
  plugins: [
    [
      'module-resolver',
      {
        extensions: ['.ts', '.tsx'],
        alias: {
          '@': folder('src'),
          '@documents': folder('documents'),
          '@domain': folder('domain'),
          '@i18n': folder('i18n'),
        },
      },
    ],
  ],
};
