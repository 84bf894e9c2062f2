import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getServices } from '@/services/registry';

export type ArAvailability = 'checking' | 'unsupported' | 'denied' | 'available';

/** Asks for the camera once, and checks again when the user returns from the system settings. */
export function useArAvailability(): ArAvailability {
  const [isSupported, setIsSupported] = useState<boolean | null>(null);
  const [isPermitted, setIsPermitted] = useState<boolean | null>(null);

  useEffect(() => {
    void getServices().ar.isSupported().then(setIsSupported);
  }, []);

  useEffect(() => {
    if (!isSupported) return;
    const { ar } = getServices();
    void ar.requestCameraPermission().then(setIsPermitted);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void ar.hasCameraPermission().then(setIsPermitted);
    });
    return () => subscription.remove();
  }, [isSupported]);

  if (isSupported === false) return 'unsupported';
  if (isPermitted === null) return 'checking';
  return isPermitted ? 'available' : 'denied';
}
