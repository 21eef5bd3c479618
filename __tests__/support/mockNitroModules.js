import {View} from 'react-native';

const BACK_CAMERA = {
  id: 'back',
  position: 'back',
  hasTorch: true,
  physicalDevices: [],
};

export const controller = {
  configure: async () => {},
  setTorchMode: jest.fn(async () => {}),
  dispose() {},
};

export const photoOutput = {capturePhotoToFile: jest.fn()};

export const deviceFactory = {
  cameraDevices: [BACK_CAMERA],
  getDefaultCamera: () => deviceFactory.cameraDevices[0],
  addOnCameraDevicesChangedListener: () => ({remove() {}}),
};

async function createCameraSession() {
  const listeners = {};
  const createSubscriber = eventName => listener => {
    listeners[eventName] = listener;
    return {remove: () => delete listeners[eventName]};
  };
  return {
    configure: async () => [controller],
    start: async () => listeners.started?.(),
    stop: async () => listeners.stopped?.(),
    dispose() {},
    addOnStartedListener: createSubscriber('started'),
    addOnStoppedListener: createSubscriber('stopped'),
    addOnErrorListener: createSubscriber('error'),
  };
}

const cameraFactory = {
  cameraPermissionStatus: 'authorized',
  createCameraSession,
  createDeviceFactory: async () => deviceFactory,
  createOrientationManager: () => ({
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createPhotoOutput: () => photoOutput,
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
};

// The API of react-native-nitro-modules, the native layer below vision-camera.
export const NitroModules = {
  createHybridObject: name => (name === 'CameraFactory' ? cameraFactory : {}),
};
export const getHostComponent = () => View;
export const callback = listener => listener;
