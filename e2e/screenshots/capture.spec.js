import {REQUEST_TIMEOUT_MS} from '@klarvo/contract';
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

test('Home with an error message', async ({app, page}) => {
  await app.open();
  await page.evaluate(() => {
    window.preview.services.gallery.pickImage = () =>
      Promise.reject(new Error('image picker error'));
  });
  await app.press('home.gallery');
  await page.getByRole('alert').waitFor();
  await app.capture('home-error-message');
});

test('Home without a camera', async ({app, page}) => {
  await app.open();
  await page.evaluate(() => {
    const {camera} = window.preview.services;
    const {useCameraAccess} = camera;
    camera.useCameraAccess = function useMissingCamera() {
      return {...useCameraAccess(), hasDevice: false};
    };
  });
  // Selecting a category renders Home again.
  await page.getByRole('radio').nth(1).click();
  await app.waitForText('home.camera.missing.title');
  await app.capture('home-camera-missing');
});

test('Home with a camera that does not start', async ({app, page}) => {
  await app.open({device: {hasCameraPermission: false}});
  await page.evaluate(() => {
    window.preview.services.CameraView = ({onError}) => {
      setTimeout(onError, 0, new Error('camera is in use'));
      return null;
    };
  });
  await setDeviceState(page, {hasCameraPermission: true});
  await app.waitForText('home.camera.failed.title');
  await app.capture('home-camera-failed');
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
};

test('Analyzing failures', async ({app, page}) => {
  await app.open({device: {sampleId: 'quiz', scenario: 'refusal'}});
  await app.press('common.takePhoto');
  await app.waitForText('analysisError.generic.title');
  for (const [failure, state] of Object.entries(DEVICE_STATE_BY_FAILURE)) {
    await setDeviceState(page, {isOnline: true, ...state});
    await app.press('common.retry');
    await app.waitForText(`analysisError.${failure}.title`);
    await app.capture(`error-${failure}`);
  }
});

test('Analyzing failure: timeout', async ({app, page}) => {
  await page.clock.install();
  await app.open({device: {sampleId: 'quiz', scenario: 'slow'}});
  await app.press('common.takePhoto');
  await page
    .getByRole('progressbar', {name: app.t('analyzing.step.explaining')})
    .waitFor();
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await app.waitForText('analysisError.timeout.title');
  await app.capture('error-timeout');
});

test('Analyzing failure: unreadableImage', async ({app, page}) => {
  await app.open({device: {sampleId: 'quiz'}});
  await page.evaluate(() => {
    window.preview.services.imageResizer.resizeImage = () =>
      Promise.reject(new Error('image decoding error'));
  });
  await app.press('common.takePhoto');
  await app.waitForText('analysisError.unreadableImage.title');
  await app.capture('error-unreadableImage');
});

test('Analyzing failure: preparationTimeout', async ({app, page}) => {
  await page.clock.install();
  await app.open({device: {sampleId: 'quiz'}});
  await page.evaluate(() => {
    window.preview.services.imageResizer.resizeImage = () =>
      new Promise(() => {});
  });
  await app.press('common.takePhoto');
  await app.waitForText('analyzing.title');
  await page.clock.fastForward('01:05');
  await app.waitForText('analysisError.preparationTimeout.title');
  await app.capture('error-preparationTimeout');
});
