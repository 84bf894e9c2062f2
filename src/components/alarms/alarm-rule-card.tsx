import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { MANAGEMENT_ROLES, RESPONDER_ROLES } from '@/constants/roles';
import { useUnshelveAlarm } from '@/hooks/alarms/use-shelving';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { describeRule, describeTag } from '@/lib/tag-values';

import { PriorityBadge } from './priority-badge';

type AlarmRuleCardProps = { alarm: Schemas['Alarm']; hasTagName?: boolean };

export function AlarmRuleCard({ alarm, hasTagName = true }: AlarmRuleCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const openEditor = () => navigation.navigate('AlarmEditor', { alarmId: alarm.id });
  const openTag = hasTagName ? () => navigation.navigate('Tag', { tagId: alarm.tag_id }) : undefined;

  return (
    <Card>
      <CardHeader
        leading={<PriorityBadge priority={alarm.priority} />}
        title={alarm.name}
        subtitle={hasTagName ? `${describeTag(alarm.tag)}\n${describeRule(alarm)}` : describeRule(alarm)}
        trailing={!alarm.enabled && <StatusPill label={t('tags.off')} />}
        onPress={canEdit ? openEditor : openTag}
      />
      <ShelvingDetails alarm={alarm} />
    </Card>
  );
}

/** Who shelved `alarm`, why and until when. Empty if it is not shelved. */
export function ShelvingDetails({ alarm }: { alarm: Schemas['Alarm'] }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const canUnshelve = useHasRole(RESPONDER_ROLES);
  const unshelveAlarm = useUnshelveAlarm();

  if (!alarm.shelved_until) return null;
  return (
    <View className="gap-1.5">
      <Text>{alarm.shelve_reason}</Text>
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <Text variant="caption" color="muted" className="min-w-28 flex-1">
          {t('alarms.shelving.until', {
            name: alarm.shelved_by_name,
            time: formatTimestamp(alarm.shelved_until),
          })}
        </Text>
        {canUnshelve && (
          <Button
            isCompact
            variant="secondary"
            icon="bell"
            label={t('alarms.shelving.unshelve')}
            isLoading={unshelveAlarm.isPending}
            onPress={() => unshelveAlarm.mutate(alarm.id)}
          />
        )}
      </View>
    </View>
  );
}
