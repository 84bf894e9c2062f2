import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { MeshView } from '@/components/models/mesh-view';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { Schemas } from '@/lib/api/types';
import { buildAssetScene } from '@/lib/hmi/assets';
import { computeGaugeArc, formatReading, type Reading } from '@/lib/hmi/reading';

type FaceProps = { reading: Reading };

const GAUGE_RADIUS = 50;
const FACE_HEIGHT = 100;
const MAX_LARGE_TEXT_LENGTH = 5;

function ValueText({ reading, isCentered = false }: FaceProps & { isCentered?: boolean }) {
  return (
    <Text
      variant={reading.text.length > MAX_LARGE_TEXT_LENGTH ? 'heading' : 'title'}
      color={reading.isLive ? 'foreground' : 'muted'}
      isCentered={isCentered}
      isNumeric
      numberOfLines={isCentered ? 1 : 3}
      adjustsFontSizeToFit
    >
      {reading.text}
    </Text>
  );
}

function ValueWithUnit({ reading, isCentered }: FaceProps & { isCentered?: boolean }) {
  return (
    <>
      <ValueText reading={reading} isCentered={isCentered} />
      {reading.unit ? (
        <Text variant="caption" color="muted" isCentered={isCentered} isNumeric numberOfLines={1}>
          {reading.unit}
        </Text>
      ) : null}
    </>
  );
}

export function GaugeFace({ reading }: FaceProps): ReactNode {
  const colors = useColors();
  const { fraction, normalBand } = reading;
  const renderArc = ([start, end]: [number, number], radius: number, color: string, width: number) => (
    <Polyline
      points={computeGaugeArc(start, end, radius).flatMap(([x, y]) => [x, -y])}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );

  return (
    <View
      className="items-center justify-center self-center pt-6"
      style={{ width: 128, minHeight: FACE_HEIGHT }}
    >
      <Svg
        width={128}
        height={FACE_HEIGHT}
        viewBox="-64 -64 128 100"
        style={{ position: 'absolute', top: 0 }}
      >
        {renderArc([0, 1], GAUGE_RADIUS, colors.fill, 10)}
        {normalBand && fraction !== null && renderArc(normalBand, GAUGE_RADIUS + 10, colors.muted, 2)}
        {fraction !== null && renderArc([0, fraction], GAUGE_RADIUS, colors[reading.color], 10)}
      </Svg>
      <View className="w-[84px] pt-3">
        <ValueWithUnit reading={reading} isCentered />
      </View>
    </View>
  );
}

export function MeterFace({ reading }: FaceProps): ReactNode {
  const colors = useColors();
  const { fraction, normalBand } = reading;

  return (
    <View className="flex-row items-center gap-3" style={{ minHeight: FACE_HEIGHT }}>
      {(fraction !== null || !reading.isLive) && (
        <View className="h-[88px] flex-row gap-1">
          <View className="w-10 justify-end overflow-hidden rounded-xl bg-fill">
            <View style={{ height: `${(fraction ?? 0) * 100}%`, backgroundColor: colors[reading.color] }} />
          </View>
          {normalBand && fraction !== null && (
            <View
              className="absolute -end-1.5 w-0.5 rounded-full bg-muted"
              style={{ bottom: `${normalBand[0] * 100}%`, top: `${(1 - normalBand[1]) * 100}%` }}
            />
          )}
        </View>
      )}
      <View className="flex-1 ps-1">
        <ValueWithUnit reading={reading} />
      </View>
    </View>
  );
}

export function ModelFace({ widget, reading }: FaceProps & { widget: Schemas['ModelWidget'] }): ReactNode {
  const { parts } = buildAssetScene(widget, { reading, colors: useColors() });

  return (
    <View className="items-center">
      <View className="h-[104px] w-full items-center justify-center">
        <MeshView parts={parts} />
        {widget.config.asset === 'upload' && (
          <View className="absolute">
            <Icon name="model" size={44} />
          </View>
        )}
      </View>
      {widget.tag && <InlineValue reading={reading} />}
    </View>
  );
}

export function InlineValue({ reading }: FaceProps): ReactNode {
  return (
    <Text variant="heading" color={reading.isLive ? 'foreground' : 'muted'} isNumeric className="shrink">
      {formatReading(reading)}
    </Text>
  );
}
