import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RowGroup from '../../components/RowGroup';
import {useLanguage} from '../../hooks/useLanguage';
import {useSpeech} from '../../hooks/useSpeech';
import {useSettingsStore} from '../../hooks/useStores';
import {SPACING} from '../../styles/theme';
import SettingsPage from './SettingsPage';
import SpeechRateRow from './SpeechRateRow';
import VoiceList from './VoiceList';

export default function VoiceScreen({navigation}) {
  const {t} = useTranslation();
  const {voices, isAvailable, isLoading, isSpeaking, speakText, stopSpeech} =
    useSpeech(useLanguage());
  const ttsVoice = useSettingsStore(state => state.ttsVoice);
  const saveSetting = useSettingsStore(state => state.saveSetting);
  const title = t('voiceSettings.title');

  function playSample() {
    speakText(t('voiceSettings.sampleText'));
  }

  function chooseVoice(voiceId) {
    saveSetting('ttsVoice', voiceId);
    playSample();
  }

  if (isLoading) {
    return (
      <SettingsPage title={title}>
        <ActivityIndicator aria-label={title} style={styles.centered} />
      </SettingsPage>
    );
  }

  if (!isAvailable) {
    return (
      <SettingsPage title={title}>
        <View style={styles.centered}>
          <EmptyState
            icon="volume-mute-outline"
            title={t('voiceSettings.emptyTitle')}
            message={t('voiceSettings.emptyMessage')}>
            <Button
              label={t('voiceSettings.backToSettings')}
              onPress={() => navigation.goBack()}
              style={styles.backButton}
            />
          </EmptyState>
        </View>
      </SettingsPage>
    );
  }

  return (
    <SettingsPage
      title={title}
      footer={
        <Button
          icon={isSpeaking ? 'stop' : 'volume-high'}
          label={
            isSpeaking
              ? t('voiceSettings.stopSample')
              : t('voiceSettings.playSample')
          }
          onPress={isSpeaking ? stopSpeech : playSample}
        />
      }>
      <AppText variant="detail" color="muted">
        {t('voiceSettings.hint')}
      </AppText>
      <RowGroup>
        <SpeechRateRow onChange={playSample} />
      </RowGroup>
      <VoiceList
        voices={voices}
        selectedVoiceId={ttsVoice}
        onSelect={chooseVoice}
      />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
  backButton: {maxWidth: '100%', marginTop: SPACING.md},
});
