import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AcknowledgeButton } from '@/components/alarms/acknowledge-button';
import { AlarmHistory } from '@/components/alarms/alarm-history';
import { PriorityBadge } from '@/components/alarms/priority-badge';
import { TagTrend } from '@/components/charts/tag-trend';
import { LiveValue } from '@/components/tags/live-value';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { Card, CardHeader } from '@/components/ui/card';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { StatusPill } from '@/components/ui/status-pill';
import { MANAGEMENT_ROLES, RESPONDER_ROLES } from '@/constants/roles';
import { useAlarmEvent } from '@/hooks/alarms/use-alarm-events';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import { getAlarmLimit } from '@/lib/alarm-limits';
import type { Schemas } from '@/lib/api/types';
import { describeTag } from '@/lib/tag-values';

export function AlarmEventScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('alarms.alarm')}
      query={useAlarmEvent(route.params.eventId)}
      skeleton={<DetailSkeleton />}
    >
      {(event) => <EventDetail event={event} />}
    </QueryScreen>
  );
}

function EventDetail({ event }: { event: Schemas['AlarmEvent'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useDateFormat();
  const activeDuration = formatDuration(useCurrentTime() - Date.parse(event.triggered_at));
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const canAcknowledge = useHasRole(RESPONDER_ROLES) && !event.ack_at;
  const { tag } = event;

  return (
    <Screen
      title={t('alarms.alarm')}
      actions={
        <ActionSheetButton
          title={event.alarm_name}
          actions={[
            {
              icon: 'sensor',
              label: t('alarms.openTag'),
              onPress: () => navigation.navigate('Tag', { tagId: tag.id }),
            },
            canEdit && {
              icon: 'edit',
              label: t('alarms.editAlarm'),
              onPress: () => navigation.navigate('AlarmEditor', { alarmId: event.alarm_id }),
            },
          ]}
        />
      }
      footer={canAcknowledge && <AcknowledgeButton eventId={event.id} className="flex-1" />}
    >
      <ScrollContent>
        <CardHeader
          leading={<PriorityBadge priority={event.priority} size={42} />}
          title={event.alarm_name}
          subtitle={describeTag(tag)}
        />
        <Card>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <LiveValue tag={tag} isLarge />
            {event.cleared_at ? (
              <StatusPill label={t('alarms.cleared')} />
            ) : (
              <StatusPill tone="error" label={t('alarms.activePill', { duration: activeDuration })} />
            )}
          </View>
          {tag.data_type !== 'string' && <TagTrend tag={tag} limit={getAlarmLimit(event)} />}
        </Card>
        <AlarmHistory alarmId={event.alarm_id} />
      </ScrollContent>
    </Screen>
  );
}
