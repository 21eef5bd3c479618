import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

/** A camera pointed at the device's sample. `Preview` renders what it sees. */
export function createFakeCamera(device, {capturePhoto, Preview = View}) {
  function useCameraAccess() {
    const hasPermission = useStore(device, state => state.hasCameraPermission);
    return {
      hasPermission,
      canRequestPermission: false,
      requestPermission: async () => hasPermission,
      hasDevice: true,
      hasTorch: true,
    };
  }

  function CameraView({ref, isActive, isTorchOn, onStarted, onStopped, style}) {
    const reportActivity = useEffectEvent(isActive ? onStarted : onStopped);
    useEffect(() => reportActivity(), [isActive]);
    useEffect(
      () => device.setState({isCameraActive: isActive, isTorchOn}),
      [isActive, isTorchOn],
    );
    useImperativeHandle(ref, () => ({capturePhoto}));

    return <Preview style={style} />;
  }

  return {camera: {useCameraAccess}, CameraView};
}
