import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** A constant, because a new array would make the library recreate its output. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrCodeOutput(onScan: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      objects
        .filter(isScannedCode)
        .forEach(({ value }) => value && onScan(value)),
  });
}
