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
  const [isEnumerated, setIsEnumerated] = useState(false);

  useEffect(() => {
    getDefaultCameraDevice('back').finally(() => setIsEnumerated(true));
  }, []);

  return {
    hasPermission,
    canRequestPermission,
    requestPermission,
    hasDevice: Boolean(device) || !isEnumerated,
    hasTorch: Boolean(device?.hasTorch),
  };
}

export const camera = {useCameraAccess};

/** `ref.current.capturePhoto()` resolves the `file://` URI of a temporary JPEG. */
export function CameraView({ref, isTorchOn, ...cameraProps}) {
  const device = useCameraDevice('back');
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      {...cameraProps}
      device={device}
      outputs={[photoOutput]}
      // Setting any mode, `off` included, rejects on a device without a torch.
      torchMode={device.hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
    />
  );
}
