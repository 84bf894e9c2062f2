import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AcknowledgeButton, NoteField } from '@/components/alarms/acknowledge-button';
import { AlarmHistory } from '@/components/alarms/alarm-history';
import { ShelvingDetails } from '@/components/alarms/alarm-rule-card';
import { PriorityBadge } from '@/components/alarms/priority-badge';
import { ShelveButton } from '@/components/alarms/shelve-button';
import { TagTrend } from '@/components/charts/tag-trend';
import { DeviceLocationActions } from '@/components/map/location-actions';
import { ShareButton } from '@/components/messages/share-button';
import { LiveValue } from '@/components/tags/live-value';
import { WorkOrderTile } from '@/components/tags/work-order-tile';
import { AlarmWork } from '@/components/triggers/alarm-work';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { Card, CardHeader } from '@/components/ui/card';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { MANAGEMENT_ROLES, RESPONDER_ROLES } from '@/constants/roles';
import { useAlarmEvent } from '@/hooks/alarms/use-alarm-events';
import { useAlarm } from '@/hooks/alarms/use-alarms';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import { getEventRange } from '@/lib/alarm-events';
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
      {(event) => <EventDetail key={event.id} event={event} />}
    </QueryScreen>
  );
}

function EventDetail({ event }: { event: Schemas['AlarmEvent'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useDateFormat();
  const currentTime = useCurrentTime();
  const activeDuration = formatDuration(currentTime - Date.parse(event.triggered_at));
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const canRespond = useHasRole(RESPONDER_ROLES);
  // Undefined once the alarm has been deleted.
  const { data: alarm } = useAlarm(event.alarm_id);
  const canAcknowledge = canRespond && !event.ack_at && !event.is_shelved;
  const canShelve = canRespond && alarm?.enabled && !alarm.shelved_until;
  const [note, setNote] = useState('');
  const { tag } = event;

  return (
    <Screen
      title={t('alarms.alarm')}
      actions={
        <>
          <ShareButton card={{ kind: 'alarm_event', id: event.id, title: event.alarm_name }} />
          <ActionSheetButton
            title={event.alarm_name}
            actions={[
              {
                icon: 'sensor',
                label: t('alarms.openTag'),
                onPress: () => navigation.navigate('Tag', { tagId: tag.id }),
              },
              canEdit &&
                Boolean(alarm) && {
                  icon: 'edit',
                  label: t('alarms.editAlarm'),
                  onPress: () => navigation.navigate('AlarmEditor', { alarmId: event.alarm_id }),
                },
              canEdit &&
                Boolean(alarm) && {
                  icon: 'wrench',
                  label: t('triggers.automate'),
                  onPress: () => navigation.navigate('TriggerEditor', { alarmId: event.alarm_id }),
                },
            ]}
          />
        </>
      }
      footer={
        (canShelve || canAcknowledge) && (
          <>
            {canShelve && (
              <ShelveButton alarmId={event.alarm_id} className={canAcknowledge ? '' : 'flex-1'} />
            )}
            {canAcknowledge && <AcknowledgeButton eventIds={[event.id]} note={note} className="flex-1" />}
          </>
        )
      }
    >
      <ScrollContent>
        <CardHeader
          leading={<PriorityBadge priority={event.priority} size={42} />}
          title={event.alarm_name}
          subtitle={describeTag(tag)}
        />
        {alarm?.shelved_until && (
          <Card>
            <ShelvingDetails alarm={alarm} />
          </Card>
        )}
        <Card>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <LiveValue tag={tag} isLarge />
            {event.cleared_at ? (
              <StatusPill label={t('alarms.cleared')} />
            ) : (
              <StatusPill tone="error" label={t('alarms.activePill', { duration: activeDuration })} />
            )}
          </View>
          <TagTrend tag={tag} limit={getAlarmLimit(event)} initialRange={getEventRange(event, currentTime)} />
        </Card>
        <DeviceLocationActions deviceId={tag.device_id}>
          {canEdit && (
            <WorkOrderTile
              deviceId={tag.device_id ?? undefined}
              alarmEventId={event.id}
              priority={event.priority}
            />
          )}
        </DeviceLocationActions>
        {event.corrective_action ? (
          <Card className="!gap-1">
            <Text role="heading" variant="strong">
              {t('alarms.correctiveAction')}
            </Text>
            <Text>{event.corrective_action}</Text>
          </Card>
        ) : null}
        {canRespond && <AlarmWork event={event} />}
        {canAcknowledge && <NoteField value={note} onChange={setNote} />}
        <AlarmHistory alarmId={event.alarm_id} />
      </ScrollContent>
    </Screen>
  );
}
