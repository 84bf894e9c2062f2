import type { ComponentType } from 'react';

import type { ModelScene, Orbit } from '@/lib/models/scene';

export type ModelViewProps = {
  scene: ModelScene;
  orbit: Orbit;
  backgroundColor: string;
  onError: () => void;
};

/** Draws a scene that holds a GLB file, without the camera. It fills its parent. */
export type ModelView = ComponentType<ModelViewProps>;
