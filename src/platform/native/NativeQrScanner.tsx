import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';

import type { QrScannerProps } from '../services';
import { useQrOutput } from './useQrOutput';

export function NativeQrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const output = useQrOutput(onScan);
  const handleDenial = useEffectEvent(() => onUnavailable('denied'));

  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(isGranted => isGranted || handleDenial());
    }
  }, [hasPermission, requestPermission]);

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
