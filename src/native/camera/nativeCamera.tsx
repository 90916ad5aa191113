import {useEffect, useState} from 'react';
import {Linking, Platform, StyleSheet, Vibration} from 'react-native';
import {Camera, useCameraDevice, useCameraPermission} from 'react-native-vision-camera';
import type {CameraService, QrCameraProps} from '../../services/camera';
import {useIsForeground} from '../../store/hooks';
import {useQrOutput} from './useQrOutput';

/** `useCameraDevice` returns undefined both while it loads and when there is no such camera. */
const DEVICE_LOOKUP_TIMEOUT_MS = 3000;
const IOS_VIBRATION_MS = 400;
/** CameraX rejects a torch request with this when a later request or a stop supersedes it. */
const SUPERSEDED_REQUEST_ERROR = 'OperationCanceledException';

function NativeQrCamera({position, isTorchOn, onDecode, onFailureChange}: QrCameraProps) {
  const {hasPermission, canRequestPermission, requestPermission} = useCameraPermission();
  const [wasRequested, setWasRequested] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  // Describes the configured device, which lags behind `device` when `position` changes.
  const [hasTorch, setHasTorch] = useState(false);
  // Android keeps the camera and the torch on in the background.
  const isForeground = useIsForeground();
  const device = useCameraDevice(position);
  const qrOutput = useQrOutput(onDecode);
  const shouldRequest = canRequestPermission && !wasRequested;

  useEffect(() => {
    if (shouldRequest) {
      requestPermission()
        .catch(console.warn)
        .finally(() => setWasRequested(true));
    } else {
      onFailureChange(hasPermission ? null : 'denied');
    }
  }, [shouldRequest, hasPermission, requestPermission, onFailureChange]);

  useEffect(() => {
    if (!hasPermission || device) {
      return undefined;
    }
    const timer = setTimeout(() => onFailureChange('unavailable'), DEVICE_LOOKUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasPermission, device, onFailureChange]);

  const torchMode = isTorchOn ? 'on' : 'off';
  return hasPermission && device ? (
    <Camera
      isActive={isForeground}
      device={device}
      outputs={[qrOutput]}
      // A stopped camera rejects a torch mode, and the library does not set it again after a start.
      torchMode={isRunning && hasTorch ? torchMode : undefined}
      resizeMode="cover"
      onConfigured={() => setHasTorch(device.hasTorch)}
      onStarted={() => {
        setIsRunning(true);
        onFailureChange(null);
      }}
      onStopped={() => setIsRunning(false)}
      onError={({message}) => {
        if (!message.includes(SUPERSEDED_REQUEST_ERROR)) {
          onFailureChange('unavailable');
        }
      }}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

export const nativeCamera: CameraService = {
  QrCamera: NativeQrCamera,
  openSettings: () => Linking.openSettings(),
  playVibration(pattern) {
    // An iOS vibration has a fixed length, and its pattern lists only the intervals between starts.
    const intervals = pattern
      .filter((_, index) => index % 2 === 1)
      .map(pauseMs => pauseMs + IOS_VIBRATION_MS);
    Vibration.vibrate([0, ...(Platform.OS === 'ios' ? intervals : pattern)]);
  },
};
