import { ViroImage, ViroNode, ViroPolyline, ViroQuad, ViroText, ViroVideo } from '@reactvision/react-viro';
import type { ReactNode } from 'react';

import type { ArNode } from '@/lib/ar/nodes';
import type { PanelShape } from '@/lib/ar/panels';

import { getMaterial } from './viro-materials';
import { ViroModel } from './viro-model';

// ViroText lays out at about 100 points a metre; it is drawn large and scaled down to stay sharp.
const TEXT_POINTS_PER_METRE = 100;
const TEXT_SCALE = 0.1;
// Keeps overlapping shapes from flickering.
const LAYER_DEPTH_M = 0.002;

function ShapeContent({ shape }: { shape: PanelShape }) {
  switch (shape.type) {
    case 'line':
      return (
        <ViroPolyline
          points={shape.points.map(([x, y]) => [x, y, 0])}
          thickness={shape.thickness}
          materials={getMaterial(shape.color, 'flat')}
        />
      );
    case 'rectangle':
      return (
        <ViroQuad width={shape.width} height={shape.height} materials={getMaterial(shape.color, 'flat')} />
      );
    case 'text':
      return (
        <ViroText
          text={shape.text}
          scale={[TEXT_SCALE, TEXT_SCALE, TEXT_SCALE]}
          width={shape.width / TEXT_SCALE}
          height={shape.height / TEXT_SCALE}
          textClipMode="ClipToBounds"
          style={{
            color: shape.color,
            fontSize: Math.round((shape.fontSize * TEXT_POINTS_PER_METRE) / TEXT_SCALE),
            fontWeight: shape.isBold ? 'bold' : 'normal',
            textAlign: 'center',
            textAlignVertical: 'center',
          }}
        />
      );
    case 'image':
      return (
        <ViroImage
          source={{ uri: shape.uri }}
          width={shape.width}
          height={shape.height}
          resizeMode="ScaleToFit"
        />
      );
    case 'video':
      return (
        <ViroVideo
          source={{ uri: shape.uri }}
          width={shape.width}
          height={shape.height}
          paused={!shape.isPlaying}
          loop
        />
      );
    case 'model':
      return (
        <ViroNode scale={[shape.width, shape.width, shape.width]}>
          <ViroModel scene={shape.scene} />
        </ViroNode>
      );
  }
}

export function PanelNode({ node }: { node: ArNode<'panel'> }): ReactNode {
  return node.shapes.map((shape, index) => {
    if (shape.type === 'text' && !shape.text) return null;
    const { x, y } = shape.type === 'line' ? { x: 0, y: 0 } : shape;
    return (
      <ViroNode key={`${shape.type}${index}`} position={[x, y, index * LAYER_DEPTH_M]}>
        <ShapeContent shape={shape} />
      </ViroNode>
    );
  });
}
