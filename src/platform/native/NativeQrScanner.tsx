import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import type { QrScannerProps } from '../services';
import { useQrOutput } from './useQrOutput';

export function NativeQrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const output = useQrOutput(onScan);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(isGranted => isGranted || reportUnavailable('denied'));
    }
  }, [hasPermission, requestPermission]);

  // `device` is also undefined while the list of cameras loads.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      camera => camera ?? reportUnavailable('no_camera'),
      () => reportUnavailable('no_camera'),
    );
  }, []);

  if (!hasPermission || !device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      isActive
      device={device}
      outputs={[output]}
      onError={() => onUnavailable('no_camera')}
    />
  );
}
