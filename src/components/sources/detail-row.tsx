import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <Text variant="caption" color="muted" className="w-24">
        {label}
      </Text>
      <Text selectable variant="label" className="flex-1">
        {value}
      </Text>
    </View>
  );
}
