import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import type { Panel, PanelShape } from '@/lib/ar/panels';
import { DEFAULT_ORBIT } from '@/lib/models/scene';

import { StandInModelView } from '../model-view';
import { Sprite, SPRITE_PIXELS_PER_METRE, type StandInNodeProps } from './sprite';

const FILL = { width: '100%', height: '100%' } as const;

const toPixels = (metres: number) => metres * SPRITE_PIXELS_PER_METRE;

function BoxContent({ shape }: { shape: Exclude<PanelShape, { type: 'line' }> }) {
  switch (shape.type) {
    case 'rectangle':
      return <View style={{ ...FILL, backgroundColor: shape.color }} />;
    case 'text': {
      const fontWeight = shape.isBold ? 'bold' : 'normal';
      const lineCount = Math.round(shape.height / shape.fontSize / 1.4);
      const style = {
        color: shape.color,
        fontSize: toPixels(shape.fontSize),
        fontWeight,
        textAlign: 'center',
      } as const;
      return (
        <Text numberOfLines={lineCount} allowFontScaling={false} style={style}>
          {shape.text}
        </Text>
      );
    }
    case 'image':
      return <Image source={{ uri: shape.uri }} alt="" contentFit="contain" style={FILL} />;
    case 'video':
      return (
        <View className="items-center justify-center bg-fill" style={FILL}>
          <Icon name={shape.isPlaying ? 'video' : 'play'} size={48} />
        </View>
      );
    case 'model':
      return (
        <StandInModelView scene={shape.scene} orbit={{ ...DEFAULT_ORBIT, zoom: 1.15 }} onError={() => {}} />
      );
  }
}

function Shape({ shape, panel }: { shape: PanelShape; panel: Panel }) {
  const getLeft = (x: number) => toPixels(panel.width / 2 + x);
  const getTop = (y: number) => toPixels(panel.height / 2 - y);

  if (shape.type === 'line') {
    return (
      <Svg width="100%" height="100%" style={{ position: 'absolute' }}>
        <Polyline
          points={shape.points.flatMap(([x, y]) => [getLeft(x), getTop(y)])}
          fill="none"
          stroke={shape.color}
          strokeWidth={toPixels(shape.thickness)}
          strokeLinecap="round"
        />
      </Svg>
    );
  }
  const { x, y, width, height } = shape;
  const box = {
    left: getLeft(x - width / 2),
    top: getTop(y + height / 2),
    width: toPixels(width),
    height: toPixels(height),
  };
  return (
    <View className="absolute justify-center" style={box}>
      <BoxContent shape={shape} />
    </View>
  );
}

export function PanelNode(props: StandInNodeProps<'panel'>): ReactNode {
  const { node, pose } = props;

  return (
    <Sprite {...props}>
      <View
        // Journeys read where the panel stands in the plant.
        testID={`ar-panel-at:${pose.x.toFixed(2)},${pose.y.toFixed(2)},${pose.z.toFixed(2)}`}
        style={{ width: toPixels(node.width), height: toPixels(node.height) }}
      >
        {node.shapes.map((shape, index) => (
          <Shape key={index} shape={shape} panel={node} />
        ))}
      </View>
    </Sprite>
  );
}
