const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Kysely's ES module build has an import() that Metro can't follow, so take its CommonJS build.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'kysely' ? {...context, isESMImport: false} : context,
    name,
    platform,
  );

// Expo's default runs every module at start. This way the camera, the printers and the voice lexicon wait until they are used.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
