/* eslint-env jest */

import {createFileManagerMock} from '../../support/mockFileManager';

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
