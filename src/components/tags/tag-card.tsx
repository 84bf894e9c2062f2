import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/card';
import { IconTile } from '@/components/ui/status-pill';
import type { Schemas } from '@/lib/api/types';

import { LiveValue } from './live-value';

export function TagCard({
  tag,
  hasDeviceName = true,
}: {
  tag: Schemas['Tag'];
  hasDeviceName?: boolean;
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
    </Card>
  );
}
