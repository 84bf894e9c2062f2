import type { ModelScene, Orbit } from '@/lib/models/scene';

/** Draws a scene that holds a GLB file, without the camera. It fills its parent. */
export type ModelViewProps = {
  scene: ModelScene;
  orbit: Orbit;
  backgroundColor: string;
  onError: () => void;
};
