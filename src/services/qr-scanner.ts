import type { ComponentType } from 'react';

export type QrViewProps = { isTorchOn: boolean; onScan: (text: string) => void };

export type QrScannerService = {
  /** Asks for the camera, if the system still allows asking. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Fills its parent with the camera's picture. `onScan` repeats while a code is in view. */
  QrView: ComponentType<QrViewProps>;
};
