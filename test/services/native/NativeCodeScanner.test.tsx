import { act, render, screen } from '@testing-library/react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { NativeCodeScanner } from '../../../src/services/native/NativeCodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { createDeviceFactory: jest.fn() },
  useObjectOutput: options => options,
  isScannedCode: object => 'value' in object,
}));

async function renderScanner(camera) {
  const handlers = {
    onScan: jest.fn(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: () => camera,
  });
  render(<NativeCodeScanner isActive isTorchOn {...handlers} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return handlers;
}

test('reports a phone without a back camera', async () => {
  const { onUnavailable } = await renderScanner(undefined);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('reports only the codes that hold text on iOS', async () => {
  const { onScan } = await renderScanner({ hasTorch: true });

  screen.root.props.outputs[0].onObjectsScanned([
    {},
    { value: undefined },
    { value: 'text' },
  ]);

  expect(onScan.mock.calls).toEqual([['text']]);
});

test.each([
  [true, 'on'],
  [false, undefined],
])(
  'a started camera with hasTorch %s gets torchMode %s',
  async (hasTorch, expectedMode) => {
    await renderScanner({ hasTorch });

    act(() => screen.root.props.onStarted());

    expect(screen.root.props.torchMode).toBe(expectedMode);
  },
);
