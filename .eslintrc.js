// A layer may import only the layers listed after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['analysis'],
  ['notification', 'pdf', 'stores'],
  ['domain', 'locales', 'styles'],
];

const DEV_MODULES = {
  group: ['**/dev/**'],
  message: 'Shipped code must not import dev/.',
};

const SERVICE_MODULES = {
  group: ['**/adapters', '**/adapters/**', '**/api/**'],
  message: 'Only index.js imports service implementations; use `services`.',
};

const DEVICE_LIBRARIES = {
  group: [
    '@bam.tech/*',
    '@dariyd/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-ml-kit/*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-document-scanner-plugin',
    'react-native-fs',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-maps',
    'react-native-pdf',
    'react-native-receive-sharing-intent',
    'react-native-restart',
    'react-native-share',
    'react-native-tts',
    'react-native-vision-camera',
  ],
  message: 'Only includes/adapters/ imports a device library.',
};

const UI_LIBRARIES = {
  group: ['react', 'react-*', '@react-*', 'i18next', 'zustand', 'axios'],
  message: 'includes/domain/ has no React, React Native or I/O.',
};

const APP_MODULES = {
  group: ['**/includes/**', ...LAYERS.flat().map(name => `**/${name}/**`)],
  message: 'The API client and the server import only @klarvo/contract.',
};

const HERMES_MESSAGE = 'Not available on Hermes.';

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto', 'Buffer'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {property: 'throwIfAborted'},
      {property: 'formatToParts'},
      {object: 'signal', property: 'reason'},
      {object: 'AbortSignal', property: 'any'},
      {object: 'AbortSignal', property: 'timeout'},
      {object: 'Array', property: 'fromAsync'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Intl', property: 'DisplayNames'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'Locale'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'Segmenter'},
    ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
  ],
  'no-restricted-syntax': [
    'error',
    {selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE},
    {
      selector: 'Property[key.name=/^(margin|padding|border\\w*)(Left|Right)/]',
      message: 'Use the Start or End property, which mirrors in RTL layouts.',
    },
  ],
};

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

function restrictLayerImports(directory, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex).flat();
  return restrictImports(
    [`includes/${directory}/**`],
    [
      DEV_MODULES,
      SERVICE_MODULES,
      DEVICE_LIBRARIES,
      ...(directory === 'domain' ? [UI_LIBRARIES] : []),
      ...upperLayers.map(name => ({
        group: [`**/${name}/**`],
        message: `includes/${directory}/ must not import includes/${name}/.`,
      })),
    ],
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: ['build/', 'test-results/'],
  rules: {'no-undef': 'error'},
  overrides: [
    {
      files: ['{__tests__,benchmarks,dev,e2e,scripts,server}/**'],
      env: {node: true},
    },
    {
      files: ['dev/preview/**', 'e2e/**', 'benchmarks/**'],
      env: {browser: true},
    },
    {
      files: [
        './App.js',
        './index.js',
        './config.js',
        '{contract,includes}/**',
      ],
      rules: HERMES_RULES,
    },
    restrictImports(['./index.js', 'includes/adapters/**'], [DEV_MODULES]),
    restrictImports(
      ['./App.js'],
      [DEV_MODULES, SERVICE_MODULES, DEVICE_LIBRARIES],
    ),
    restrictImports(
      ['contract/**', 'includes/api/**', 'server/**'],
      [DEV_MODULES, DEVICE_LIBRARIES, APP_MODULES],
    ),
    ...LAYERS.flatMap((directories, layerIndex) =>
      directories.map(directory => restrictLayerImports(directory, layerIndex)),
    ),
  ],
};
