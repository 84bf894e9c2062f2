// On a Meta Quest the app is a flat window, and Viro's scene is a separate immersive activity that hides it.
// The user looks at a spot in that activity and selects the target in front of them. That returns to the window
// with their pose held, so the same buttons as on a phone align and place from where they stood.
import {
  exitVRScene,
  ViroAmbientLight,
  ViroARScene,
  ViroController,
  ViroDirectionalLight,
  ViroNode,
  ViroXRSceneNavigator,
  type ViroCameraTransform,
} from '@reactvision/react-viro';
import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { create } from 'zustand';

import { LIGHT_COLORS } from '@/constants/colors';
import { fromViroPoint, getCameraPose, toViroPoint, toViroRotation } from '@/lib/ar/coordinates';
import type { Point3 } from '@/lib/ar/geometry';
import type { ArSceneProps } from '@/services/ar';

import { ViroSceneNode } from './viro-nodes';

const TARGET_DISTANCE_M = 1;
const CAMERA_INTERVAL_MS = 100;

type HeadsetState = {
  props: Omit<ArSceneProps, 'ref'> | null;
  /** The point that the user looks at, in session coordinates. */
  target: Point3 | null;
  reportedAtMs: number;
};

// The immersive activity has its own React root, which no context reaches.
const useHeadsetStore = create<HeadsetState>(() => ({
  props: null,
  target: null,
  reportedAtMs: 0,
}));

function handleCamera(camera: ViroCameraTransform) {
  const { props, target, reportedAtMs } = useHeadsetStore.getState();
  const timeMs = performance.now();
  if (timeMs - reportedAtMs < CAMERA_INTERVAL_MS) return;
  const [position, forward] = [fromViroPoint(camera.position), fromViroPoint(camera.forward)];
  const [x = 0, y = 0, z = 0] = (['x', 'y', 'z'] as const).map(
    (axis) => position[axis] + forward[axis] * TARGET_DISTANCE_M,
  );
  useHeadsetStore.setState({ target: { x, y, z }, reportedAtMs: timeMs });
  props?.onEvent({ type: 'camera', pose: getCameraPose(camera), timeMs });
  // A headset that reports a pose is tracking.
  if (!target) props?.onEvent({ type: 'tracking', tracking: 'normal', timeMs });
}

function ImmersiveScene() {
  const { t } = useTranslation();
  const { props, target } = useHeadsetStore();
  const pressNode = (nodeId: string) => {
    exitVRScene();
    props?.onNodePress?.(nodeId);
  };

  return (
    <ViroARScene onCameraTransformUpdate={handleCamera}>
      <ViroController controllerVisibility reticleVisibility />
      <ViroAmbientLight color={LIGHT_COLORS.paper} intensity={500} />
      <ViroDirectionalLight color={LIGHT_COLORS.paper} direction={[-0.3, -1, -0.4]} />
      {props && (
        <ViroNode
          position={toViroPoint(props.rootTransform)}
          rotation={toViroRotation(props.rootTransform.yaw)}
        >
          {props.nodes.map((node) => (
            <ViroSceneNode key={node.id} node={node} onPress={pressNode} />
          ))}
        </ViroNode>
      )}
      {target && (
        <ViroSceneNode
          node={{ kind: 'label', id: 'target', text: t('hmi.headset.target'), position: target, scale: 0.3 }}
          onPress={exitVRScene}
        />
      )}
    </ViroARScene>
  );
}

export function HeadsetScene({ ref, ...props }: ArSceneProps): ReactNode {
  const { t } = useTranslation();
  // The navigator launches the immersive activity when it mounts, so each visit mounts a new one.
  const [visitCount, setVisitCount] = useState(0);

  useImperativeHandle(ref, () => ({ hitTest: async () => useHeadsetStore.getState().target }), []);
  useEffect(() => useHeadsetStore.setState({ props }), [props]);
  useEffect(
    () => () => {
      exitVRScene();
      useHeadsetStore.setState(useHeadsetStore.getInitialState());
    },
    [],
  );

  return (
    <View className="absolute inset-0 items-center justify-center">
      <Pressable
        role="button"
        onPress={() => setVisitCount(visitCount + 1)}
        className="min-h-14 justify-center rounded-card bg-primary px-5 active:opacity-80"
      >
        <Text className="text-[15px] font-bold text-ink">{t('hmi.headset.enter')}</Text>
      </Pressable>
      {visitCount > 0 && (
        <ViroXRSceneNavigator
          key={visitCount}
          vrInitialScene={{ scene: ImmersiveScene }}
          passthroughEnabled
          handTrackingEnabled
        />
      )}
    </View>
  );
}
