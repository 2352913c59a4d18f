import { renderHook } from '@testing-library/react-native';
// With the extension, because Jest otherwise resolves the iOS module.
import { useQrCodeOutput } from '../../../src/services/native/useQrCodeOutput.ts';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

test('reports only the codes that hold text on Android', () => {
  const onScan = jest.fn();
  const { result } = renderHook(() => useQrCodeOutput(onScan));

  result.current.onBarcodeScanned([{}, { rawValue: 'text' }]);

  expect(onScan.mock.calls).toEqual([['text']]);
});
