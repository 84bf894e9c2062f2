import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { CARD_SHADOW } from '@/constants/colors';

export function MapTitle({ title }: { title: string }): ReactNode {
  return (
    <View className="min-h-12 flex-1 justify-center rounded-full bg-card px-5" style={CARD_SHADOW}>
      <Text role="heading" variant="heading" numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}
