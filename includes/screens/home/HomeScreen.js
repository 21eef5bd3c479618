import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import RestartSheet from '../../components/RestartSheet';
import {useCameraSession} from '../../hooks/useCameraSession';
import {useCapture} from '../../hooks/useCapture';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import CameraErrorCard from './CameraErrorCard';
import CaptureControls from './CaptureControls';
import CapturePanel from './CapturePanel';
import HomeToolbar from './HomeToolbar';
import PendingScanList from './PendingScanList';
import Viewfinder from './Viewfinder';

const CAMERA_ERROR_STATUSES = ['denied', 'missing', 'failed'];

export default function HomeScreen({navigation}) {
  const {colors} = useTheme();
  const {CameraView} = useServices();
  const [category, setCategory] = useState('auto');
  const cameraRef = useRef(null);
  const camera = useCameraSession();
  const capture = useCapture({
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
        <PendingScanList
          hasViewfinder={camera.status === 'available'}
          onAnalyze={capture.analyzeScan}
        />
      </View>
      <CapturePanel category={category} onCategoryChange={setCategory}>
        <CaptureControls
          camera={camera}
          capture={capture}
          onScan={() => navigation.navigate('Scanner', {category})}
        />
      </CapturePanel>
      <RestartSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  content: {flex: 1, pointerEvents: 'box-none'},
});
