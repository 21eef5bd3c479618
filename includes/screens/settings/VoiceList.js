import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import OptionRow from '../../components/OptionRow';
import RowGroup from '../../components/RowGroup';
import {getRegionCode} from '../../domain/languages';
import {getVoiceLabel} from './voiceLabel';

/** `onSelect` receives a voice id, or null for the default. */
export default function VoiceList({voices, selectedVoiceId, onSelect}) {
  const {t} = useTranslation();
  const regionCodes = voices.map(({locale}) => getRegionCode(locale));
  const hasSeveralRegions = new Set(regionCodes).size > 1;

  return (
    <View role="radiogroup" aria-label={t('voiceSettings.title')}>
      <RowGroup>
        <OptionRow
          label={t('voiceSettings.default')}
          description={t('voiceSettings.defaultDescription')}
          isSelected={voices.every(({id}) => id !== selectedVoiceId)}
          onPress={() => onSelect(null)}
        />
        {voices.map((voice, index) => (
          <OptionRow
            key={voice.id}
            label={getVoiceLabel(voices, index, t)}
            description={hasSeveralRegions && regionCodes[index]}
            isSelected={voice.id === selectedVoiceId}
            onPress={() => onSelect(voice.id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
