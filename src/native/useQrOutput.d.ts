import type {CameraOutput} from 'react-native-vision-camera';

import type {ViewfinderProps} from '@/services/qrScanner';

/** Metro takes useQrOutput.android.ts or useQrOutput.ios.ts. */
export function useQrOutput(props: ViewfinderProps): CameraOutput;
