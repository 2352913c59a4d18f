import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { CodeScannerProps } from '../CodeScanner';
import { useQrCodeOutput } from './useQrCodeOutput';

/** `useCameraDevice` returns undefined both while it loads and when there is no camera. */
async function findBackCamera(): Promise<CameraDevice> {
  const factory = await VisionCamera.createDeviceFactory();
  const camera = factory.getDefaultCamera('back');
  if (!camera) {
    throw new Error('The device has no back camera.');
  }
  return camera;
}

export function NativeCodeScanner({
  isActive,
  isTorchOn,
  onScan,
  onReady,
  onUnavailable,
}: CodeScannerProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const [isStarted, setIsStarted] = useState(false);
  const output = useQrCodeOutput(onScan);
  const openCamera = useEffectEvent(() =>
    findBackCamera().then(camera => {
      setDevice(camera);
      onReady({ hasTorch: camera.hasTorch });
    }, onUnavailable),
  );

  useEffect(() => {
    openCamera();
  }, []);

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    device && (
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        outputs={[output]}
        isActive={isActive}
        torchMode={
          device.hasTorch && isActive && isStarted ? torchMode : undefined
        }
        onStarted={() => setIsStarted(true)}
        onStopped={() => setIsStarted(false)}
        // A running camera also reports a failed torch change here, and still scans.
        onError={() => isActive && !isStarted && onUnavailable()}
      />
    )
  );
}
