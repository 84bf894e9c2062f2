import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScannerService, QrViewProps } from '@/services/qr-scanner';

function QrView({ isTorchOn, onScan }: QrViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const deviceQrScanner: QrScannerService = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  QrView,
};
