import { createStore, type StoreApi } from 'zustand';

import type { ArEvent, ArSceneHandle } from '@/services/ar';

import { alignToMapPoints, alignToMarker, type MarkerMatch } from './alignment';
import { transformPoint, type Point2, type Point3, type Pose } from './geometry';
import {
  getFloorZ,
  getIsTracking,
  INITIAL_SESSION_STATE,
  reduceArEvent,
  UNALIGNED,
  type Alignment,
  type ArSessionState,
} from './session-state';

export type SiteMarker = { id: string; number: number; pose: Pose };

/** What one screen knows about the camera. It outlives the camera view, which restarts it on each mount. */
export type ArSession = {
  store: StoreApi<ArSessionState>;
  handleEvent(event: ArEvent): void;
  /** `listener` runs after the state has taken the event in. Returns the function that removes it. */
  addEventListener(listener: (event: ArEvent) => void): () => void;
  /** Takes the mounted scene, or null. Either way the session coordinates are new. */
  attachScene(scene: ArSceneHandle | null): void;
  setSiteMarkers(markers: SiteMarker[]): void;
  /** Does nothing while tracking is limited. */
  alignToMapPoints(standingPoint: Point2, facedPoint: Point2): void;
  clearAlignment(): void;
  /** Returns the surface at the centre of the view: in site coordinates if aligned, else in the session's. */
  hitTest(): Promise<Point3 | null>;
};

function findAlignment({ markerPoses }: ArSessionState, siteMarkers: SiteMarker[]): Alignment | null {
  const matches: (MarkerMatch & { number: number })[] = markerPoses.flatMap(({ id, pose }) => {
    const marker = siteMarkers.find((candidate) => candidate.id === id);
    return marker ? [{ sessionPose: pose, sitePose: marker.pose, number: marker.number }] : [];
  });
  const match = matches.at(-1);
  if (!match || match.sessionPose !== markerPoses.at(-1)?.pose) return null;
  const transform = alignToMarker(match, matches.at(-2));
  return { transform, markerNumber: match.number, alignedAt: Date.now() };
}

export function createArSession(): ArSession {
  const store = createStore(() => INITIAL_SESSION_STATE);
  const listeners = new Set<(event: ArEvent) => void>();
  let siteMarkers: SiteMarker[] = [];
  let attachedScene: ArSceneHandle | null = null;

  return {
    store,
    handleEvent(event) {
      const changes = reduceArEvent(store.getState(), event);
      const state = { ...store.getState(), ...changes };
      const alignment = changes.markerPoses && findAlignment(state, siteMarkers);
      store.setState(alignment ? { ...state, alignment } : state);
      listeners.forEach((listener) => listener(event));
    },
    addEventListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    attachScene(scene) {
      attachedScene = scene;
      store.setState(INITIAL_SESSION_STATE);
    },
    setSiteMarkers(markers) {
      siteMarkers = markers;
    },
    alignToMapPoints(standingPoint, facedPoint) {
      const state = store.getState();
      if (!state.camera || !getIsTracking(state)) return;
      const camera = state.camera.pose;
      const floorZ = getFloorZ(state, camera);
      const transform = alignToMapPoints({ camera, floorZ, standingPoint, facedPoint });
      store.setState({ alignment: { transform, markerNumber: null, alignedAt: Date.now() } });
    },
    clearAlignment() {
      store.setState(UNALIGNED);
    },
    async hitTest() {
      const wasAligned = store.getState().alignment !== null;
      const point = await attachedScene?.hitTest();
      const state = store.getState();
      if (!point || !getIsTracking(state) || wasAligned !== (state.alignment !== null)) return null;
      return state.alignment ? transformPoint(state.alignment.transform, point) : point;
    },
  };
}
