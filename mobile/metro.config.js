const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The web version's SQLite.
config.resolver.assetExts.push('wasm');

// NativeWind's rem is 14 on a phone unless it is told otherwise.
module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
