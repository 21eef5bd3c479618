import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from './useServices';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getCameraStatus({hasPermission, isRequesting, hasDevice, hasFailed}) {
  if (!hasPermission) {
    return isRequesting ? 'requesting' : 'denied';
  }
  if (!hasDevice) {
    return 'missing';
  }
  return hasFailed ? 'failed' : 'available';
}

/** Permission, activity and torch of Home's camera. `viewProps` go to `CameraView`. */
export function useCameraSession() {
  const {camera} = useServices();
  const {
    hasPermission,
    canRequestPermission,
    requestPermission,
    hasDevice,
    hasTorch,
  } = camera.useCameraAccess();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const [isRequesting, setIsRequesting] = useState(canRequestPermission);
  const [isRunning, setIsRunning] = useState(false);
  const [hasError, setHasError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isActive = isFocused && !isInBackground;

  const requestInitialPermission = useEffectEvent(() => {
    if (canRequestPermission) {
      requestPermission().finally(() => setIsRequesting(false));
    }
  });
  useEffect(() => requestInitialPermission(), []);

  useEffect(() => {
    setIsTorchOn(false);
    setHasError(false);
  }, [isActive]);

  const status = getCameraStatus({
    hasPermission,
    isRequesting,
    hasDevice,
    // A session that keeps running had a recoverable error, such as a torch failure.
    hasFailed: hasError && !isRunning,
  });
  const canCapture = status === 'available' && isRunning;

  return {
    status,
    canCapture,
    canUseTorch: canCapture && hasTorch,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setHasError(false),
    viewProps: {
      isActive,
      isTorchOn,
      onStarted: () => setIsRunning(true),
      onStopped: () => setIsRunning(false),
      onError: () => setHasError(true),
    },
  };
}
