module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The allowlist keeps the server's MODEL_* variables out of the app bundle.
    [
      'module:react-native-dotenv',
      {allowlist: ['BACKEND_URL', 'GOOGLE_MAPS_API_KEY'], quiet: true},
    ],
    // Required by zod.
    '@babel/plugin-transform-export-namespace-from',
    // Required by PDF.js.
    '@babel/plugin-transform-class-static-block',
    './scripts/babelPluginEmptyImportMeta.js',
    // Must be last.
    'react-native-worklets/plugin',
  ],
};
