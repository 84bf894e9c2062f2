import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** Sits on the top end corner of its parent. Red is for alarms only. */
export function CountBadge({ count, isAlert = false }: { count: number; isAlert?: boolean }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={`absolute -top-1 end-0 h-[17px] min-w-[17px] items-center justify-center rounded-full px-1 ${isAlert ? 'bg-priority-1' : 'bg-foreground'}`}
    >
      <Text variant="micro" color={isAlert ? 'paper' : 'background'} isNumeric allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
