/** Android's QR code reader. Metro resolves useQrCodeOutput.ios.ts for iOS. */
import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A constant, because a new array would make the library recreate its output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrCodeOutput(onScan: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes.forEach(({ rawValue }) => rawValue && onScan(rawValue)),
    // The error concerns one frame, and the next frame is scanned regardless.
    onError: () => undefined,
  });
}
