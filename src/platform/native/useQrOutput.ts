import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Reads QR codes with AVFoundation. Android has its own version of this file. */
export function useQrOutput(onScan: (content: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const content = objects.find(isScannedCode)?.value;
      if (content) {
        onScan(content);
      }
    },
  });
}
