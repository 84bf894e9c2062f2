import type { LocationService } from '@/services/location';

const PLANT_FIX = { latitude: 51.45, longitude: 6.76, accuracy: 20 };

let isGranted = false;

/** A phone that grants the permission when asked, and never leaves the plant. */
export const standInLocation: LocationService = {
  hasPermission: async () => isGranted,
  requestPermission: async () => (isGranted = true),
  async watchLocation(onFix) {
    onFix(PLANT_FIX);
    return () => undefined;
  },
};
