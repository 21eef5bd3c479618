import {useEffect, useImperativeHandle, useState} from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';

function useCameraAccess() {
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  const device = useCameraDevice('back');
  // `device` is also undefined while the library enumerates the cameras.
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      defaultDevice => setIsMissing(!defaultDevice),
      () => setIsMissing(true),
    );
  }, []);

  return {
    hasPermission,
    canRequestPermission,
    requestPermission,
    hasDevice: Boolean(device) || !isMissing,
    hasTorch: Boolean(device?.hasTorch),
  };
}

export const camera = {useCameraAccess};

/** `ref.current.capturePhoto()` resolves the `file://` URI of a temporary JPEG. */
export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onStarted,
  onStopped,
  ...cameraProps
}) {
  const device = useCameraDevice('back');
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  function handleStarted() {
    setIsRunning(true);
    onStarted?.();
  }

  function handleStopped() {
    setIsRunning(false);
    onStopped?.();
  }

  if (!device) {
    return null;
  }
  // Android rejects any mode, `off` included, unless an open camera has a torch.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      {...cameraProps}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={handleStarted}
      onStopped={handleStopped}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
    />
  );
}
