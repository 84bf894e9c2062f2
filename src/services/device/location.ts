import * as Location from 'expo-location';

import type { LocationService } from '@/services/location';

const REPORT_DISTANCE_M = 50;

export const deviceLocation: LocationService = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async watchLocation(onFix) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Balanced,
        distanceInterval: REPORT_DISTANCE_M,
        mayShowUserSettingsDialog: false,
      },
      ({ coords: { latitude, longitude, accuracy } }) =>
        onFix({ latitude, longitude, accuracy: accuracy ?? 0 }),
    );
    return () => subscription.remove();
  },
};
