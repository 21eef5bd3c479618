import {act, render, screen, userEvent} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import App from '../../App';
import {createFakeServices} from '../../dev/fakes';
import {createFakeDevice} from '../../dev/fakes/device';
import {seedStorage} from '../../dev/seedStorage';
import {readAnalyses} from '../../includes/stores/analysisStorage';

/** A Sunday. The fake clock of every app test starts here. */
export const NOW = new Date('2027-01-10T09:41:00');

const TRANSITION_DURATION_MS = 600;

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the app on fakes, on a fresh install that holds `analyses` and
 * `settings`. Consent is given unless `settings` says otherwise.
 * `configureServices(services)` runs before the first render.
 */
export async function renderApp({
  device: deviceState,
  analyses,
  settings,
  configureServices,
} = {}) {
  const device = createFakeDevice(deviceState);
  const services = createFakeServices(device);
  await seedStorage(services.storage, {
    analyses,
    settings: {hasConsented: true, ...settings},
  });
  await configureServices?.(services);

  async function startApp() {
    render(<App services={services} />);
    await advanceTime(0);
    await advanceTime(TRANSITION_DURATION_MS);
  }

  async function restartApp() {
    screen.unmount();
    await startApp();
  }

  await startApp();
  return {device, services, restartApp};
}

/** Presses a control and waits for the screen transition that it may start. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(TRANSITION_DURATION_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** `appState` is `active` or `background`. */
export async function setAppState(appState) {
  await act(async () =>
    DeviceEventEmitter.emit('appStateDidChange', {app_state: appState}),
  );
}

export async function readStoredAnalyses(services) {
  return (await readAnalyses(services.storage)).analyses;
}
