import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {SPACING} from '../../styles/theme';
import CaptureAction from './CaptureAction';
import ShutterButton from './ShutterButton';
import WideCaptureAction from './WideCaptureAction';

/** `camera` comes from `useCameraSession` and `capture` from `useCapture`. */
export default function CaptureControls({camera, capture, onScan}) {
  const {t} = useTranslation();
  // In a narrow window, five columns would break their labels inside words.
  const isSingleRow = !useWindowConstraints().isNarrow;
  const importProps = {
    icon: 'document-attach-outline',
    label: t('home.importPdf'),
    onPress: capture.importPdf,
  };
  const scanProps = {
    icon: 'scan-outline',
    label: t('home.scan'),
    // The system scanner has its own camera session, so it can work when Home's has failed.
    disabled: !['available', 'failed'].includes(camera.status),
    onPress: onScan,
  };

  return (
    <>
      <View style={styles.mainRow}>
        <CaptureAction
          icon="images-outline"
          label={t('home.gallery')}
          onPress={capture.pickImage}
        />
        {isSingleRow && <CaptureAction {...importProps} />}
        <ShutterButton
          disabled={!camera.canCapture}
          onPress={capture.takePhoto}
        />
        {isSingleRow && <CaptureAction {...scanProps} />}
        <CaptureAction
          icon="flashlight-outline"
          label={t('home.torch')}
          role="switch"
          isOn={camera.isTorchOn}
          disabled={!camera.canUseTorch}
          onPress={camera.toggleTorch}
        />
      </View>
      {!isSingleRow && (
        <View style={styles.secondRow}>
          <WideCaptureAction {...importProps} />
          <WideCaptureAction {...scanProps} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mainRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.xs,
  },
  secondRow: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
