import { useState } from 'react';

import { useOwnPosition, usePositionStore, type OwnPosition } from '@/stores/position-store';
import { usePreferencesStore } from '@/stores/preferences-store';

type SharedPosition = { position: OwnPosition | null; withholdPosition: () => void };

/** The position that messages carry: the user's own, while they share it and until they withhold it. */
export function useSharedPosition(): SharedPosition {
  const position = useOwnPosition();
  const isSharing = usePreferencesStore((state) => state.isSharingPosition);
  const hasPermission = usePositionStore((state) => state.hasLocationPermission);
  const [isWithheld, setIsWithheld] = useState(false);

  return {
    position: isSharing && hasPermission && !isWithheld ? position : null,
    withholdPosition: () => setIsWithheld(true),
  };
}
