/* eslint-env jest */

export const CACHES = '/var/app/Library/Caches';
export const DOCUMENTS = '/var/app/Documents';
export const TMP = '/var/app/tmp';
export const MODIFICATION_TIME_MS = 5000;

function resolveSymlink(path) {
  return path.replace(/^\/private/, '');
}

/**
 * Mirrors RNFSManager, the native module of react-native-fs, with the
 * directories of iOS. `files` maps a path or a content URI to its content.
 */
export function createFileManagerMock(files = new Map()) {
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

  function buildEntry(directory, name) {
    const path = `${directory}/${name}`;
    return {
      name,
      path,
      type: files.has(resolveSymlink(path)) ? 'regular' : 'directory',
      mtime: MODIFICATION_TIME_MS / 1000,
    };
  }

  return {
    RNFSCachesDirectoryPath: CACHES,
    RNFSDocumentDirectoryPath: DOCUMENTS,
    RNFSMainBundlePath: '/Klarvo.app',
    RNFSTemporaryDirectoryPath: `/private${TMP}/`,
    RNFSFileTypeRegular: 'regular',
    RNFSFileTypeDirectory: 'directory',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    pathForGroup: async groupId => `/${groupId}`,
    mkdir: jest.fn(async () => {}),
    exists: async path => listTree(path).length > 0,
    readFile: async path => readFile(path),
    readFileAssets: async path => readFile(`/android_asset/${path}`),
    stat: async path => ({size: readFile(path).length}),
    writeFile: jest.fn(async (path, content) => files.set(path, content)),
    copyFile: jest.fn(async (source, destination) => {
      files.set(destination, readFile(source));
    }),
    moveFile: jest.fn(async (source, destination) => {
      files.set(destination, readFile(source));
      files.delete(resolveSymlink(source));
    }),
    async unlink(root) {
      assertExists(root);
      listTree(root).forEach(path => files.delete(path));
    },
    async readDir(directory) {
      assertExists(directory);
      const names = listTree(directory).map(
        path => path.slice(directory.length).split('/')[1],
      );
      return [...new Set(names)].map(name => buildEntry(directory, name));
    },
  };
}
