import {act, render, renderHook} from '@testing-library/react-native';
import {createRef} from 'react';
import {camera, CameraView} from '../../includes/adapters/camera';
import {
  controller,
  deviceFactory,
  photoOutput,
} from '../support/mockNitroModules';

jest.mock('react-native-nitro-modules', () =>
  require('../support/mockNitroModules'),
);

const [backCamera] = deviceFactory.cameraDevices;

function flushPromises() {
  return act(async () => {});
}

async function renderCamera(props) {
  render(<CameraView isActive {...props} />);
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  deviceFactory.cameraDevices = [backCamera];
});

it('resolves the captured path as a file URI', async () => {
  photoOutput.capturePhotoToFile.mockResolvedValue({
    filePath: '/cache/VisionCamera_1.jpg',
  });
  const ref = createRef();
  await renderCamera({ref});

  expect(await ref.current.capturePhoto()).toBe(
    'file:///cache/VisionCamera_1.jpg',
  );
});

it('reports that the session has started', async () => {
  const onStarted = jest.fn();

  await renderCamera({onStarted});

  expect(onStarted).toHaveBeenCalledTimes(1);
});

it('turns the torch on', async () => {
  await renderCamera({isTorchOn: true});

  expect(controller.setTorchMode).toHaveBeenCalledWith('on');
});

it('sets no torch mode on a camera without a torch', async () => {
  deviceFactory.cameraDevices = [{...backCamera, hasTorch: false}];

  await renderCamera({isTorchOn: false});

  expect(controller.setTorchMode).not.toHaveBeenCalled();
});

it('reports a missing camera only after the enumeration', async () => {
  deviceFactory.cameraDevices = [];

  const {result} = renderHook(camera.useCameraAccess);
  expect(result.current.hasDevice).toBe(true);

  await flushPromises();
  expect(result.current.hasDevice).toBe(false);
});
