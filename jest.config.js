// A zone with daylight saving time, so that date tests are deterministic.
process.env.TZ = 'Europe/Berlin';

const NODE_TEST_DIRECTORIES = ['contract', 'dev', 'domain', 'server'];

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/__tests__/support/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@bam.tech|@dariyd|@exodus|@gorhom|@notifee|@shopify/flash-list|nanoid|standard-navigation|unpdf))',
  ],
};

module.exports = {
  // The first render in a file transforms React Native's modules on demand.
  testTimeout: 180000,
  // A single process otherwise grows beyond 2 GB over the whole suite.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map(
        directory => `<rootDir>/__tests__/${directory}/**/*.test.js`,
      ),
    },
    {
      ...reactNativeProject,
      displayName: 'ios',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map(
        directory => `<rootDir>/__tests__/${directory}/`,
      ),
    },
    {
      ...reactNativeProject,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      testMatch: ['<rootDir>/__tests__/entryPoint/*.test.js'],
    },
  ],
};
