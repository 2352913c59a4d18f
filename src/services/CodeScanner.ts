import type { ComponentType } from 'react';

/** A camera view that fills its parent. */
export type CodeScanner = ComponentType<CodeScannerProps>;

export interface CodeScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each camera frame that shows a QR code, so many times for one code. */
  onScan(text: string): void;
  onReady(camera: { hasTorch: boolean }): void;
  /** The phone has no back camera, or it cannot be started. */
  onUnavailable(): void;
}
