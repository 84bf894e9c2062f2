import {
  Viro3DSceneNavigator,
  ViroAmbientLight,
  ViroDirectionalLight,
  ViroNode,
  ViroQuad,
  ViroScene,
} from '@reactvision/react-viro';
import { createContext, use, type ReactNode } from 'react';

import { LIGHT_COLORS } from '@/constants/colors';
import { toDegrees } from '@/lib/ar/geometry';
import type { ModelViewProps } from '@/services/model-view';

import { getMaterial } from './ar/viro-materials';
import { ViroModel } from './ar/viro-model';

const MODEL_DISTANCE = 3;
const BACKDROP_DISTANCE = 20;

// The navigator instantiates `initialScene` once, so props reach the scene through context.
const ViewPropsContext = createContext<ModelViewProps | null>(null);

function ModelViewScene() {
  const props = use(ViewPropsContext);
  if (!props) return null;
  const { scene, orbit, backgroundColor, onError } = props;

  return (
    <ViroScene>
      <ViroAmbientLight color={LIGHT_COLORS.paper} intensity={600} />
      <ViroDirectionalLight color={LIGHT_COLORS.paper} direction={[0.4, -0.65, -0.65]} />
      <ViroQuad
        position={[0, 0, -BACKDROP_DISTANCE]}
        width={10 * BACKDROP_DISTANCE}
        height={10 * BACKDROP_DISTANCE}
        materials={getMaterial(backgroundColor, 'flat')}
      />
      <ViroNode position={[0, 0, -MODEL_DISTANCE]} rotation={[toDegrees(orbit.pitch), 0, 0]}>
        <ViroNode rotation={[0, toDegrees(orbit.yaw), 0]} scale={[orbit.zoom, orbit.zoom, orbit.zoom]}>
          <ViroModel scene={scene} onError={onError} />
        </ViroNode>
      </ViroNode>
    </ViroScene>
  );
}

export function DeviceModelView(props: ModelViewProps): ReactNode {
  return (
    <ViewPropsContext value={props}>
      <Viro3DSceneNavigator
        // Viro types `scene` as an instance, but instantiates it as a component.
        initialScene={{ scene: ModelViewScene as unknown as ViroScene }}
        hdrEnabled={false}
        style={{ flex: 1 }}
      />
    </ViewPropsContext>
  );
}
