import {
  ViroAmbientLight,
  ViroARScene,
  ViroARSceneNavigator,
  ViroDirectionalLight,
  ViroNode,
} from '@reactvision/react-viro';
import {
  createContext,
  use,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import { toViroPoint, toViroRotation } from '@/lib/ar/coordinates';
import type { ArSceneProps } from '@/services/ar';

import { chooseHitPoint, createViroHandlers } from './viro-events';
import { ViroMarker } from './viro-marker';
import { ViroSceneNode } from './viro-nodes';

const POINT_CLOUD_STYLE = { maxPoints: 500 };

type ContentProps = ArSceneProps & { viewSizeRef: RefObject<{ width: number; height: number }> };

// The navigator instantiates `initialScene` once, so props reach the scene through context.
const ContentPropsContext = createContext<ContentProps | null>(null);

function SceneContent(props: ContentProps) {
  const { nodes, rootTransform, markerTargets, isScanning, onEvent, onNodePress, viewSizeRef, ref } = props;
  const scene = useRef<ViroARScene>(null);
  const handlers = useMemo(() => createViroHandlers(onEvent), [onEvent]);

  useImperativeHandle(
    ref,
    () => ({
      async hitTest() {
        // Viro takes physical pixels.
        const { width, height } = viewSizeRef.current;
        const x = PixelRatio.getPixelSizeForLayoutSize(width / 2);
        const y = PixelRatio.getPixelSizeForLayoutSize(height / 2);
        return chooseHitPoint((await scene.current?.performARHitTestWithPoint(x, y)) ?? []);
      },
    }),
    [viewSizeRef],
  );

  return (
    <ViroARScene
      ref={scene}
      anchorDetectionTypes={['planesHorizontal', 'planesVertical']}
      displayPointCloud={isScanning ? POINT_CLOUD_STYLE : undefined}
      onCameraTransformUpdate={handlers.handleCamera}
      onTrackingUpdated={handlers.handleTracking}
      onAnchorFound={handlers.handleAnchor}
      onAnchorUpdated={handlers.handleAnchor}
      onAnchorRemoved={handlers.handleAnchorRemoval}
      onARPointCloudUpdate={isScanning ? handlers.handlePoints : undefined}
    >
      <ViroAmbientLight color={LIGHT_COLORS.paper} intensity={500} />
      <ViroDirectionalLight color={LIGHT_COLORS.paper} direction={[-0.3, -1, -0.4]} />
      {markerTargets.map((target) => (
        <ViroMarker key={target.id} {...target} onSighting={handlers.handleMarker} />
      ))}
      <ViroNode position={toViroPoint(rootTransform)} rotation={toViroRotation(rootTransform.yaw)}>
        {nodes.map((node) => (
          <ViroSceneNode key={node.id} node={node} onPress={onNodePress} />
        ))}
      </ViroNode>
    </ViroARScene>
  );
}

function InitialScene() {
  const props = use(ContentPropsContext);
  return <>{props && <SceneContent {...props} />}</>;
}

export function ViroScene(props: ArSceneProps): ReactNode {
  const viewSizeRef = useRef({ width: 0, height: 0 });

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => (viewSizeRef.current = nativeEvent.layout)}
    >
      <ContentPropsContext value={{ ...props, viewSizeRef }}>
        <ViroARSceneNavigator
          // The default provider is a hosted service.
          provider="none"
          autofocus
          worldAlignment="Gravity"
          // With the default of 0, iOS reports a marker once instead of tracking it.
          numberOfTrackedImages={2}
          initialScene={{ scene: InitialScene }}
        />
      </ContentPropsContext>
    </View>
  );
}
