import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { getServices } from '@/services/registry';

const useRequestStore = create<{ requestIds: string[] }>(() => ({ requestIds: [] }));

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Returns whether the caller may mount the AR scene: only the latest focused one may, since two Viro
 * navigators crash the app. The background ends a session too, because the phone can move untracked there.
 */
export function useCameraLock(): boolean {
  const id = useId();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isRequested = isFocused && (!isInBackground || Boolean(getServices().ar.isHeadset));

  useEffect(() => {
    if (!isRequested) return;
    useRequestStore.setState(({ requestIds }) => ({ requestIds: [...requestIds, id] }));
    return () =>
      useRequestStore.setState(({ requestIds }) => ({
        requestIds: requestIds.filter((requestId) => requestId !== id),
      }));
  }, [id, isRequested]);

  return useRequestStore(({ requestIds }) => requestIds.at(-1) === id) && isRequested;
}
