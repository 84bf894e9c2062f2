import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Sparkline } from '@/components/charts/sparkline';
import { Card, CardHeader } from '@/components/ui/card';
import { IconTile } from '@/components/ui/status-pill';
import type { Schemas } from '@/lib/api/types';
import { DAY_MS } from '@/lib/time-range';

import { LiveValue } from './live-value';

export function TagCard({
  tag,
  hasDeviceName = true,
  hasSparkline = false,
}: {
  tag: Schemas['Tag'];
  hasDeviceName?: boolean;
  hasSparkline?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeader
        leading={<IconTile icon="sensor" />}
        title={tag.name}
        subtitle={hasDeviceName ? tag.device_name : null}
        trailing={<LiveValue tag={tag} />}
        onPress={() => navigation.navigate('Tag', { tagId: tag.id })}
      />
      {hasSparkline && tag.data_type === 'number' && (
        <Sparkline tagId={tag.id} durationMs={DAY_MS} height={32} />
      )}
    </Card>
  );
}
