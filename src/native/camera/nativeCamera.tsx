import {useEffect, useState} from 'react';
import {Linking, Platform, StyleSheet, Vibration} from 'react-native';
import {Camera, useCameraDevice, useCameraPermission} from 'react-native-vision-camera';
import type {CameraService, QrCameraProps} from '../../services/camera';
import {useQrOutput} from './useQrOutput';

/** `useCameraDevice` returns undefined both while it loads and when there is no such camera. */
const DEVICE_LOOKUP_TIMEOUT_MS = 3000;
const IOS_VIBRATION_MS = 400;

function NativeQrCamera({position, isTorchOn, onDecode, onFailureChange}: QrCameraProps) {
  const {hasPermission, canRequestPermission, requestPermission} = useCameraPermission();
  const [wasRequested, setWasRequested] = useState(false);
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
      isActive
      device={device}
      outputs={[qrOutput]}
      torchMode={device.hasTorch ? torchMode : undefined}
      resizeMode="cover"
      onStarted={() => onFailureChange(null)}
      onError={() => onFailureChange('unavailable')}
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
