import { WebIO, type Node } from '@gltf-transform/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { MeshView } from '@/components/models/mesh-view';
import { MODEL_COLORS } from '@/constants/colors';
import type { Face, Vector } from '@/lib/models/meshes';
import type { ModelFit, ModelPart } from '@/lib/models/scene';
import type { ModelViewProps } from '@/services/model-view';

const MAX_TRIANGLE_COUNT = 5000;

function readTriangles(node: Node, { scale, position }: ModelFit): Face[] {
  const matrix = node.getWorldMatrix();
  return (node.getMesh()?.listPrimitives() ?? []).flatMap((primitive) => {
    const positions = primitive.getAttribute('POSITION');
    const indexes = primitive.getIndices();
    const getVertex = (index: number) => {
      const vertex = [...(positions?.getElement(indexes?.getScalar(index) ?? index, []) ?? []), 1];
      const getCoordinate = (row: number) =>
        vertex.reduce((sum, value, column) => sum + value * (matrix[4 * column + row] ?? 0), 0);
      return position.map((offset, row) => getCoordinate(row) * scale + offset) as Vector;
    };
    const triangleCount = Math.min(((indexes ?? positions)?.getCount() ?? 0) / 3, MAX_TRIANGLE_COUNT);
    return Array.from({ length: triangleCount }, (_, index) =>
      [0, 1, 2].map((corner) => getVertex(3 * index + corner)),
    );
  });
}

async function loadFaces(uri: string, fit: ModelFit): Promise<Face[]> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  const document = await new WebIO().readBinary(bytes);
  return document
    .getRoot()
    .listNodes()
    .flatMap((node) => readTriangles(node, fit))
    .slice(0, MAX_TRIANGLE_COUNT);
}

/** Draws a file's geometry in one colour, without its textures. */
export function StandInModelView({
  scene,
  orbit,
  onError,
}: Omit<ModelViewProps, 'backgroundColor'>): ReactNode {
  const { parts, file } = scene;
  const { data: faces, isError } = useQuery({
    queryKey: ['stand-in-model', file?.uri],
    queryFn: () => (file ? loadFaces(file.uri, file.fit) : []),
    staleTime: Infinity,
  });
  useEffect(() => {
    if (isError) onError();
  }, [isError, onError]);

  const fileParts: ModelPart[] =
    file && faces?.length
      ? [{ faces, position: [0, 0, 0], color: MODEL_COLORS.steel, rotation: { axis: 'y', angle: file.yaw } }]
      : [];
  return <MeshView parts={[...parts, ...fileParts]} orbit={orbit} />;
}
