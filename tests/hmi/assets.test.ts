import { COLORS, MODEL_COLORS } from '@/constants/colors';
import { buildAssetScene } from '@/lib/hmi/assets';
import { buildAttachmentPanel } from '@/lib/hmi/panels';
import { computeReading } from '@/lib/hmi/reading';
import { computeNormal, createBox, createCylinder, triangulateFaces } from '@/lib/models/meshes';
import { computeModelFit } from '@/lib/models/scene';

import { createInput, createWidget, SCALE } from './widgets';

function buildParts(asset, binding, input) {
  const widget = createWidget(0, { kind: 'model3d', config: { ...SCALE, asset, binding } });
  return buildAssetScene(widget, { reading: computeReading(widget, input), colors: COLORS.light }).parts;
}

test('the value sets the level of a tank', () => {
  expect(buildParts('tank', 'fill', createInput(40))).toContainEqual(
    expect.objectContaining({ heightScale: 0.4 }),
  );
});

test.each([
  [0, -Math.PI / 2],
  [100, 0],
])('a valve at %d has its lever at %d radians from the pipe', (value, angle) => {
  const lever = buildParts('valve', 'rotation', createInput(value)).find((part) => part.rotation);

  expect(lever.rotation.angle).toBeCloseTo(angle);
});

test('a fan stops while its value is not live', () => {
  const isSpinning = (input) => buildParts('fan', 'rotation', input).some((part) => part.spinRate > 0);

  expect([isSpinning(createInput(50)), isSpinning({ ...createInput(50), isOffline: true })]).toEqual([
    true,
    false,
  ]);
});

test('a lamp with bad quality is grey', () => {
  expect(buildParts('lamp', 'color', createInput(null, 'bad')).at(-1).color).toBe(MODEL_COLORS.inactive);
});

test('a model 155 units long is placed half a metre long', () => {
  const media = { name: 'fox.glb', model_size: [25, 79, 155], model_center: [0, 39, -11] };

  const [shape] = buildAttachmentPanel({ kind: 'model', media }, { uri: 'file:///fox.glb' }).shapes;

  expect(155 * shape.scene.file.fit.scale * shape.width).toBeCloseTo(0.5);
});

test('a model far from its own origin is centred', () => {
  expect(computeModelFit({ model_size: [2, 4, 2], model_center: [400, 8, -40] }).position).toEqual([
    -100, -2, 10,
  ]);
});

test.each([
  ['box', createBox([-1, -1, -1], [1, 1, 1]), [0, 0, 0]],
  ['cylinder along x', createCylinder(1, 2, 'x'), [1, 0, 0]],
  ['cylinder along y', createCylinder(1, 2, 'y'), [0, 1, 0]],
  ['cylinder along z', createCylinder(1, 2, 'z'), [0, 0, 1]],
])('every face of a %s points outwards', (_name, faces, centre) => {
  const pointsOutwards = (face) =>
    computeNormal(face).reduce((sum, value, axis) => sum + value * (face[0][axis] - centre[axis]), 0) > 0;

  expect(faces.every(pointsOutwards)).toBe(true);
});

test('a box’s 12 triangles form one index list', () => {
  expect(triangulateFaces(createBox([0, 0, 0], [1, 1, 1])).indices).toHaveLength(36);
});
