import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';

const MAX_SCALE = 6;
const STEP_SCALE = 2.5;

/** Zooms its child by pinch, double tap or button, and pans it within its own bounds. */
export function ZoomView({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // In the child's unscaled points, so that zooming keeps the centre of the view in place.
  const offset = useSharedValue({ x: 0, y: 0 });

  const getClampedOffset = () => {
    'worklet';
    const overflow = (1 - 1 / scale.get()) / 2;
    const [maxX, maxY] = [size.get().width * overflow, size.get().height * overflow];
    return { x: clamp(offset.get().x, -maxX, maxX), y: clamp(offset.get().y, -maxY, maxY) };
  };
  const toggleZoom = () => {
    'worklet';
    if (scale.get() === 1) offset.set({ x: 0, y: 0 });
    scale.set(withTiming(scale.get() > 1 ? 1 : STEP_SCALE));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = getClampedOffset();
      offset.set({ x: x + changeX / scale.get(), y: y + changeY / scale.get() });
    }),
    Gesture.Tap().numberOfTaps(2).onEnd(toggleZoom),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getClampedOffset();
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ flex: 1 }}>
          <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 end-5">
        <IconButton icon="zoom" variant="fill" label={t('media.zoom')} onPress={toggleZoom} />
      </View>
    </View>
  );
}
