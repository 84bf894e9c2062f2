import { hasOpenXRSupport, isARSupportedOnDevice, isQuest } from '@reactvision/react-viro';
import { requireOptionalNativeModule } from 'expo';
import { Camera } from 'expo-camera';

import type { ArService } from '@/services/ar';

import { HeadsetScene } from './headset-scene';
import { ViroScene } from './viro-scene';

// modules/torch. It exists on iOS only: on Android, ARCore holds the camera exclusively.
const torchModule = requireOptionalNativeModule<{ setTorch(isOn: boolean): void }>('Torch');

const SUPPORT_CHECK_INTERVAL_MS = 250;
const MAX_SUPPORT_CHECK_COUNT = 12;

/** Android rejects with ARCore's availability, which is `TRANSIENT` until ARCore has determined it. */
async function checkArSupport(): Promise<boolean> {
  for (let checkCount = 0; checkCount < MAX_SUPPORT_CHECK_COUNT; checkCount++) {
    try {
      return (await isARSupportedOnDevice()).isARSupported;
    } catch (error) {
      if (!(error instanceof Error) || error.message !== 'TRANSIENT') return false;
      await new Promise((resolve) => setTimeout(resolve, SUPPORT_CHECK_INTERVAL_MS));
    }
  }
  return false;
}

const phoneAr: ArService = {
  isSupported: checkArSupport,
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
