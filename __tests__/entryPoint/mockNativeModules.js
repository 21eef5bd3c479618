import {NativeModules} from 'react-native';
import {CACHES, createFileManagerMock} from '../support/mockFileManager';
import {photoOutput} from '../support/mockNitroModules';

const EVENT_EMITTER = {addListener() {}, removeListeners() {}};

// Their libraries look them up on import; a photo analysis does not call them.
const UNUSED_MODULE_NAMES = [
  'DocumentScanner',
  'HtmlToPdf',
  'ImagePicker',
  'PdfPageImage',
  'RNCClipboard',
  'RNDocumentPicker',
  'RNDocumentViewer',
  'RNMapsAirModule',
  'RNShare',
];

function createStorageModule(storedValues) {
  return {
    getAllKeys: callback => callback(null, [...storedValues.keys()]),
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map(key => [key, storedValues.get(key) ?? null]),
      ),
    multiSet(entries, callback) {
      entries.forEach(([key, value]) => storedValues.set(key, value));
      callback(null);
    },
  };
}

/** Installs the native modules below every adapter. Returns the phone's files and storage. */
export function mockNativeModules({recognizedText}) {
  const files = new Map();
  const storedValues = new Map();

  photoOutput.capturePhotoToFile.mockImplementation(async () => {
    const filePath = `${CACHES}/VisionCamera_1.jpg`;
    files.set(filePath, 'photo');
    return {filePath};
  });

  for (const name of UNUSED_MODULE_NAMES) {
    NativeModules[name] = {...EVENT_EMITTER, getConstants: () => ({})};
  }
  Object.assign(NativeModules, {
    ImageResizer: {
      async createResizedImage(uri, width) {
        const path = `${CACHES}/${width}.JPEG`;
        files.set(path, `${files.get(uri.replace('file://', ''))} at ${width}`);
        return {path, uri: `file://${path}`};
      },
    },
    NotifeeApiModule: {
      ...EVENT_EMITTER,
      getInitialNotification: async () => null,
      getTriggerNotifications: async () => [],
    },
    ReactNativeBlobUtil: {
      ...EVENT_EMITTER,
      getConstants: () => ({}),
      fetchBlob() {},
      fetchBlobForm() {},
    },
    ReceiveSharingIntent: {getFileNames: async () => ({})},
    RNBootSplash: {hide: jest.fn(async () => true)},
    RNCAsyncStorage: createStorageModule(storedValues),
    RNCNetInfo: {
      ...EVENT_EMITTER,
      configure() {},
      getCurrentState: async () => ({type: 'wifi', isConnected: true}),
    },
    RNFSManager: createFileManagerMock(files),
    RNLocalize: {getLocales: () => [{languageTag: 'en-GB'}]},
    RNRestart: {getReason: async () => null},
    TextRecognition: {
      recognize: async () => ({text: recognizedText, blocks: []}),
    },
    TextToSpeech: {
      ...EVENT_EMITTER,
      getInitStatus: async () => 'success',
      voices: async () => [],
    },
  });

  return {files, storedValues};
}
