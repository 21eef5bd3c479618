import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Button from '../../../components/Button';
import {useSpeech} from '../../../hooks/useSpeech';
import {SPACING} from '../../../styles/theme';
import TooltipOverlay from './TooltipOverlay';

const ICON_AND_PADDING_WIDTH = 44;
const MIN_LABEL_WIDTH = 94;
const CHARACTER_WIDTH = 10.5;

/** One width for all `labels`, so that the bar does not move and no word breaks. */
function estimateButtonWidth(labels, fontScale) {
  const wordWidths = labels
    .flatMap(label => label.split(' '))
    .map(word => word.length * CHARACTER_WIDTH);
  return (
    ICON_AND_PADDING_WIDTH +
    Math.max(MIN_LABEL_WIDTH, ...wordWidths) * fontScale
  );
}

/** Speaks `getText()` in a voice of `language`, and turns into Stop meanwhile. */
export default function ReadAloudButton({language, getText}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {isAvailable, isLoading, isSpeaking, speakText, stopSpeech} =
    useSpeech(language);
  const playLabel = t('resultActions.readAloud');
  const stopLabel = t('resultActions.stop');
  const flexBasis = estimateButtonWidth([playLabel, stopLabel], fontScale);
  const tooltip =
    isAvailable || isLoading ? undefined : t('speech.unavailable');

  return (
    <View style={[styles.container, {flexBasis}]}>
      <Button
        icon={isSpeaking ? 'stop' : 'volume-high'}
        label={isSpeaking ? stopLabel : playLabel}
        accessibilityHint={tooltip}
        disabled={!isAvailable}
        onPress={isSpeaking ? stopSpeech : () => speakText(getText())}
        style={styles.button}
      />
      {tooltip && <TooltipOverlay message={tooltip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, flexShrink: 1, marginHorizontal: SPACING.sm},
  button: {paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs},
});
