import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredAnalyses,
  renderApp,
  setAppState,
} from '../support/renderApp';

describe('Home', () => {
  it('selects Auto by default', async () => {
    await renderApp();

    expect(screen.getByRole('radio', {name: 'Auto'})).toBeChecked();
  });

  it('sends the selected category with the photo', async () => {
    const {device} = await renderApp();

    await pressControl('radio', 'Wine');
    await pressButton('Take a photo');

    expect(device.getState().analysisRequests[0].category).toBe('wine');
  });

  it('makes one analysis for a double tap on the shutter', async () => {
    const {services} = await renderApp();
    const shutter = screen.getByRole('button', {name: 'Take a photo'});

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await advanceTime(1000);

    expect(await readStoredAnalyses(services)).toHaveLength(1);
  });

  it('turns the torch on', async () => {
    const {device} = await renderApp();

    await pressControl('switch', 'Light');

    expect(device.getState().isTorchOn).toBe(true);
  });

  it('deactivates the camera and the torch on another screen', async () => {
    const {device} = await renderApp();
    await pressControl('switch', 'Light');

    await pressButton('History');

    expect(device.getState()).toMatchObject({
      isCameraActive: false,
      isTorchOn: false,
    });
  });

  it('deactivates the camera while the app is in the background', async () => {
    const {device} = await renderApp();

    await setAppState('background');
    expect(device.getState().isCameraActive).toBe(false);

    await setAppState('active');
    expect(device.getState().isCameraActive).toBe(true);
  });

  it('stays on Home when the gallery is cancelled', async () => {
    await renderApp({
      configureServices: ({gallery}) =>
        jest.spyOn(gallery, 'pickImage').mockResolvedValue(null),
    });

    await pressButton('Gallery');

    expect(screen.getByRole('button', {name: 'Take a photo'})).toBeEnabled();
  });

  it('reports a gallery error', async () => {
    await renderApp({
      configureServices: ({gallery}) =>
        jest.spyOn(gallery, 'pickImage').mockRejectedValue(new Error('others')),
    });

    await pressButton('Gallery');

    expect(
      screen.getByText(/That picture could not be opened/),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 11: camera denied', () => {
  const DENIED = {device: {hasCameraPermission: false}};

  it('shows the explanation card', async () => {
    await renderApp(DENIED);

    expect(screen.getByText('The camera is turned off')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Take a photo'})).toBeDisabled();
  });

  it('opens the system settings', async () => {
    const {device} = await renderApp(DENIED);

    await pressButton('Open settings');

    expect(device.getState().isAppSettingsOpen).toBe(true);
  });

  it('still analyzes a picture from the gallery', async () => {
    const {services} = await renderApp(DENIED);

    await pressButton('Gallery');

    expect(screen.getByText('Document · Payment reminder')).toBeOnTheScreen();
    expect(await readStoredAnalyses(services)).toMatchObject([
      {sourceType: 'gallery'},
    ]);
  });
});
