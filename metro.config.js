const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro calls this once for each bundle, however the build was started.
config.transformer.getTransformOptions = async (_entryFiles, { dev, platform }) => {
  const isPhoneRelease = !dev && platform !== 'web';
  if (isPhoneRelease && !/^https:\/\/[^\s/]+\S*$/i.test(process.env.EXPO_PUBLIC_API_URL?.trim() ?? '')) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL set to the backend's https:// address.");
  }
  // A module runs when it is first used, so launch pays only for Home.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
