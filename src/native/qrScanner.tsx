import {useEffect, useState, useSyncExternalStore, type ReactNode} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import type {
  CameraAccess,
  QrScanner,
  ViewfinderProps,
} from '@/services/qrScanner';
import {useQrOutput} from './useQrOutput';

function useAccess(): CameraAccess {
  const {hasPermission, requestPermission} = useCameraPermission();
  // After a first refusal Android's status is still "not-determined", so the answer is tracked here.
  const [answered, setAnswered] = useState(false);
  useEffect(() => {
    requestPermission().finally(() => setAnswered(true));
  }, [requestPermission]);

  if (hasPermission) return 'granted';
  return answered ? 'refused' : 'asking';
}

function whenAppStateChanges(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

function Viewfinder(props: ViewfinderProps): ReactNode {
  const device = useCameraDevice('back');
  const output = useQrOutput(props);
  const isInFront = useSyncExternalStore(
    whenAppStateChanges,
    () => AppState.currentState === 'active',
  );
  if (!device) return null;
  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isInFront}
      onError={props.onError}
      // Android's default surface cannot be clipped to round corners.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const qrScanner: QrScanner = {useAccess, Viewfinder};
