import { ViroARImageMarker, ViroARTrackingTargets, type ViroAnchor } from '@reactvision/react-viro';
import { useEffect, useState, type ReactNode } from 'react';

import { storeMarkerImage } from '@/lib/ar/marker-images';
import type { MarkerTarget } from '@/services/ar';

// Viro keeps targets for the life of the process, and a marker's image never changes.
const registeredIds = new Set<string>();

async function registerTarget(target: MarkerTarget): Promise<void> {
  const uri = await storeMarkerImage(target);
  if (registeredIds.has(target.id)) return;
  registeredIds.add(target.id);
  ViroARTrackingTargets.createTargets({
    [target.id]: { source: { uri }, orientation: 'Up', physicalWidth: target.widthM, type: 'Image' },
  });
}

type ViroMarkerProps = MarkerTarget & { onSighting: (id: string, anchor: ViroAnchor) => void };

export function ViroMarker({ id, imageUrl, widthM, onSighting }: ViroMarkerProps): ReactNode {
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => {
    registerTarget({ id, imageUrl, widthM }).then(
      () => setIsRegistered(true),
      // Offline with no stored image, the user aligns to another marker or on the map.
      () => setIsRegistered(false),
    );
  }, [id, imageUrl, widthM]);

  if (!isRegistered) return null;
  const handleAnchor = (anchor: ViroAnchor) => onSighting(id, anchor);
  return <ViroARImageMarker target={id} onAnchorFound={handleAnchor} onAnchorUpdated={handleAnchor} />;
}
