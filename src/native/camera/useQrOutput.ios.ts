import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput(onDecode: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => objects.filter(isScannedCode).forEach(({value}) => value && onDecode(value)),
  });
}
