import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RangeChart } from '@/components/charts/range-chart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useWorkTrends } from '@/hooks/work/use-work-trends';
import { getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { formatValue } from '@/lib/tag-values';
import type { WorkOrder } from '@/lib/work/queries';

type WorkOrderProps = { workOrder: WorkOrder };

/** The tags of a completed order, before, during and after the work. */
export function WorkTrends({ workOrder }: WorkOrderProps): ReactNode {
  const { t } = useTranslation();
  const isEmployee = useHasRole(EMPLOYEE_ROLES);
  const mayHaveTags =
    workOrder.device ?? workOrder.linked_alarm ?? workOrder.steps.find((step) => step.tag_id);
  // Only the server sets `completed_by`.
  const isSynced = workOrder.completed_by !== null;

  if (workOrder.state !== 'completed' || !isEmployee || !mayHaveTags) return null;
  if (!isSynced) return <Notice icon="chart" text={t('verification.trend.notSynced')} />;
  return <TrendSection workOrder={workOrder} />;
}

function TrendSection({ workOrder }: WorkOrderProps) {
  const { t } = useTranslation();
  const { data: trends, error, refetch } = useWorkTrends(workOrder);
  const [selectedId, setSelectedId] = useState<string>();
  const title = t('verification.trend.title');

  if (!trends) {
    return (
      <Section title={title}>
        {error ? (
          <Notice icon="chart" text={getErrorMessage(error)}>
            <Button isCompact variant="plain" label={t('common.retry')} onPress={() => refetch()} />
          </Notice>
        ) : (
          <Skeleton>
            <SkeletonBlock className="h-72" />
          </Skeleton>
        )}
      </Section>
    );
  }
  const tag = trends.tags.find(({ id }) => id === selectedId) ?? trends.tags[0];
  if (!tag) return null;
  const workTimes = [workOrder.started_at, workOrder.completed_at].flatMap((time) =>
    time ? Date.parse(time) : [],
  );

  return (
    <Section title={title}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5 -my-1 grow-0">
        <View className="flex-row gap-2 px-5 py-1">
          {trends.tags.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === tag.id} onPress={() => setSelectedId(id)} />
          ))}
        </View>
      </ScrollView>
      <Card>
        <View className="flex-row gap-3">
          <Figure label={t('verification.trend.atStart')} tag={tag} value={tag.value_at_start} />
          <Figure label={t('verification.trend.atCompletion')} tag={tag} value={tag.value_at_completion} />
        </View>
        <RangeChart
          tag={tag}
          range={{ startTime: Date.parse(trends.start_time), endTime: Date.parse(trends.end_time) }}
          workPeriod={{ startTime: Math.min(...workTimes), endTime: Math.max(...workTimes) }}
        />
        <Text variant="caption" color="muted">
          {t('verification.trend.legend')}
        </Text>
      </Card>
    </Section>
  );
}

type FigureProps = { label: string; tag: Schemas['TagComparison']; value: number | null };

function Figure({ label, tag, value }: FigureProps) {
  return (
    <View className="flex-1 items-start">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="title" isNumeric>
        {value === null ? '—' : formatValue(value, tag)}
      </Text>
    </View>
  );
}
