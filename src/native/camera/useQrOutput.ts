import type {CameraOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput, type TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput(onDecode: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => barcodes.forEach(({rawValue}) => rawValue && onDecode(rawValue)),
    onError: console.warn,
  });
}
