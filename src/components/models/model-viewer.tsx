import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useColors } from '@/hooks/use-colors';
import { DEFAULT_ORBIT, type ModelScene } from '@/lib/models/scene';
import { getServices } from '@/services/registry';

import { MeshView } from './mesh-view';

const RADIANS_PER_POINT = 0.01;
const YAW_STEP = Math.PI / 6;
const ZOOM_STEP = 1.25;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Fills its parent with a model that turns by drag and zooms by pinch, or by its buttons. */
export function ModelViewer({ scene, label }: { scene: ModelScene; label: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [orbit, setOrbit] = useState(DEFAULT_ORBIT);
  const [hasFailed, setHasFailed] = useState(false);
  const { ModelView } = getServices();

  const changeOrbit = ({ yaw = 0, pitch = 0, zoom = 1 }) =>
    setOrbit((current) => ({
      yaw: current.yaw + yaw,
      pitch: clamp(current.pitch + pitch, 0.1, 1.3),
      zoom: clamp(current.zoom * zoom, 0.5, 4),
    }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      changeOrbit({ yaw: changeX * RADIANS_PER_POINT, pitch: changeY * RADIANS_PER_POINT }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeOrbit({ zoom: scaleChange }));
  const controls = [
    { icon: 'rotateLeft', name: 'turnLeft', change: { yaw: -YAW_STEP } },
    { icon: 'remove', name: 'zoomOut', change: { zoom: 1 / ZOOM_STEP } },
    { icon: 'add', name: 'zoomIn', change: { zoom: ZOOM_STEP } },
    { icon: 'rotateRight', name: 'turnRight', change: { yaw: YAW_STEP } },
  ] as const;

  if (hasFailed) {
    return (
      <View className="flex-1 justify-center p-5">
        <Notice tone="error" text={t('hmi.modelNotDisplayable')} />
      </View>
    );
  }
  return (
    <View className="flex-1">
      <View className="flex-1">
        {scene.file ? (
          <ModelView
            scene={scene}
            orbit={orbit}
            backgroundColor={colors.card}
            onError={() => setHasFailed(true)}
          />
        ) : (
          <MeshView parts={scene.parts} orbit={orbit} />
        )}
        <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
          <View
            accessible
            role="img"
            aria-label={label}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
      </View>
      <View className="flex-row justify-center gap-3 p-3" style={{ direction: 'ltr' }}>
        {controls.map(({ icon, name, change }) => (
          <IconButton
            key={icon}
            icon={icon}
            variant="fill"
            label={t(`hmi.${name}`)}
            onPress={() => changeOrbit(change)}
          />
        ))}
      </View>
    </View>
  );
}
