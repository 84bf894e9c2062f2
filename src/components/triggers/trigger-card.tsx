import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import { getMeterFraction, type Trigger } from '@/lib/triggers/ordering';

const KIND_ICONS = { alarm: 'alarm', calendar: 'calendar', meter: 'gauge' } as const;

export function TriggerCard({ trigger }: { trigger: Trigger }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const { interval, interval_unit, open_work_orders } = trigger;
  const [openOrder] = open_work_orders;
  const moreCount = open_work_orders.length - 1;
  const rule =
    interval && interval_unit
      ? t(`triggers.every.${interval_unit}`, { count: interval })
      : t('triggers.whenAlarm', { name: trigger.alarm_name });
  const assigneeNames = trigger.assignees.map((user) => user.display_name).join(t('common.listSeparator'));

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={KIND_ICONS[trigger.kind]} tone={trigger.enabled ? 'info' : 'neutral'} />}
        title={trigger.procedure_title}
        subtitle={`${rule}\n${[trigger.device_name, assigneeNames].filter(Boolean).join(' · ')}`}
        trailing={canEdit && <Icon name="forward" size={20} color="muted" />}
        onPress={canEdit ? () => navigation.navigate('TriggerEditor', { triggerId: trigger.id }) : undefined}
      />
      {trigger.blocker && (
        <Notice tone="warning" icon="warning" text={t(`triggers.blockers.${trigger.blocker}`)} />
      )}
      {trigger.enabled && !trigger.blocker && <NextOrder trigger={trigger} />}
      {openOrder && (
        <Button
          isCompact
          variant="secondary"
          icon="work"
          label={t(moreCount > 0 ? 'triggers.openOrders' : 'triggers.openOrder', {
            reference: openOrder.reference,
            moreCount,
          })}
          onPress={() => navigation.navigate('WorkOrder', { workOrderId: openOrder.id })}
        />
      )}
    </Card>
  );
}

function NextOrder({ trigger }: { trigger: Trigger }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useDateFormat();
  const currentTime = useCurrentTime();

  if (trigger.next_occurrence_at) {
    const duration = formatDuration(Date.parse(trigger.next_occurrence_at) - currentTime);
    return (
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {t('triggers.nextOrder', { time: formatDate(trigger.next_occurrence_at, 'EEE d MMM HH:mm') })}
        </Text>
        <StatusPill label={t('triggers.timeLeft', { duration })} />
      </View>
    );
  }
  if (trigger.kind !== 'meter') return null;
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-fill">
        <View
          className="h-full rounded-full bg-foreground"
          style={{ width: `${100 * getMeterFraction(trigger)}%` }}
        />
      </View>
      <Text variant="label">
        {t('triggers.progress', { usage: Math.floor(trigger.meter_progress), interval: trigger.interval })}
      </Text>
    </View>
  );
}
