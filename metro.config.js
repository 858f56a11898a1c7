const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// Not Expo's configuration: only Expo's CLI can read the source maps that it makes.
const config = mergeConfig(getDefaultConfig(__dirname), {
  // Checkouts on one machine share Metro's cache, which holds absolute paths.
  cacheVersion: __dirname,
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
