// The built-in 3D assets, and how a reading moves and colours them.
import { MODEL_COLORS, type Colors } from '@/constants/colors';
import type { Schemas } from '@/lib/api/types';
import {
  createBox,
  createCylinder,
  createLathe,
  createSphereProfile,
  mapVertices,
  rotateVector,
} from '@/lib/models/meshes';
import { computeModelFit, mixColors, type ModelPart, type ModelScene } from '@/lib/models/scene';

import type { Reading } from './reading';

type Asset = Schemas['ModelConfig']['asset'];
type Binding = Schemas['ModelConfig']['binding'];
/** `fill` and `rotation` are the reading's fraction if the value drives them, and otherwise null. */
type AssetState = { accent: string; fill: number | null; rotation: number | null };

/** The first binding of each asset is its default. */
export const ASSET_BINDINGS: Record<Asset, readonly [Binding, ...Binding[]]> = {
  tank: ['fill', 'color'],
  fan: ['rotation', 'color'],
  valve: ['rotation', 'color'],
  lamp: ['color'],
  upload: ['fill', 'rotation', 'color'],
};

const { steel, darkSteel, glass, active, inactive } = MODEL_COLORS;
const BLADE_COUNT = 5;
const MAX_SPIN_RATE = 0.8;
// Each distinct colour costs the AR renderer a material.
const COLOR_STEP_COUNT = 10;
const MIN_HEIGHT_SCALE = 0.01;

const BLADE = mapVertices(createBox([0.07, -0.075, -0.006], [0.32, 0.075, 0.006]), ([x, y, z]) =>
  rotateVector([x, y * (0.3 + 2.6 * x), z], 'x', 0.4),
);

// prettier-ignore
const MESHES = {
  tankBase: createCylinder(0.37, 0.08),
  tankShell: createLathe([[0.34, 0], [0.34, 0.76]]),
  tankLiquid: createCylinder(0.325, 0.75),
  tankRoof: createLathe([[0, 0], [0.36, 0], [0.36, 0.03], [0.08, 0.11], [0.08, 0.15], [0, 0.15]]),
  fanFoot: createBox([-0.24, 0, -0.2], [0.24, 0.05, 0.2]),
  fanPost: createCylinder(0.04, 0.44),
  fanMotor: createCylinder(0.11, 0.24, 'z'),
  fanRing: createLathe([[0.35, 0], [0.39, 0], [0.39, 0.07], [0.35, 0.07], [0.35, 0]], 'z'),
  fanBlades: Array.from({ length: BLADE_COUNT }, (_, index) =>
    mapVertices(BLADE, (vertex) => rotateVector(vertex, 'z', (2 * Math.PI * index) / BLADE_COUNT)),
  ).flat(),
  fanCap: createCylinder(0.08, 0.05, 'z'),
  valveFlange: createCylinder(0.22, 0.06, 'x'),
  valvePipe: createCylinder(0.13, 0.25, 'x'),
  valveBody: createLathe(createSphereProfile(0.23)),
  valveStem: createCylinder(0.05, 0.2),
  valveLever: createBox([-0.07, 0, -0.055], [0.48, 0.06, 0.055]),
  lampBase: createLathe([[0, 0], [0.36, 0], [0.36, 0.08], [0.3, 0.22], [0, 0.22]]),
  lampLens: createLathe([[0.27, -0.36], ...createSphereProfile(0.27, 0)]),
  pedestal: createCylinder(0.5, 0.03),
  level: createCylinder(0.5, 1),
};

