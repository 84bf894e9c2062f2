import { hasOpenXRSupport, isARSupportedOnDevice, isQuest } from '@reactvision/react-viro';
import { requireOptionalNativeModule } from 'expo';
import { Camera } from 'expo-camera';

import type { ArService } from '@/services/ar';

import { HeadsetScene } from './headset-scene';
import { ViroScene } from './viro-scene';

// modules/torch. It exists on iOS only: on Android, ARCore holds the camera exclusively.
const torchModule = requireOptionalNativeModule<{ setTorch(isOn: boolean): void }>('Torch');

const phoneAr: ArService = {
  // Android rejects, with the reason, on a phone without ARCore.
  isSupported: () =>
    isARSupportedOnDevice().then(
      ({ isARSupported }) => isARSupported,
      () => false,
    ),
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  setTorch: torchModule && ((isOn) => torchModule.setTorch(isOn)),
  Scene: ViroScene,
};

// Viro asks for the headset's own permissions when the immersive scene opens.
const headsetAr: ArService = {
  isHeadset: true,
  isSupported: async () => hasOpenXRSupport,
  requestCameraPermission: async () => true,
  hasCameraPermission: async () => true,
  setTorch: null,
  Scene: HeadsetScene,
};

export const deviceAr = isQuest ? headsetAr : phoneAr;
