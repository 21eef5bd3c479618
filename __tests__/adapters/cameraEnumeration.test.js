import {act, renderHook} from '@testing-library/react-native';
import {cameraFactory, deviceFactory} from '../support/mockNitroModules';

jest.mock('react-native-nitro-modules', () =>
  require('../support/mockNitroModules'),
);

it("reports no missing camera while the library's second enumeration is pending", async () => {
  jest
    .spyOn(cameraFactory, 'createDeviceFactory')
    .mockResolvedValueOnce(deviceFactory)
    .mockReturnValue(new Promise(() => {}));
  // The library starts its first enumeration on import.
  const {camera} = require('../../includes/adapters/camera');

  const {result} = renderHook(camera.useCameraAccess);
  await act(async () => {});

  expect(result.current.hasDevice).toBe(true);
});
