import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../hooks/useLanguage';
import {useSettingsStore} from '../../hooks/useStores';
import {useVoices} from '../../hooks/useVoices';
import NavigationRow from './NavigationRow';
import {getVoiceLabel} from './voiceLabel';

function describeVoiceSetting(voices, ttsVoice, translate) {
  if (voices.length === 0) {
    return translate('voiceSettings.none');
  }
  const index = voices.findIndex(({id}) => id === ttsVoice);
  return index === -1
    ? translate('voiceSettings.default')
    : getVoiceLabel(voices, index, translate);
}

export default function VoiceRow() {
  const {t} = useTranslation();
  const {voices, isLoading} = useVoices(useLanguage());
  const ttsVoice = useSettingsStore(state => state.ttsVoice);

  return (
    <NavigationRow
      icon="volume-high-outline"
      label={t('voiceSettings.title')}
      value={isLoading ? null : describeVoiceSetting(voices, ttsVoice, t)}
      routeName="Voice"
    />
  );
}
