import {screen} from '@testing-library/react-native';
import {createI18n} from '../../includes/locales';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredAnalyses,
  renderApp,
} from '../support/renderApp';

const {t} = createI18n('ar');
const ARABIC_SUMMARY = /فاتورتك الأخيرة لم تُدفع بعد/;
const RESTART_PROMPT = {name: /يلزم إعادة تشغيل/};
const PROMPT_DELAY_MS = 500;

/** Starts the Arabic app. The backend answers its first `germanReplyCount` requests in German. */
function renderArabicApp({germanReplyCount}) {
  return renderApp({
    device: {layoutDirection: 'rtl'},
    settings: {appLanguage: 'ar'},
    configureServices: ({analysisClient}) => {
      const {analyze} = analysisClient;
      const analyzeSpy = jest.spyOn(analysisClient, 'analyze');
      for (let index = 0; index < germanReplyCount; index++) {
        analyzeSpy.mockImplementationOnce((request, options) =>
          analyze({...request, language: 'de'}, options),
        );
      }
    },
  });
}

it('acceptance check 6: Arabic interface', async () => {
  const {device, restartApp} = await renderApp();
  await pressButton('Settings');
  await pressButton('Language: System (English)');
  await pressControl('radio', /العربية/);
  await pressButton(t('layoutRestart.confirm'));
  await restartApp();

  await pressButton(t('common.takePhoto'));

  expect(await screen.findByText(ARABIC_SUMMARY)).toHaveStyle({
    direction: 'rtl',
    fontFamily: 'Vazirmatn-Regular',
  });
  expect(device.getState().layoutDirection).toBe('rtl');
});

describe('a German reply to a request for Arabic', () => {
  it('is replaced by the reply to one retry', async () => {
    const {device} = await renderArabicApp({germanReplyCount: 1});

    await pressButton(t('common.takePhoto'));

    expect(await screen.findByText(ARABIC_SUMMARY)).toBeOnTheScreen();
    expect(device.getState().analysisRequests).toHaveLength(2);
  });

  it('ends in the generic error when the retry is German too', async () => {
    const {device, services} = await renderArabicApp({germanReplyCount: 2});

    await pressButton(t('common.takePhoto'));

    expect(
      await screen.findByText(t('analysisError.generic.title')),
    ).toBeOnTheScreen();
    expect(device.getState().analysisRequests).toHaveLength(2);
    expect(await readStoredAnalyses(services)).toEqual([]);
  });
});

describe('the first launch on an Arabic system', () => {
  it('announces the restart on Home', async () => {
    await renderApp({device: {systemLocale: 'ar-EG'}});

    await advanceTime(PROMPT_DELAY_MS);

    expect(screen.getByRole('heading', RESTART_PROMPT)).toBeOnTheScreen();
  });

  it('announces no second restart', async () => {
    const {restartApp} = await renderApp({device: {systemLocale: 'ar-EG'}});
    await pressButton(t('layoutRestart.confirm'));

    await restartApp();
    await advanceTime(PROMPT_DELAY_MS);

    expect(screen.queryByRole('heading', RESTART_PROMPT)).toBeNull();
  });
});

describe('without Intl.PluralRules in the engine, as on Hermes', () => {
  const enginePluralRules = Intl.PluralRules;
  let translate;

  beforeEach(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      translate = require('../../includes/locales').createI18n('ar').t;
    });
  });

  afterEach(() => {
    Intl.PluralRules = enginePluralRules;
  });

  it.each([
    [0, / يوم$/],
    [1, /^يوم واحد$/],
    [2, /^يومان$/],
    [3, / أيام$/],
    [11, / يومًا$/],
    [100, / يوم$/],
  ])('selects the Arabic plural form for %i', (count, expectedPattern) => {
    expect(translate('leadDays.option', {count})).toMatch(expectedPattern);
  });
});
