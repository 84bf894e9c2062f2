import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Pose } from '@/lib/ar/geometry';
import type { ArNode, ArNodeKinds } from '@/lib/ar/nodes';

import type { Camera } from './camera';

/** The size at which a sprite's children are laid out. */
export const SPRITE_PIXELS_PER_METRE = 400;

const CANVAS_SIZE = 1200;

export type StandInNodeProps<Kind extends keyof ArNodeKinds = keyof ArNodeKinds> = {
  node: ArNode<Kind>;
  /** The node's pose in the plant's coordinates. */
  pose: Pose;
  camera: Camera;
  onPress?: () => void;
};

/** Centres ordinary views on a node, and scales them with its distance. */
export function Sprite({
  node,
  pose,
  camera,
  onPress,
  children,
}: PropsWithChildren<StandInNodeProps>): ReactNode {
  const pixel = camera.projectPoint(pose);
  if (!pixel) return null;
  const scale = (pixel.pixelsPerMetre / SPRITE_PIXELS_PER_METRE) * (node.scale ?? 1);

  return (
    <View
      pointerEvents="box-none"
      className="absolute items-center justify-center"
      style={{
        left: pixel.x - CANVAS_SIZE / 2,
        top: pixel.y - CANVAS_SIZE / 2,
        width: CANVAS_SIZE,
        height: CANVAS_SIZE,
        transform: [{ scale }],
      }}
    >
      <Pressable testID={`ar-node-${node.id}`} disabled={!onPress} onPress={onPress}>
        {children}
      </Pressable>
    </View>
  );
}
