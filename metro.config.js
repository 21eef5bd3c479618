const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readAppEnvironment} = require('./scripts/appEnvironment');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values into config.js, so they belong in the cache key.
  cacheVersion: JSON.stringify(readAppEnvironment()),
});
