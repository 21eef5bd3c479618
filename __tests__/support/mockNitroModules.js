import {View} from 'react-native';

const BACK_CAMERA = {
  id: 'back',
  position: 'back',
  hasTorch: true,
  physicalDevices: [],
};

let isSessionRunning = false;

/** The listeners of the latest session: `started`, `stopped` and `error`. */
export const sessionListeners = {};

export const controller = {
  configure: async () => {},
  // CameraX rejects every control call until the camera is open.
  setTorchMode: jest.fn(async () => {
    if (!isSessionRunning) {
      throw new Error('Camera is not active.');
    }
  }),
  dispose() {},
};

export const photoOutput = {capturePhotoToFile: jest.fn()};

export const deviceFactory = {
  cameraDevices: [BACK_CAMERA],
  getDefaultCamera: () => deviceFactory.cameraDevices[0],
  addOnCameraDevicesChangedListener: () => ({remove() {}}),
};

async function setSessionRunning(isRunning) {
  // The camera opens and closes asynchronously.
  await Promise.resolve();
  if (isRunning !== isSessionRunning) {
    isSessionRunning = isRunning;
    sessionListeners[isRunning ? 'started' : 'stopped']?.();
  }
}

async function createCameraSession() {
  isSessionRunning = false;
  const createSubscriber = eventName => listener => {
    sessionListeners[eventName] = listener;
    return {remove: () => delete sessionListeners[eventName]};
  };
  return {
    configure: async () => [controller],
    start: () => setSessionRunning(true),
    stop: () => setSessionRunning(false),
    dispose() {},
    addOnStartedListener: createSubscriber('started'),
    addOnStoppedListener: createSubscriber('stopped'),
    addOnErrorListener: createSubscriber('error'),
  };
}

export const cameraFactory = {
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
