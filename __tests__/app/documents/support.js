import {act, screen, userEvent} from '@testing-library/react-native';
import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {
  advanceTime,
  pressButton,
  readStoredAnalyses,
  renderApp,
} from '../../support/renderApp';

const TRANSITION_DURATION_MS = 600;

export async function pressNotification(services, id) {
  await act(async () => services.notifications.pressNotification(id));
  await advanceTime(TRANSITION_DURATION_MS);
}

/** Starts the app with `analysis` stored and opens its Result. `options` go to `renderApp`. */
export async function openResult(analysis, options) {
  const app = await renderApp({analyses: [analysis], ...options});
  app.device.setState({notifications: [{id: 'open', analysisId: analysis.id}]});
  await pressNotification(app.services, 'open');
  return app;
}

export function openSample(sampleId, overrides) {
  return openResult(buildSampleAnalysis(sampleId, overrides));
}

/** The sample is due on 2027-01-20, 10 days after the test clock's start. */
export function openPaymentReminder(options) {
  return openResult(buildSampleAnalysis('payment-reminder'), options);
}

export async function saveReminder() {
  await pressButton('Set reminder');
  await pressButton('Save reminder');
}

export async function deleteOpenResult() {
  await pressButton('Delete');
  await userEvent.press(screen.getByText('Delete'));
  await advanceTime(TRANSITION_DURATION_MS);
}

export function listNotificationTimes(device) {
  return device
    .getState()
    .notifications.map(({timestamp}) => new Date(timestamp));
}

export async function readStoredDeadline(services) {
  const [analysis] = await readStoredAnalyses(services);
  return analysis.deadlines[0];
}
