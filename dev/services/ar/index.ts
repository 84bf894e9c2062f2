import type { ArService } from '@/services/ar';

import { StandInScene } from './scene';

declare global {
  /** A journey sets it to simulate a phone without AR, or a denied camera permission. */
  var arStandInFault: 'unsupported' | 'denied' | undefined;
}

const hasCameraPermission = async (): Promise<boolean> => globalThis.arStandInFault !== 'denied';

export const standInAr: ArService = {
  isSupported: async () => globalThis.arStandInFault !== 'unsupported',
  requestCameraPermission: hasCameraPermission,
  hasCameraPermission,
  setTorch: () => undefined,
  Scene: StandInScene,
};
