import {useEffect, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {resolveLanguage} from '../domain/languages';
import {useServices} from '../hooks/useServices';
import {useSettingsStore} from '../hooks/useStores';
import {createI18n} from '../locales';

/** Loads the settings, then renders `children` in the chosen language. */
export default function LanguageProvider({children}) {
  const {localization} = useServices();
  const appLanguage = useSettingsStore(state => state.appLanguage);
  const loadStatus = useSettingsStore(state => state.loadStatus);
  const loadSettings = useSettingsStore(state => state.loadSettings);
  const language = resolveLanguage(
    appLanguage,
    localization.getSystemLocales(),
  );
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    loadSettings();
  }, [loadSettings]);

  if (loadStatus === 'loading') {
    return null;
  }
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
