/** `accuracy` is a radius in metres. */
export type GeoFix = { latitude: number; longitude: number; accuracy: number };

/** GPS, used only to tell whether the phone is still at a site. No fix leaves the phone. */
export type LocationService = {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Reports the current fix and later moves. Resolves to a function that stops the reports. */
  watchLocation(onFix: (fix: GeoFix) => void): Promise<() => void>;
};
