import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { getDistance } from '@/lib/ar/geometry';
import type { ArSceneProps } from '@/services/ar';

import { createCamera } from './camera';
import { StandInNode } from './nodes';
import { PlantView } from './plant-view';
import { createSimulator, type Simulator } from './simulator';

const STEP_INTERVAL_MS = 80;
const TURN_ANGLE = Math.PI / 8;

function SimulatorControls({ simulator }: { simulator: Simulator }) {
  const { store, turn } = simulator;
  const isWalking = useStore(store, (state) => state.isWalking);
  const isTracking = useStore(store, (state) => state.tracking === 'normal');

  return (
    <View className="absolute left-2 top-[34%] rounded-full bg-ink/40 opacity-60">
      <IconButton
        variant="plain"
        icon="turnLeft"
        label="Simulator: turn left"
        onPress={() => turn(TURN_ANGLE)}
      />
      <IconButton
        variant="plain"
        icon="turnRight"
        label="Simulator: turn right"
        onPress={() => turn(-TURN_ANGLE)}
      />
      <IconButton
        variant={isWalking ? 'fill' : 'plain'}
        icon="walk"
        label="Simulator: walk"
        onPress={() => store.setState({ isWalking: !isWalking })}
      />
      <IconButton
        variant={isTracking ? 'plain' : 'fill'}
        icon="hide"
        label="Simulator: cover the camera"
        onPress={() => store.setState({ tracking: isTracking ? 'insufficient_features' : 'normal' })}
      />
    </View>
  );
}

export function StandInScene({ ref, ...scene }: ArSceneProps): ReactNode {
  const [simulator] = useState(createSimulator);
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const cameraPose = useStore(simulator.store, (state) => state.pose);
  const runStep = useEffectEvent(() => simulator.runStep(scene));

  useImperativeHandle(ref, () => ({ hitTest: async () => simulator.hitTest() }), [simulator]);
  useEffect(() => {
    Object.assign(globalThis, { arSimulator: simulator });
    const timer = setInterval(runStep, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [simulator]);

  const camera = createCamera(cameraPose, viewSize);
  const nodes = scene.nodes
    .map((node) => ({ node, pose: simulator.toPlantPose(scene, { ...node.position, yaw: node.yaw ?? 0 }) }))
    .sort((first, second) => getDistance(cameraPose, second.pose) - getDistance(cameraPose, first.pose));
  const { onNodePress } = scene;

  return (
    <View
      testID="ar-scene"
      className="absolute inset-0 overflow-hidden"
      style={{ direction: 'ltr' }}
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
    >
      <PlantView camera={camera} />
      {nodes.map(({ node, pose }) => (
        <StandInNode
          key={node.id}
          node={node}
          pose={pose}
          camera={camera}
          onPress={onNodePress && (() => onNodePress(node.id))}
        />
      ))}
      <SimulatorControls simulator={simulator} />
    </View>
  );
}
