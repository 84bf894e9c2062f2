import { ViroMaterials, ViroNode, ViroPolyline, ViroQuad, ViroText } from '@reactvision/react-viro';
import type { ComponentType, ReactNode } from 'react';

import { LIGHT_COLORS } from '@/constants/colors';
import { toViroFacing, toViroPoint } from '@/lib/ar/coordinates';
import { ARROW_OUTLINE, ARROW_THICKNESS_M, type ArNode, type ArNodeKinds } from '@/lib/ar/nodes';

import { PanelNode } from './viro-panel';

// ViroText lays out at about 100 points a metre; it is drawn large and scaled down to stay sharp.
const TEXT_SCALE = 0.25;
const LABEL_HEIGHT_M = 0.2;
const LABEL_CHARACTER_WIDTH_M = 0.05;

ViroMaterials.createMaterials({
  arrow: { diffuseColor: LIGHT_COLORS.primary, lightingModel: 'Constant' },
  labelBackground: { diffuseColor: LIGHT_COLORS.ink, lightingModel: 'Constant' },
});

function ArrowNode({ node }: { node: ArNode<'arrow'> }) {
  return (
    <ViroPolyline
      points={ARROW_OUTLINE.map(({ forward, left }) => [left, 0, forward])}
      thickness={ARROW_THICKNESS_M}
      materials="arrow"
      opacity={node.opacity}
    />
  );
}

function LabelNode({ node }: { node: ArNode<'label'> }) {
  const width = node.text.length * LABEL_CHARACTER_WIDTH_M + LABEL_HEIGHT_M;
  return (
    <>
      <ViroQuad width={width} height={LABEL_HEIGHT_M} materials="labelBackground" opacity={0.9} />
      <ViroText
        text={node.text}
        position={[0, 0, 0.01]}
        scale={[TEXT_SCALE, TEXT_SCALE, TEXT_SCALE]}
        width={width / TEXT_SCALE}
        height={LABEL_HEIGHT_M / TEXT_SCALE}
        maxLines={1}
        style={{ color: LIGHT_COLORS.paper, fontSize: 32, textAlign: 'center', textAlignVertical: 'center' }}
      />
    </>
  );
}

/** A renderer draws about the origin, in metres, with Y up and the front towards `+Z`. */
const RENDERERS: { [Kind in keyof ArNodeKinds]: ComponentType<{ node: ArNode<Kind> }> } = {
  arrow: ArrowNode,
  label: LabelNode,
  panel: PanelNode,
};

type ViroSceneNodeProps = { node: ArNode; onPress?: (nodeId: string) => void };

export function ViroSceneNode({ node, onPress }: ViroSceneNodeProps): ReactNode {
  const Renderer = RENDERERS[node.kind] as ComponentType<{ node: ArNode }>;
  const { scale = 1, yaw } = node;
  return (
    <ViroNode
      position={toViroPoint(node.position)}
      rotation={yaw === undefined ? [0, 0, 0] : toViroFacing(yaw)}
      transformBehaviors={yaw === undefined ? ['billboardY'] : []}
      scale={[scale, scale, scale]}
      onClick={onPress && (() => onPress(node.id))}
    >
      <Renderer node={node} />
    </ViroNode>
  );
}
