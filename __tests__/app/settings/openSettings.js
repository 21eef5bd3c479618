import {createI18n} from '../../../includes/locales';
import {pressButton, renderApp} from '../../support/renderApp';

export async function openSettings(options) {
  const app = await renderApp(options);
  const {t} = createI18n(options?.settings?.appLanguage ?? 'en');
  await pressButton(t('home.settings'));
  return app;
}
