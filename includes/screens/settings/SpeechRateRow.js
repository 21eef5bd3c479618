import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import {MAX_TTS_RATE, MIN_TTS_RATE, stepTtsRate} from '../../domain/settings';
import {useFormatters} from '../../hooks/useFormatters';
import {useSettingsStore} from '../../hooks/useStores';
import {SPACING} from '../../styles/theme';
import {rowStyles} from './rowStyles';

/** `onChange` runs after the new rate is in the settings store. */
export default function SpeechRateRow({onChange}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const ttsRate = useSettingsStore(state => state.ttsRate);
  const saveSetting = useSettingsStore(state => state.saveSetting);

  function formatRate(rate) {
    return t('speechRate.value', {
      rate: formatNumber(rate, {minimumFractionDigits: 1}),
    });
  }

  function changeRate(stepCount) {
    const rate = stepTtsRate(ttsRate, stepCount);
    saveSetting('ttsRate', rate);
    AccessibilityInfo.announceForAccessibility(formatRate(rate));
    onChange?.();
  }

  return (
    <View style={[rowStyles.row, styles.row]}>
      <Icon name="speedometer-outline" />
      <View style={rowStyles.content}>
        <AppText style={[rowStyles.text, styles.label]}>
          {t('speechRate.label')}
        </AppText>
        <View style={styles.stepper}>
          <IconButton
            icon="remove-circle-outline"
            size={30}
            label={t('speechRate.decrease')}
            disabled={ttsRate <= MIN_TTS_RATE}
            onPress={() => changeRate(-1)}
          />
          <AppText variant="bodyStrong" style={styles.value}>
            {formatRate(ttsRate)}
          </AppText>
          <IconButton
            icon="add-circle-outline"
            size={30}
            label={t('speechRate.increase')}
            disabled={ttsRate >= MAX_TTS_RATE}
            onPress={() => changeRate(1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingEnd: SPACING.sm},
  label: {paddingVertical: SPACING.sm},
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 48, textAlign: 'center'},
});
