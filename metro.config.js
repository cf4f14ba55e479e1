const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { isUnused } = require('./scripts/metro/unused-parts.cjs');

const config = getDefaultConfig(__dirname);
const LEFT_OUT = { type: 'sourceFile', filePath: require.resolve('./scripts/metro/left-out.cjs') };

// A module runs when it is first used, so launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  return found.filePath && isUnused(found.filePath, platform) ? LEFT_OUT : found;
};

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
