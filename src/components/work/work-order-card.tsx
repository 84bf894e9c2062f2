import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card, CardHeader } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDetailLink } from '@/hooks/use-detail-pane';
import { useLatestSummary } from '@/hooks/work/use-work-orders';
import { isOpen } from '@/lib/work/due-groups';
import type { WorkOrderSummary } from '@/lib/work/queries';

import { DueLabel } from './due-label';

const MAX_AVATAR_COUNT = 3;

const STATE_APPEARANCES = {
  draft: { tone: 'neutral', icon: 'edit' },
  assigned: { tone: 'warning', icon: 'work' },
  in_progress: { tone: 'info', icon: 'wrench' },
  completed: { tone: 'success', icon: 'checkCircle' },
  cancelled: { tone: 'neutral', icon: 'close' },
} as const;

type CardProps = { workOrder: WorkOrderSummary };

/** A card that opens its work order. */
export function WorkOrderCard({ workOrder }: CardProps): ReactNode {
  const { openDetail, cardClassName } = useDetailLink({
    name: 'WorkOrder',
    params: { workOrderId: workOrder.id },
  });
  const latestSummary = useLatestSummary(workOrder);
  return (
    <Touchable onPress={openDetail}>
      <WorkOrderOverview workOrder={latestSummary} className={cardClassName} />
    </Touchable>
  );
}

export function WorkOrderOverview({ workOrder, className }: CardProps & { className?: string }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon } = STATE_APPEARANCES[workOrder.state];
  const doneCount = workOrder.completed_step_ids.length;
  const hiddenAssigneeCount = workOrder.assignees.length - MAX_AVATAR_COUNT;
  const subject = workOrder.is_training_run ? t('procedures.training') : workOrder.device_name;

  return (
    <Card className={className}>
      <CardHeader
        leading={<IconTile icon={workOrder.is_training_run ? 'training' : icon} tone={tone} />}
        title={workOrder.title}
        subtitle={[workOrder.reference, subject].filter(Boolean).join(' · ')}
        trailing={<StatusPill label={t(`work.states.${workOrder.state}`)} tone={tone} />}
      />
      <View className="flex-row items-center gap-3">
        <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-fill">
          <View
            className="h-full rounded-full bg-foreground"
            style={{ width: `${(100 * doneCount) / workOrder.step_count}%` }}
          />
        </View>
        <Text variant="caption" color="muted">
          {t('work.progress', { done: doneCount, total: workOrder.step_count })}
        </Text>
      </View>
      <View className="min-h-7 flex-row items-center gap-2">
        <DueLabel workOrder={workOrder} />
        {isOpen(workOrder) && (workOrder.priority === 1 || workOrder.priority === 2) && (
          <StatusPill
            label={t(`work.priorities.${workOrder.priority}`)}
            tone={workOrder.priority === 1 ? 'error' : 'neutral'}
          />
        )}
        <View className="flex-row items-center gap-0.5">
          {workOrder.assignees.slice(0, MAX_AVATAR_COUNT).map((user) => (
            <Avatar key={user.id} name={user.display_name} size={28} />
          ))}
          {hiddenAssigneeCount > 0 && (
            <Text variant="caption" color="muted" isNumeric>{`+${hiddenAssigneeCount}`}</Text>
          )}
        </View>
      </View>
    </Card>
  );
}

export function WorkOrdersSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-3 w-1/5" />
      {[0, 1, 2].map((index) => (
        <Card key={index} className="!gap-5">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-11 w-11" />
            <SkeletonBlock className="h-4 w-1/2" />
          </View>
          <SkeletonBlock className="h-1.5" />
          <SkeletonBlock className="h-3 w-1/3" />
        </Card>
      ))}
    </Skeleton>
  );
}