const ASSET_BUILDERS: Record<Exclude<Asset, 'upload'>, (state: AssetState) => ModelPart[]> = {
  tank: ({ accent, fill }) => [
    { faces: MESHES.tankBase, position: [0, -0.5, 0], color: darkSteel },
    {
      faces: MESHES.tankLiquid,
      position: [0, -0.42, 0],
      color: accent,
      heightScale: Math.max(fill ?? 1, MIN_HEIGHT_SCALE),
    },
    { faces: MESHES.tankShell, position: [0, -0.42, 0], color: glass, opacity: 0.3 },
    { faces: MESHES.tankRoof, position: [0, 0.34, 0], color: steel },
  ],
  fan: ({ accent, rotation }) => [
    { faces: MESHES.fanFoot, position: [0, -0.5, -0.12], color: darkSteel },
    { faces: MESHES.fanPost, position: [0, -0.45, -0.1], color: steel },
    { faces: MESHES.fanMotor, position: [0, 0.1, -0.2], color: darkSteel },
    { faces: MESHES.fanRing, position: [0, 0.1, 0.05], color: steel },
    {
      faces: MESHES.fanBlades,
      position: [0, 0.1, 0.09],
      color: accent,
      spinRate: (rotation ?? 0) * MAX_SPIN_RATE,
    },
    { faces: MESHES.fanCap, position: [0, 0.1, 0.11], color: darkSteel },
  ],
  valve: ({ accent, rotation }) => [
    { faces: MESHES.valveFlange, position: [-0.5, -0.14, 0], color: darkSteel },
    { faces: MESHES.valvePipe, position: [-0.44, -0.14, 0], color: steel },
    { faces: MESHES.valveBody, position: [0, -0.14, 0], color: steel },
    { faces: MESHES.valvePipe, position: [0.19, -0.14, 0], color: steel },
    { faces: MESHES.valveFlange, position: [0.44, -0.14, 0], color: darkSteel },
    { faces: MESHES.valveStem, position: [0, 0.08, 0], color: darkSteel },
    {
      faces: MESHES.valveLever,
      position: [0, 0.28, 0],
      color: accent,
      // Across the pipe is shut, and along it is open.
      rotation: { axis: 'y', angle: ((rotation ?? 1) - 1) * (Math.PI / 2) },
    },
  ],
  lamp: ({ accent }) => [
    { faces: MESHES.lampBase, position: [0, -0.44, 0], color: darkSteel },
    { faces: MESHES.lampLens, position: [0, 0.14, 0], color: accent },
  ],
};

type SceneInput = { reading: Reading; colors: Colors; /** Of the downloaded upload. */ uri?: string };

export function buildAssetScene(
  { config, media }: Pick<Schemas['ModelWidget'], 'config' | 'media'>,
  { reading, colors, uri }: SceneInput,
): ModelScene {
  const fraction = reading.fraction ?? 0;
  // An old value must not look like a running machine.
  const isStopped = config.asset === 'fan' && !reading.isLive;
  const state = {
    accent: getAccentColor(reading, config.binding, colors),
    fill: config.binding === 'fill' ? fraction : null,
    rotation: config.binding === 'rotation' && !isStopped ? fraction : null,
  };
  if (config.asset !== 'upload') return { parts: ASSET_BUILDERS[config.asset](state) };

  // An uploaded file has no known parts, so it turns as a whole and the value shows around it.
  const fit = computeModelFit(media ?? { model_size: null, model_center: null });
  const [, height] = fit.size;
  const parts: ModelPart[] = [
    { faces: MESHES.pedestal, position: [0, -height / 2 - 0.03, 0], color: state.accent },
  ];
  if (state.fill) {
    const level = { color: state.accent, opacity: 0.35, heightScale: state.fill * height };
    parts.push({ faces: MESHES.level, position: [0, -height / 2, 0], ...level });
  }
  return { parts, file: uri ? { uri, fit, yaw: (state.rotation ?? 0) * 2 * Math.PI } : undefined };
}

function getAccentColor({ color, fraction }: Reading, binding: Binding, colors: Colors): string {
  if (color === 'muted') return inactive;
  if (color === 'warning') return MODEL_COLORS.warning;
  if (color !== 'foreground') return colors[color];
  if (binding !== 'color') return active;
  return mixColors(darkSteel, active, Math.round((fraction ?? 0) * COLOR_STEP_COUNT) / COLOR_STEP_COUNT);
}
