import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { TagTrend } from '@/components/charts/tag-trend';
import type { ChartLimit } from '@/components/charts/trend-chart';
import { LiveValue } from '@/components/tags/live-value';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAlarmEvent } from '@/hooks/alarms/use-alarm-events';
import { useTargetActions } from '@/hooks/map/use-target-actions';
import { useTags } from '@/hooks/tags/use-tags';
import { useDateFormat } from '@/hooks/use-date-format';
import { getAlarmLimit } from '@/lib/alarm-limits';
import { getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { MapTarget } from '@/lib/map/geometry';
import type { TagFormat } from '@/lib/tag-values';

type TargetProps = { target: MapTarget };

export function TargetButtons({ target, onOpen }: TargetProps & { onOpen?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { navigateTo } = useTargetActions();
  return (
    <View className="flex-row gap-3">
      {onOpen && <Button variant="secondary" label={t('map.details')} onPress={onOpen} className="!px-6" />}
      <Button
        icon="navigate"
        label={t('map.navigate')}
        onPress={() => navigateTo(target)}
        className="flex-1"
      />
    </View>
  );
}

type DeviceDetailsProps = TargetProps & { deviceId: string; initialTagId?: string };

export function DeviceDetails({ deviceId, initialTagId, target }: DeviceDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: tags, error } = useTags({ device_id: deviceId });
  const [chosenTagId, setChosenTagId] = useState(initialTagId);
  const tag = tags?.find(({ id }) => id === chosenTagId) ?? tags?.[0];

  return (
    <>
      {!tags && <ReadingFallback error={error} />}
      {tags?.length === 0 && <Text color="muted">{t('map.noTags')}</Text>}
      {tag && <TagReading key={tag.id} tag={tag} />}
      {tags && tags.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-1">
          {tags.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === tag?.id} onPress={() => setChosenTagId(id)} />
          ))}
        </ScrollView>
      )}
      <TargetButtons target={target} onOpen={() => navigation.navigate('Device', { deviceId })} />
    </>
  );
}

export function AlarmDetails({ eventId, target }: TargetProps & { eventId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: event, error } = useAlarmEvent(eventId);
  return (
    <>
      {event ? (
        <TagReading tag={event.tag} limit={getAlarmLimit(event)} />
      ) : (
        <ReadingFallback error={error} />
      )}
      <TargetButtons target={target} onOpen={() => navigation.navigate('AlarmEvent', { eventId })} />
    </>
  );
}

export function WorkOrderDetails({
  workOrderId,
  dueAt,
  target,
}: TargetProps & { workOrderId: string; dueAt?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormat();
  return (
    <>
      {dueAt && <Text>{t('map.due', { time: formatTimestamp(dueAt) })}</Text>}
      <TargetButtons target={target} onOpen={() => navigation.navigate('WorkOrder', { workOrderId })} />
    </>
  );
}

export function MessageDetails({
  message,
  target,
}: TargetProps & { message: Schemas['MapMessage'] }): ReactNode {
  const navigation = useNavigation();
  const params = { conversationId: message.conversation_id, sequence: message.sequence };
  return <TargetButtons target={target} onOpen={() => navigation.navigate('Conversation', params)} />;
}

function TagReading({ tag, limit }: { tag: TagFormat & { id: string; name: string }; limit?: ChartLimit }) {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <Text color="muted" className="flex-1">
          {tag.name}
        </Text>
        <LiveValue tag={tag} isLarge />
      </View>
      {tag.data_type !== 'string' && <TagTrend tag={tag} limit={limit} hasRangeSelector={false} />}
    </View>
  );
}

function ReadingFallback({ error }: { error: Error | null }) {
  if (error) return <Notice text={getErrorMessage(error)} />;
  return (
    <Skeleton>
      <SkeletonBlock className="h-10 w-2/5 self-end" />
      <SkeletonBlock className="h-44" />
    </Skeleton>
  );
}
