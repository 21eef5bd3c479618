/* eslint-env jest */

export const CACHES = '/var/app/Library/Caches';
export const DOCUMENTS = '/var/app/Documents';
export const TMP = '/var/app/tmp';
export const MODIFICATION_TIME_MS = 5000;

function resolveSymlink(path) {
  return path.replace(/^\/private/, '');
}

/** Mirrors the iOS RNFSManager over `files`, a map from path to content. */
function createFileManagerMock(files) {
  const listTree = root =>
    [...files.keys()].filter(path =>
      `${path}/`.startsWith(`${resolveSymlink(root)}/`),
    );

  function assertExists(path) {
    if (listTree(path).length === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
  }

  function readFile(path) {
    assertExists(path);
    return files.get(resolveSymlink(path));
  }

  return {
    RNFSCachesDirectoryPath: CACHES,
    RNFSDocumentDirectoryPath: DOCUMENTS,
    RNFSTemporaryDirectoryPath: `/private${TMP}/`,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    mkdir: jest.fn(async () => {}),
    exists: async path => listTree(path).length > 0,
    readFile: async path => readFile(path),
    stat: async path => ({size: readFile(path).length}),
    writeFile: jest.fn(async (path, content) => files.set(path, content)),
    copyFile: async (source, destination) =>
      files.set(destination, readFile(source)),
    moveFile: jest.fn(async (source, destination) => {
      files.set(destination, readFile(source));
      files.delete(resolveSymlink(source));
    }),
    async unlink(root) {
      assertExists(root);
      listTree(root).forEach(path => files.delete(path));
    },
    async readDir(directory) {
      const names = listTree(directory).map(
        path => path.slice(directory.length).split('/')[1],
      );
      return [...new Set(names)].map(name => ({
        name,
        path: `${directory}/${name}`,
        mtime: MODIFICATION_TIME_MS / 1000,
      }));
    },
  };
}

/** Mocks the native modules. Adapters that are required afterwards load their real libraries. */
export function createMockDevice(initialFiles = {}, nativeModules = {}) {
  jest.resetModules();
  const {NativeModules} = require('react-native');
  const files = new Map(Object.entries(initialFiles));
  const fileManager = createFileManagerMock(files);
  Object.assign(NativeModules, nativeModules, {RNFSManager: fileManager});
  return {
    files,
    fileManager,
    listPaths: () => [...files.keys()],
    readUri: uri => files.get(decodeURIComponent(uri.replace('file://', ''))),
  };
}
