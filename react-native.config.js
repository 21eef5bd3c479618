module.exports = {
  dependencies: {
    // On iOS, includes/adapters/shareReceiver.js reads the inbox directories.
    'react-native-receive-sharing-intent': {platforms: {ios: null}},
  },
};
