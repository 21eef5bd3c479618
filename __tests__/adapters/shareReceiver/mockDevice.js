/* eslint-env jest */

/** Mirrors RNFSManager over `files`, a map from path or content URI to content. */
function createFileManagerMock(files) {
  function readFile(path) {
    if (!files.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return files.get(path);
  }

  return {
    RNFSCachesDirectoryPath: '/cache',
    RNFSDocumentDirectoryPath: '/documents',
    RNFSFileTypeRegular: 'regular',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    pathForGroup: jest.fn(async groupId => `/${groupId}`),
    copyFile: jest.fn(async (sourcePath, destinationPath) => {
      files.set(destinationPath, readFile(sourcePath));
    }),
    moveFile: jest.fn(async (sourcePath, destinationPath) => {
      files.set(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    }),
    async unlink(path) {
      readFile(path);
      files.delete(path);
    },
    async readDir(directory) {
      const paths = [...files.keys()].filter(path =>
        path.startsWith(`${directory}/`),
      );
      if (paths.length === 0) {
        throw new Error(`ENOENT: ${directory}`);
      }
      return paths.map(path => ({
        path,
        name: path.split('/').at(-1),
        type: 'regular',
      }));
    },
  };
}

/** Loads a new adapter instance, with the real libraries, over mocked native modules. */
export function createMockDevice(platform, initialFiles = {}) {
  jest.resetModules();
  const {AppState, Linking, NativeModules, Platform} = require('react-native');
  const files = new Map(Object.entries(initialFiles));
  const listeners = new Set();

  function addEventListener(eventName, handleEvent) {
    const listener = {eventName, handleEvent};
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  }

  function emitEvent(eventName, payload) {
    [...listeners]
      .filter(listener => listener.eventName === eventName)
      .forEach(listener => listener.handleEvent(payload));
    return new Promise(resolve => setTimeout(resolve));
  }

  Platform.OS = platform;
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addEventListener);
  jest.spyOn(Linking, 'addEventListener').mockImplementation(addEventListener);
  NativeModules.RNFSManager = createFileManagerMock(files);
  // The patched module resolves with an empty map when the intent is not a share.
  const getFileNames = jest.fn().mockResolvedValue({});
  NativeModules.ReceiveSharingIntent =
    platform === 'android' ? {getFileNames} : undefined;

  const {shareReceiver} = require('../../../includes/adapters/shareReceiver');
  const shares = [];
  return {
    files,
    shares,
    getFileNames,
    fileManager: NativeModules.RNFSManager,
    subscribe: () => shareReceiver.subscribe(share => shares.push(share)),
    enterForeground: () => emitEvent('change', 'active'),
    openUrl: url => emitEvent('url', {url}),
    readSharedContents: () =>
      shares.map(({uri}) => files.get(uri.replace('file://', ''))),
  };
}
