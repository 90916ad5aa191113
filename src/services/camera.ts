import type {ComponentType} from 'react';

export type CameraFailure = 'denied' | 'unavailable';

export interface QrCameraProps {
  position: 'back' | 'front';
  isTorchOn: boolean;
  /** Called for every frame in which a QR code is decoded. */
  onDecode(text: string): void;
  /** Reports why the camera cannot run, or null once it can. */
  onFailureChange(failure: CameraFailure | null): void;
}

export interface CameraService {
  /** Asks for permission, fills its parent, and runs while mounted. */
  QrCamera: ComponentType<QrCameraProps>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** `pattern` alternates vibration and pause, in milliseconds. */
  playVibration(pattern: readonly number[]): void;
}
