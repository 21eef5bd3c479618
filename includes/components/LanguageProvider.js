import {useEffect, useMemo, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {resolveLanguage} from '../domain/languages';
import {useOnForeground} from '../hooks/useOnForeground';
import {useServices} from '../hooks/useServices';
import {useSettingsStore, useStores} from '../hooks/useStores';
import {createI18n} from '../locales';

async function initializeLayoutDirection(localization, settingsStore) {
  localization.lockLayoutDirection();
  // A restart that did not change the direction must not prompt for another one.
  const restartDirection = await localization.getRestartDirection();
  if (
    restartDirection &&
    restartDirection !== localization.getLayoutDirection()
  ) {
    settingsStore.getState().setRestartPostponed(true);
  }
}

/** Loads the settings, then renders `children` in the chosen language. */
export default function LanguageProvider({children}) {
  const {localization} = useServices();
  const {settingsStore} = useStores();
  const appLanguage = useSettingsStore(state => state.appLanguage);
  const loadStatus = useSettingsStore(state => state.loadStatus);
  const [systemLocales, setSystemLocales] = useState(() =>
    localization.getSystemLocales(),
  );
  const language = resolveLanguage(appLanguage, systemLocales);
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    settingsStore.getState().loadSettings();
    initializeLayoutDirection(localization, settingsStore);
  }, [localization, settingsStore]);

  useOnForeground(() => setSystemLocales(localization.getSystemLocales()));

  if (loadStatus === 'loading') {
    return null;
  }
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
