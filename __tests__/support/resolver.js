const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Prefers a package's `react-native` entry point, as Metro does. */
function selectReactNativeEntry(manifest) {
  return typeof manifest['react-native'] === 'string'
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: selectReactNativeEntry,
  });
