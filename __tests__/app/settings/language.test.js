import {act, screen} from '@testing-library/react-native';
import {createI18n} from '../../../includes/locales';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredAnalyses,
  renderApp,
  setAppState,
} from '../../support/renderApp';
import {openSettings} from './openSettings';

const translateArabic = createI18n('ar').t;
const ARABIC_RESTART = translateArabic('layoutRestart.confirm');
const ARABIC_POSTPONE = translateArabic('layoutRestart.postpone');
const PROMPT_DELAY_MS = 500;
const JPEG_HEADER_BASE64 = '/9j/4AAQSkZJRgAB';

async function chooseLanguage(nativeName) {
  await pressButton('Language: System (English)');
  await pressControl('radio', new RegExp(nativeName));
}

async function queryRestartPrompt(postponeLabel = ARABIC_POSTPONE) {
  await advanceTime(PROMPT_DELAY_MS);
  return screen.queryByRole('button', {name: postponeLabel});
}

describe('Language', () => {
  it('lists the system language and 16 languages', async () => {
    await openSettings();

    await pressButton('Language: System (English)');

    expect(screen.getAllByRole('radio')).toHaveLength(17);
  });

  it('changes to German without a restart', async () => {
    const {t} = createI18n('de');
    await openSettings();

    await chooseLanguage('Deutsch');

    expect(screen.getByRole('radio', {name: /Deutsch/})).toBeChecked();
    expect(await queryRestartPrompt(t('layoutRestart.postpone'))).toBeNull();
  });

  it('keeps a left-to-right layout on a Hebrew system', async () => {
    const {device} = await openSettings({device: {systemLocale: 'he-IL'}});

    expect(await queryRestartPrompt('Later')).toBeNull();
    expect(device.getState().isLayoutDirectionLocked).toBe(true);
  });
});

describe('layout restart', () => {
  it('restarts right to left once the user confirms', async () => {
    const {device} = await openSettings();
    await chooseLanguage('العربية');
    expect(device.getState().restartDirection).toBeNull();

    await pressButton(ARABIC_RESTART);

    expect(device.getState().restartDirection).toBe('rtl');
  });

  it.each([
    ['changed the direction', 'rtl'],
    ['did not change the direction', 'ltr'],
  ])(
    'does not prompt again after a restart that %s',
    async (_description, layoutDirection) => {
      await openSettings({
        device: {layoutDirection, restartDirection: 'rtl'},
        settings: {appLanguage: 'ar'},
      });

      expect(await queryRestartPrompt()).toBeNull();
    },
  );

  it('keeps a postponed restart available in Settings', async () => {
    const {device} = await openSettings();
    await chooseLanguage('العربية');
    await pressButton(ARABIC_POSTPONE);
    await pressButton(translateArabic('common.back'));

    await pressButton(ARABIC_RESTART);

    expect(device.getState().restartDirection).toBe('rtl');
  });

  it('does not restart unannounced on the first launch with an Arabic system', async () => {
    const {device} = await renderApp({device: {systemLocale: 'ar-EG'}});

    await advanceTime(5000);

    expect(device.getState().restartDirection).toBeNull();
  });

  it('corrects a layout that a Hebrew system mirrored', async () => {
    const {device} = await openSettings({
      device: {systemLocale: 'he-IL', layoutDirection: 'rtl'},
    });

    await pressButton('Restart now');

    expect(device.getState().restartDirection).toBe('ltr');
  });

  it('prompts after the system language changed to Arabic', async () => {
    const {device} = await openSettings();

    device.setState({systemLocale: 'ar-EG'});
    await setAppState('active');

    expect(await queryRestartPrompt()).toBeOnTheScreen();
  });

  it('does not prompt when the settings could not be read', async () => {
    await openSettings({
      device: {layoutDirection: 'rtl'},
      configureServices: ({storage}) => {
        jest
          .spyOn(storage, 'getItem')
          .mockRejectedValue(new Error('I/O error'));
      },
    });

    expect(await queryRestartPrompt('Later')).toBeNull();
  });

  it('does not restart while the language cannot be stored', async () => {
    const {device} = await openSettings();
    device.setState({isStorageFull: true});
    await chooseLanguage('العربية');

    await pressButton(ARABIC_RESTART);

    expect(device.getState().restartDirection).toBeNull();
  });

  it('hides the prompt when a shared file opens Analyzing', async () => {
    const {services} = await openSettings();
    await chooseLanguage('العربية');
    expect(await queryRestartPrompt()).toBeOnTheScreen();

    await act(async () => services.shareReceiver.shareFile(JPEG_HEADER_BASE64));

    expect(await queryRestartPrompt()).toBeNull();
  });

  it('stores an unsaved record before it restarts', async () => {
    const {device, services} = await renderApp();
    device.setState({isStorageFull: true});
    await pressButton('Take a photo');
    await advanceTime(5000);
    await pressButton('Back');
    device.setState({isStorageFull: false});
    await pressButton('Settings');
    await chooseLanguage('العربية');
    expect(await readStoredAnalyses(services)).toHaveLength(0);

    await pressButton(ARABIC_RESTART);

    expect(await readStoredAnalyses(services)).toHaveLength(1);
  });
});
