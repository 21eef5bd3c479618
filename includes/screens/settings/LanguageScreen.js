import {LANGUAGES} from '@klarvo/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import OptionRow from '../../components/OptionRow';
import RestartSheet from '../../components/RestartSheet';
import RowGroup from '../../components/RowGroup';
import {
  NATIVE_LANGUAGE_NAMES,
  resolveLanguage,
  SYSTEM_LANGUAGE,
} from '../../domain/languages';
import {useLanguage} from '../../hooks/useLanguage';
import {useServices} from '../../hooks/useServices';
import {useSettingsStore, useStores} from '../../hooks/useStores';
import {SPACING} from '../../styles/theme';
import SettingsPage from './SettingsPage';

export default function LanguageScreen() {
  const {t} = useTranslation();
  const {localization} = useServices();
  const {settingsStore} = useStores();
  const appLanguage = useSettingsStore(state => state.appLanguage);
  const interfaceLanguage = useLanguage();
  const systemLanguage = resolveLanguage(
    SYSTEM_LANGUAGE,
    localization.getSystemLocales(),
  );

  function selectLanguage(language) {
    const {saveSetting, setRestartPostponed} = settingsStore.getState();
    saveSetting('appLanguage', language);
    setRestartPostponed(false);
  }

  return (
    <>
      <SettingsPage title={t('languageSettings.title')}>
        <AppText variant="detail" color="muted">
          {t('languageSettings.hint')}
        </AppText>
        <View
          role="radiogroup"
          aria-label={t('languageSettings.title')}
          style={styles.options}>
          <RowGroup>
            <OptionRow
              label={t('languageSettings.system')}
              description={NATIVE_LANGUAGE_NAMES[systemLanguage]}
              descriptionLanguage={systemLanguage}
              isSelected={appLanguage === SYSTEM_LANGUAGE}
              onPress={() => selectLanguage(SYSTEM_LANGUAGE)}
            />
          </RowGroup>
          <RowGroup>
            {LANGUAGES.map(language => (
              <OptionRow
                key={language}
                label={NATIVE_LANGUAGE_NAMES[language]}
                language={language}
                description={
                  language !== interfaceLanguage &&
                  t(`languageName.${language}`)
                }
                isSelected={appLanguage === language}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </RowGroup>
        </View>
      </SettingsPage>
      <RestartSheet />
    </>
  );
}

const styles = StyleSheet.create({
  options: {gap: SPACING.lg},
});
