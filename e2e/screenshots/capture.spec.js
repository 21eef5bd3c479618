import {setDeviceState} from '../support/app';
import {test} from './fixtures';

test('Home', async ({app}) => {
  await app.open();
  await app.capture('home');
});

test('Home with the camera denied', async ({app}) => {
  await app.open({device: {hasCameraPermission: false}});
  await app.capture('home-camera-denied');
});

test('Analyzing and its consent sheet', async ({app}) => {
  await app.open({device: {scenario: 'slow'}, settings: {hasConsented: false}});
  await app.press('common.takePhoto');
  await app.waitForText('consent.title');
  await app.capture('analyzing-consent');
  await app.press('consent.accept');
  await app.capture('analyzing');
});

test('Result after a failed write', async ({app, page}) => {
  await app.open();
  await setDeviceState(page, {isStorageFull: true});
  await app.press('common.takePhoto');
  await app.waitForText('common.writeFailed');
  await app.capture('result-write-failed');
});

const DEVICE_STATE_BY_FAILURE = {
  offline: {isOnline: false},
  network: {scenario: 'network_error'},
  unavailable: {scenario: 'server_error'},
  rateLimited: {scenario: 'rate_limited'},
  generic: {scenario: 'refusal'},
  timeout: {scenario: 'slow'},
};

for (const [failure, deviceState] of Object.entries(DEVICE_STATE_BY_FAILURE)) {
  test(`Analyzing failure: ${failure}`, async ({app}) => {
    await app.open({device: {sampleId: 'quiz', ...deviceState}});
    await app.press('common.takePhoto');
    await app.waitForText(`analysisError.${failure}.title`);
    await app.capture(`error-${failure}`);
  });
}
