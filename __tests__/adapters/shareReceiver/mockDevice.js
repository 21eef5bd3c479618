/* eslint-env jest */

import {createFileManagerMock} from '../../support/mockFileManager';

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
