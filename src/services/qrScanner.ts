import type {ComponentType} from 'react';

export type CameraAccess = 'asking' | 'granted' | 'refused';

export interface ViewfinderProps {
  /** Called again and again for as long as a code is in view. */
  onCode(text: string): void;
  onError(): void;
}

export interface QrScanner {
  /** Asks for the camera once, and then follows what is chosen in Settings. */
  useAccess(): CameraAccess;
  /** The camera's picture, filling its parent. Mount it only once access is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
