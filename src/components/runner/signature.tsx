import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

// The coordinate system of a stored signature, which is SVG path data.
const BOX = { width: 600, height: 360 };
const VIEW_BOX = `0 0 ${BOX.width} ${BOX.height}`;
// The server's limit, less room for one more command.
const MAX_PATH_LENGTH = 11_980;
const STROKE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type SignaturePadProps = { value: string; onChange: (value: string) => void };

/** Draws on the UI thread, and calls `onChange` at the end of each stroke. */
export function SignaturePad({ value, onChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(BOX.width);
  const path = useSharedValue(value);
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  useEffect(() => path.set(value), [path, value]);

  const addPoint = (x: number, y: number, startsStroke: boolean) => {
    'worklet';
    const scale = BOX.width / width;
    const point = `${Math.round(clamp(x * scale, 0, BOX.width))} ${Math.round(clamp(y * scale, 0, BOX.height))}`;
    if (path.get().length > MAX_PATH_LENGTH) return;
    path.set(`${path.get()}${startsStroke ? `M${point}` : ''}L${point}`);
  };
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x, y }) => addPoint(x, y, true))
    .onUpdate(({ x, y }) => addPoint(x, y, false))
    .onFinalize(() => scheduleOnRN(onChange, path.get()));

  return (
    <Card className="!gap-0 !p-0">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('verification.signature.pad')}
          collapsable={false}
          style={{ aspectRatio: BOX.width / BOX.height, direction: 'ltr', pointerEvents: 'box-only' }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            <AnimatedPath
              animatedProps={animatedProps}
              stroke={colors.foreground}
              strokeWidth={5}
              {...STROKE_PROPS}
            />
          </Svg>
        </View>
      </GestureDetector>
      <View className="mx-4 flex-row items-center border-t border-border">
        <Text variant="caption" color="muted" className="flex-1">
          {t('verification.signature.prompt')}
        </Text>
        <Button
          isCompact
          variant="plain"
          label={t('verification.signature.clear')}
          isDisabled={!value}
          onPress={() => onChange('')}
        />
      </View>
    </Card>
  );
}

export function SignatureImage({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={t('verification.signature.pad')} className="rounded-xl bg-fill">
      <Svg width={BOX.width / 4} height={BOX.height / 4} viewBox={VIEW_BOX}>
        <Path d={path} stroke={colors.foreground} strokeWidth={7} {...STROKE_PROPS} />
      </Svg>
    </View>
  );
}
