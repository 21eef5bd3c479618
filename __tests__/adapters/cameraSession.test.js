import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {camera, CameraView} from '../../includes/adapters/camera';
import {useCameraSession} from '../../includes/hooks/useCameraSession';
import {ServicesContext} from '../../includes/hooks/useServices';
import {sessionListeners} from '../support/mockNitroModules';

jest.mock('react-native-nitro-modules', () =>
  require('../support/mockNitroModules'),
);
jest.mock('@react-navigation/native', () => ({useIsFocused: () => true}));

function CameraSession() {
  const {status, canCapture, viewProps} = useCameraSession();
  return (
    <>
      {status === 'available' && <CameraView {...viewProps} />}
      <Text>{canCapture ? 'running' : status}</Text>
    </>
  );
}

async function renderSession() {
  render(
    <ServicesContext value={{camera}}>
      <CameraSession />
    </ServicesContext>,
  );
  await act(async () => {});
}

it('starts on a camera that rejects a torch mode before it is open', async () => {
  await renderSession();

  expect(screen.getByText('running')).toBeOnTheScreen();
});

it('keeps running after a recoverable error', async () => {
  await renderSession();

  await act(async () => sessionListeners.error(new Error('Torch is too hot')));

  expect(screen.getByText('running')).toBeOnTheScreen();
});

it.each([
  ['Android', ['stopped', 'error']],
  ['iOS', ['error', 'stopped']],
])('fails when an error stops the camera on %s', async (platform, events) => {
  await renderSession();

  await act(async () =>
    events.forEach(eventName => sessionListeners[eventName]()),
  );

  expect(screen.getByText('failed')).toBeOnTheScreen();
});
