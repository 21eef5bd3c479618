import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCameraSession} from '../../hooks/useCameraSession';
import {useCapture} from '../../hooks/useCapture';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import CameraErrorCard from './CameraErrorCard';
import CaptureAction from './CaptureAction';
import CapturePanel from './CapturePanel';
import HomeToolbar from './HomeToolbar';
import ShutterButton from './ShutterButton';
import Viewfinder from './Viewfinder';

const CAMERA_ERROR_STATUSES = ['denied', 'missing', 'failed'];

export default function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {CameraView} = useServices();
  const [category, setCategory] = useState('auto');
  const cameraRef = useRef(null);
  const camera = useCameraSession();
  const {takePhoto, pickImage} = useCapture({
    cameraRef,
    isScreenFocused: navigation.isFocused,
    onSource: source => navigation.push('Analyzing', {source, category}),
  });

  return (
    <View style={[styles.screen, {backgroundColor: colors.cameraBackground}]}>
      {camera.status === 'available' && (
        <CameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          {...camera.viewProps}
        />
      )}
      <HomeToolbar />
      <View style={styles.content}>
        {camera.status === 'available' && <Viewfinder />}
        {CAMERA_ERROR_STATUSES.includes(camera.status) && (
          <CameraErrorCard
            status={camera.status}
            onRetry={camera.restartCamera}
          />
        )}
      </View>
      <CapturePanel category={category} onCategoryChange={setCategory}>
        <CaptureAction
          icon="images-outline"
          label={t('home.gallery')}
          onPress={pickImage}
        />
        <ShutterButton disabled={!camera.canCapture} onPress={takePhoto} />
        <CaptureAction
          icon="flashlight-outline"
          label={t('home.torch')}
          role="switch"
          isOn={camera.isTorchOn}
          disabled={!camera.canUseTorch}
          onPress={camera.toggleTorch}
        />
      </CapturePanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  content: {flex: 1, pointerEvents: 'box-none'},
});
