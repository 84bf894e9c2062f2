import { Viro3DObject, ViroAnimations, ViroGeometry, ViroNode } from '@reactvision/react-viro';
import type { ReactNode } from 'react';

import { toDegrees } from '@/lib/ar/geometry';
import { triangulateFaces, type Vector } from '@/lib/models/meshes';
import type { ModelPart, ModelScene } from '@/lib/models/scene';

import { getMaterial } from './viro-materials';

// An animation has a fixed duration, so a spin takes the nearest of these speeds, in turns a second.
const SPIN_RATES = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];

ViroAnimations.registerAnimations(
  Object.fromEntries(
    SPIN_RATES.map((rate) => [`spin${rate}`, { properties: { rotateZ: '+=90' }, duration: 250 / rate }]),
  ),
);

function ViroPart({ part }: { part: ModelPart }) {
  const { faces, position, color, opacity = 1, heightScale = 1, rotation, spinRate = 0 } = part;
  const angles = (['x', 'y', 'z'] as const).map((axis) =>
    rotation?.axis === axis ? toDegrees(rotation.angle) : 0,
  );
  const { vertices, normals, indices } = triangulateFaces(faces);
  const animatedRate = SPIN_RATES.find((rate) => rate >= spinRate) ?? SPIN_RATES.at(-1);

  return (
    <ViroNode position={position} rotation={angles as Vector} scale={[1, heightScale, 1]}>
      <ViroGeometry
        vertices={vertices}
        normals={normals}
        // Viro types each entry as one triangle, but draws it as a submesh, with a draw call of its own.
        triangleIndices={[indices as Vector]}
        materials={getMaterial(color, 'lit')}
        opacity={opacity}
        // Translucent parts are drawn last, so that what they enclose shows through.
        renderingOrder={opacity < 1 ? 1 : 0}
        animation={
          spinRate > 0
            ? { name: `spin${animatedRate}`, run: true, loop: true, interruptible: true }
            : undefined
        }
      />
    </ViroNode>
  );
}

export function ViroModel({ scene, onError }: { scene: ModelScene; onError?: () => void }): ReactNode {
  const { parts, file } = scene;

  return (
    <>
      {parts.map((part, index) => (
        <ViroPart key={index} part={part} />
      ))}
      {file && (
        <ViroNode rotation={[0, toDegrees(file.yaw), 0]}>
          <Viro3DObject
            type="GLB"
            source={{ uri: file.uri }}
            position={file.fit.position}
            scale={[file.fit.scale, file.fit.scale, file.fit.scale]}
            onError={onError}
          />
        </ViroNode>
      )}
    </>
  );
}
