import { useLinkTo, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { IconTile, type Tone } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useStaffingGaps } from '@/hooks/team/use-users';
import { useDateFormat } from '@/hooks/use-date-format';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { Schemas } from '@/lib/api/types';

type StaffingGaps = Schemas['StaffingGaps'];

export function countGaps(gaps: StaffingGaps | undefined): number {
  return gaps ? gaps.work_order_count + gaps.alarm_count : 0;
}

export function StaffingGapNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: gaps, refetch } = useStaffingGaps();
  const count = countGaps(gaps);
  useRefetchOnFocus(refetch);

  if (count === 0) return null;
  return (
    <Touchable className="min-h-12" onPress={() => navigation.navigate('StaffingGaps')}>
      <Notice
        tone="warning"
        icon="warning"
        text={`${t('team.gaps.summary', { count })} ${t('team.gaps.review')}`}
      />
    </Touchable>
  );
}

/** Each card opens the screen where a person is assigned. */
export function StaffingGapCards({ gaps, tone }: { gaps: StaffingGaps; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { formatTimestamp } = useDateFormat();
  const unlistedCount = countGaps(gaps) - gaps.work_orders.length - gaps.alarms.length;
  const chevron = <Icon name="forward" size={18} color="muted" />;

  return (
    <>
      {gaps.alarms.map(({ id, name, priority }) => (
        <Card key={id}>
          <CardHeader
            leading={<IconTile icon="alarm" tone={tone} />}
            title={name}
            subtitle={t('team.gaps.alarm', { priority })}
            trailing={chevron}
            onPress={() => navigation.navigate('AlarmEditor', { alarmId: id })}
          />
        </Card>
      ))}
      {gaps.work_orders.map(({ id, title, reference, due_at }) => (
        <Card key={id}>
          <CardHeader
            leading={<IconTile icon="work" tone={tone} />}
            title={title}
            subtitle={t('team.gaps.workOrder', { reference, time: formatTimestamp(due_at) })}
            trailing={chevron}
            onPress={() => linkTo(`/work-orders/${id}`)}
          />
        </Card>
      ))}
      {unlistedCount > 0 && (
        <Text color="muted" isCentered>
          {t('team.gaps.more', { amount: unlistedCount })}
        </Text>
      )}
    </>
  );
}
