import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  return (
    <View className="gap-3">
      <View className={`flex-row items-center gap-3 ${action ? '-my-1.5' : 'pt-2'}`}>
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
