const path = require('node:path');
const config = require('../metro.config');

module.exports = {
  ...config,
  projectRoot: __dirname,
  watchFolders: [path.dirname(__dirname)],
  resolver: {
    ...config.resolver,
    assetExts: [...config.resolver.assetExts, 'wasm'],
  },
};
