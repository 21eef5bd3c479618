import {removeBidiControls} from '../../includes/domain/bidi';
import {getTextDirection} from '../../includes/domain/languages';

const PHONE_INSETS = {top: 47, bottom: 24};
const OPTIONAL_BIDI_CONTROLS = '[\\u200e\\u200f\\u2066-\\u2069]*';

/**
 * Opens the preview on a fresh install that holds `analyses` and `settings`.
 * `device` is the initial state of dev/fakes/device.js. Consent is given unless
 * `settings` says otherwise. `page.reload()` restarts the app.
 */
export async function openApp(page, {device, analyses, settings} = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: PHONE_INSETS,
  });
  await page.addInitScript(
    ({deviceState, storageSeed, layoutDirection}) => {
      const isFirstLaunch = localStorage.getItem('layoutDirection') === null;
      if (isFirstLaunch) {
        localStorage.setItem('layoutDirection', layoutDirection);
      }
      window.previewOptions = {
        deviceState,
        storageSeed: isFirstLaunch ? storageSeed : {},
      };
    },
    {
      deviceState: device,
      storageSeed: {analyses, settings: {hasConsented: true, ...settings}},
      layoutDirection: getTextDirection(settings?.appLanguage),
    },
  );
  await page.goto('/app.html');
  await page.getByRole('heading', {name: 'Klarvo'}).waitFor();
}

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Like `getByText`, but ignores the bidi control characters that AppText inserts. */
export function getByVisibleText(page, text) {
  const pattern = [...removeBidiControls(text)]
    .map(character => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'))
    .join(OPTIONAL_BIDI_CONTROLS);
  return page.getByText(new RegExp(pattern, 'i'));
}

export async function pickGalleryFile(page, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Gallery');
  await (await fileChooserPromise).setFiles(file);
}

export function getDeviceState(page) {
  return page.evaluate(() => window.preview.device.getState());
}

export function setDeviceState(page, state) {
  return page.evaluate(
    newState => window.preview.device.setState(newState),
    state,
  );
}

export function listTemporaryFiles(page) {
  return page.evaluate(() =>
    window.preview.services.fileSystem.listTemporaryFiles(),
  );
}

export function readStoredAnalyses(page) {
  return page.evaluate(async () => {
    const {storage} = window.preview.services;
    const keys = await storage.getAllKeys();
    const entries = await storage.multiGet(
      keys.filter(key => key.startsWith('analysis/')),
    );
    return entries.map(([, value]) => JSON.parse(value));
  });
}
