import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type {ViewfinderProps} from '@/services/qrScanner';

/** A new array at each render would rebuild the output. */
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({onCode, onError}: ViewfinderProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      const text = codes.at(0)?.rawValue;
      if (text) onCode(text);
    },
    onError,
  });
}
