import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import {useSpeech} from '../../../hooks/useSpeech';
import {SPACING} from '../../../styles/theme';
import ActionButton from './ActionButton';
import TooltipOverlay from './TooltipOverlay';
import {useReadAloudLayout} from './useReadAloudLayout';

/** Speaks `getText()` in a voice of `language`, and turns into Stop meanwhile. */
export default function ReadAloudButton({language, getText}) {
  const {t} = useTranslation();
  const {isCompact, minWidth} = useReadAloudLayout();
  const {isAvailable, isLoading, isSpeaking, speakText, stopSpeech} =
    useSpeech(language);
  const tooltip =
    isAvailable || isLoading ? undefined : t('speech.unavailable');
  const buttonProps = {
    icon: isSpeaking ? 'stop' : 'volume-high',
    label: isSpeaking ? t('resultActions.stop') : t('resultActions.readAloud'),
    accessibilityHint: tooltip,
    disabled: !isAvailable,
    onPress: isSpeaking ? stopSpeech : () => speakText(getText()),
  };

  return (
    <View style={[styles.container, {minWidth}]}>
      {isCompact ? (
        <ActionButton isPrimary {...buttonProps} />
      ) : (
        <Button style={styles.button} {...buttonProps} />
      )}
      {tooltip && <TooltipOverlay message={tooltip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 2, marginStart: SPACING.sm, marginEnd: SPACING.xs},
  button: {paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs},
});
