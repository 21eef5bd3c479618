import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../package.json';
import AppText from '../../components/AppText';
import LeadDaysPicker from '../../components/LeadDaysPicker';
import RestartSheet from '../../components/RestartSheet';
import RowGroup from '../../components/RowGroup';
import {NATIVE_LANGUAGE_NAMES, SYSTEM_LANGUAGE} from '../../domain/languages';
import {useLanguage} from '../../hooks/useLanguage';
import {useSettingsStore} from '../../hooks/useStores';
import {SPACING} from '../../styles/theme';
import DeleteAllDataRow from './DeleteAllDataRow';
import NavigationRow from './NavigationRow';
import RestartNotice from './RestartNotice';
import SettingsPage from './SettingsPage';
import SettingsSection from './SettingsSection';
import SpeechRateRow from './SpeechRateRow';
import VoiceRow from './VoiceRow';

export default function SettingsScreen() {
  const {t} = useTranslation();
  const appLanguage = useSettingsStore(state => state.appLanguage);
  const defaultLeadDays = useSettingsStore(state => state.defaultLeadDays);
  const saveSetting = useSettingsStore(state => state.saveSetting);
  const languageName = NATIVE_LANGUAGE_NAMES[useLanguage()];

  return (
    <>
      <SettingsPage title={t('settings.title')}>
        <RowGroup>
          <NavigationRow
            icon="language-outline"
            label={t('languageSettings.title')}
            value={
              appLanguage === SYSTEM_LANGUAGE
                ? t('languageSettings.systemValue', {language: languageName})
                : languageName
            }
            routeName="Language"
          />
        </RowGroup>
        <RestartNotice />
        <SettingsSection title={t('settings.readAloud')}>
          <VoiceRow />
          <SpeechRateRow />
        </SettingsSection>
        <SettingsSection title={t('settings.leadDays')}>
          <View style={styles.leadDays}>
            <LeadDaysPicker
              label={t('settings.leadDays')}
              value={defaultLeadDays}
              onChange={leadDays => saveSetting('defaultLeadDays', leadDays)}
            />
          </View>
        </SettingsSection>
        <SettingsSection title={t('settings.about')}>
          <NavigationRow
            icon="shield-checkmark-outline"
            label={t('privacyPage.title')}
            routeName="Privacy"
          />
          <NavigationRow
            icon="information-circle-outline"
            label={t('disclaimerPage.title')}
            routeName="Disclaimer"
          />
        </SettingsSection>
        <RowGroup>
          <DeleteAllDataRow />
        </RowGroup>
        <AppText variant="caption" color="muted" style={styles.version}>
          {t('settings.version', {version})}
        </AppText>
      </SettingsPage>
      <RestartSheet />
    </>
  );
}

const styles = StyleSheet.create({
  leadDays: {padding: SPACING.sm},
  version: {textAlign: 'center'},
});
