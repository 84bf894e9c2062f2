import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { LIGHT_COLORS } from '@/constants/colors';
import { transformPoint } from '@/lib/ar/geometry';
import { ARROW_OUTLINE, ARROW_THICKNESS_M, type ArNodeKinds } from '@/lib/ar/nodes';

import { PanelNode } from './panel-node';
import { Sprite, type StandInNodeProps } from './sprite';

function ArrowNode({ node, pose, camera }: StandInNodeProps<'arrow'>) {
  const pixels = ARROW_OUTLINE.flatMap(
    ({ forward, left }) => camera.projectPoint(transformPoint(pose, { x: forward, y: left, z: 0 })) ?? [],
  );
  const [, tip, lastPixel] = pixels;
  if (!tip || !lastPixel) return null;
  return (
    <Svg
      testID="ar-arrow"
      width="100%"
      height="100%"
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      <Path
        d={`M${pixels.map(({ x, y }) => `${x} ${y}`).join('L')}`}
        fill="none"
        stroke={LIGHT_COLORS.primary}
        strokeOpacity={node.opacity}
        strokeWidth={ARROW_THICKNESS_M * tip.pixelsPerMetre}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function LabelNode(props: StandInNodeProps<'label'>) {
  return (
    <Sprite {...props}>
      <View className="h-20 justify-center rounded-full bg-ink px-9">
        <Text variant="strong" color="paper" numberOfLines={1} style={{ fontSize: 32, lineHeight: 44 }}>
          {props.node.text}
        </Text>
      </View>
    </Sprite>
  );
}

const RENDERERS: { [Kind in keyof ArNodeKinds]: ComponentType<StandInNodeProps<Kind>> } = {
  arrow: ArrowNode,
  label: LabelNode,
  panel: PanelNode,
};

export function StandInNode(props: StandInNodeProps): ReactNode {
  const Renderer = RENDERERS[props.node.kind] as ComponentType<StandInNodeProps>;
  return <Renderer {...props} />;
}
