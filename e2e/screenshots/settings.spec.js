import {
  getTextDirection,
  NATIVE_LANGUAGE_NAMES,
} from '../../includes/domain/languages';
import {createI18n} from '../../includes/locales';
import {openApp, pressButton} from '../support/app';
import {test} from './fixtures';

async function openSettings(app, options) {
  await app.open(options);
  await app.press('home.settings');
}

function pressRow(app, labelKey, value) {
  return app.press('settings.rowLabel', {label: app.t(labelKey), value});
}

test('Settings and the deletion sheet', async ({app}) => {
  await openSettings(app);
  await app.captureFullHeight('settings');
  await app.press('deleteAllData.label');
  await app.capture('settings-delete-all');
});

test('Language and the restart prompt', async ({app, page}) => {
  const otherLanguage = getTextDirection(app.language) === 'rtl' ? 'en' : 'ar';
  const {t} = createI18n(otherLanguage);
  await openSettings(app);
  await pressRow(
    app,
    'languageSettings.title',
    NATIVE_LANGUAGE_NAMES[app.language],
  );
  await app.captureFullHeight('settings-language');
  await page
    .getByRole('radio', {name: NATIVE_LANGUAGE_NAMES[otherLanguage]})
    .last()
    .click();
  await page.getByText(t('layoutRestart.postpone')).waitFor();
  await app.capture('settings-restart');
  await pressButton(page, t('layoutRestart.postpone'));
  await pressButton(page, t('common.back'));
  await app.capture('settings-restart-postponed');
});

test('The restart prompt on Home', async ({app, page}) => {
  await openApp(page, {device: {systemLocale: 'ar-EG'}});
  await page.getByRole('dialog').waitFor();
  await app.capture('home-restart');
});

test('Voice', async ({app}) => {
  await openSettings(app);
  await pressRow(app, 'voiceSettings.title', app.t('voiceSettings.default'));
  await app.capture('settings-voice');
});

test('Voice without an installed voice', async ({app}) => {
  await openSettings(app, {device: {hasVoices: false}});
  await pressRow(app, 'voiceSettings.title', app.t('voiceSettings.none'));
  await app.capture('settings-voice-empty');
});

for (const pageName of ['privacy', 'disclaimer']) {
  test(`Information page: ${pageName}`, async ({app}) => {
    await openSettings(app);
    await app.press(`${pageName}Page.title`);
    await app.captureFullHeight(`settings-${pageName}`);
  });
}
