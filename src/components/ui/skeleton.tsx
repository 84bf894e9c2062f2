import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { CARD_GAP } from '@/constants/layout';

import { Card } from './card';

/** Pulses its children while data loads. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: CARD_GAP }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`rounded-xl bg-fill ${className}`} />;
}

export function CardsSkeleton({ count = 4 }: { count?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center">
          <SkeletonBlock className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3 w-3/5" />
            <SkeletonBlock className="h-2.5 w-4/5" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-12 w-3/4" />
      <SkeletonBlock className="h-72" />
      <SkeletonBlock className="h-28" />
    </Skeleton>
  );
}

export function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <View key={index} className="gap-2">
          <SkeletonBlock className="h-3 w-1/4" />
          <SkeletonBlock className="h-14" />
        </View>
      ))}
    </Skeleton>
  );
}
