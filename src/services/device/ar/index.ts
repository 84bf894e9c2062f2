import { isARSupportedOnDevice } from '@reactvision/react-viro';
import { requireOptionalNativeModule } from 'expo';
import { Camera } from 'expo-camera';

import type { ArService } from '@/services/ar';

import { ViroScene } from './viro-scene';

// modules/torch. It exists on iOS only: on Android, ARCore holds the camera exclusively.
const torchModule = requireOptionalNativeModule<{ setTorch(isOn: boolean): void }>('Torch');

export const deviceAr: ArService = {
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
