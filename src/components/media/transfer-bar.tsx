import type { ReactNode } from 'react';
import { View } from 'react-native';

export function TransferBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 w-full overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-foreground" style={{ width: `${percent}%` }} />
    </View>
  );
}
