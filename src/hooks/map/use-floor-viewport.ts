import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Bounds } from '@/lib/map/geometry';
import {
  anchorViewport,
  clampScale,
  clampViewport,
  unprojectPoint,
  type Size,
  type Viewport,
} from '@/lib/map/viewport';

// A released drag continues as far as it would have gone in this time.
const GLIDE_SECONDS = 0.12;

type FloorViewport = {
  /** Changes with every frame of a gesture, on the UI thread. */
  liveViewport: SharedValue<Viewport>;
  /** Where the last gesture or animation ends. */
  viewport: Viewport;
  gesture: ComposedGesture;
  animateTo: (target: Viewport) => void;
};

export function useFloorViewport(fitViewport: Viewport, bounds: Bounds, size: Size): FloorViewport {
  const liveViewport = useSharedValue(fitViewport);
  const [viewport, setViewport] = useState(fitViewport);
  const fitScale = fitViewport.scale;

  const animateTo = (target: Viewport) => {
    liveViewport.set(withTiming(target));
    setViewport(target);
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => cancelAnimation(liveViewport))
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = liveViewport.get();
      liveViewport.set(
        clampViewport({ x: x - changeX / scale, y: y + changeY / scale, scale }, bounds, size),
      );
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { x, y, scale } = liveViewport.get();
      const glide = GLIDE_SECONDS / scale;
      const target = { x: x - velocityX * glide, y: y + velocityY * glide, scale };
      scheduleOnRN(animateTo, clampViewport(target, bounds, size));
    });

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      const current = liveViewport.get();
      const focus = { x: focalX, y: focalY };
      const scale = clampScale(current.scale * scaleChange, fitScale);
      liveViewport.set(anchorViewport(unprojectPoint(focus, current, size), focus, scale, size));
    })
    .onEnd(() => scheduleOnRN(setViewport, liveViewport.get()));

  return { liveViewport, viewport, gesture: Gesture.Simultaneous(pan, pinch), animateTo };
}
