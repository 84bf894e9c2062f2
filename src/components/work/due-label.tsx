import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import { getDueGroup, isOpen } from '@/lib/work/due-groups';
import type { WorkOrderSummary } from '@/lib/work/queries';

export function DueLabel({ workOrder }: { workOrder: WorkOrderSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useDateFormat();
  const currentTime = useCurrentTime(60_000);
  const { due_at, completed_at } = workOrder;
  const isOverdue = isOpen(workOrder) && getDueGroup(workOrder, currentTime) === 'overdue';
  const color = isOverdue ? 'error' : 'muted';

  const getText = () => {
    if (completed_at) return t('work.doneAt', { time: formatTimestamp(completed_at) });
    if (workOrder.is_training_run) return t('work.startedAt', { time: formatTimestamp(due_at) });
    const dayCount = differenceInCalendarDays(due_at, currentTime);
    if (dayCount === -1) return t('work.dueYesterday');
    if (dayCount === 0) return t('work.dueToday', { time: formatDate(due_at, 'HH:mm') });
    if (dayCount === 1) return t('work.dueTomorrow', { time: formatDate(due_at, 'HH:mm') });
    return t('work.dueAt', { time: formatTimestamp(due_at) });
  };

  return (
    <View className="flex-1 flex-row items-center gap-1.5">
      <Icon name="clock" size={16} color={color} />
      <Text variant={isOverdue ? 'label' : 'caption'} color={color} className="shrink">
        {getText()}
      </Text>
    </View>
  );
}
