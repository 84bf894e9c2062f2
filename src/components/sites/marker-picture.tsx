import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import type { Schemas } from '@/lib/api/types';

export function MarkerPicture({ marker, size }: { marker: Schemas['Marker']; size: number }): ReactNode {
  return (
    <Image
      source={{ uri: marker.image_url, cacheKey: marker.id }}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: 8 }}
    />
  );
}
