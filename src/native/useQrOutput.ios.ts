import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type {ViewfinderProps} from '@/services/qrScanner';

/** A new array at each render would rebuild the output. */
const TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput({onCode}: ViewfinderProps): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onCode(text);
    },
  });
}
