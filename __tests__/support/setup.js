jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's AppState mock never emits; the real module follows DeviceEventEmitter.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  __esModule: true,
  default: {
    getConstants: () => ({initialAppState: 'active'}),
    getCurrentAppState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
}));

// Caused by the stack navigator and the bottom sheet; any other warning is printed.
const LIBRARY_WARNING =
  /InteractionManager has been deprecated|Dependencies should only be used on the web|scrollable node handle/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING.test(message)) {
    printWarning(message, ...details);
  }
};
