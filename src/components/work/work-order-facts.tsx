import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PRIORITIES } from '@/components/alarms/priority-badge';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useOrganization } from '@/hooks/organization/use-organization';
import { useDateFormat } from '@/hooks/use-date-format';
import { formatMoney } from '@/lib/money';
import type { WorkOrder } from '@/lib/work/queries';

export function WorkOrderFacts({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const { assignees, started_at, completed_by, is_training_run } = workOrder;
  const priority = PRIORITIES.find((level) => level === workOrder.priority);
  const facts = [
    [t('work.assignees'), assignees.map((user) => user.display_name).join(t('common.listSeparator'))],
    [t('work.procedure'), t('procedures.version', { version: workOrder.procedure_version })],
    [t('work.priority'), !is_training_run && priority && t(`work.priorities.${priority}`)],
    [t('work.started'), started_at && formatTimestamp(started_at)],
    [t('work.labour'), completed_by && t('work.hours', { hours: workOrder.labour_hours })],
    [t('work.rate'), workOrder.rate_per_hour && <RateText rate={workOrder.rate_per_hour} />],
  ] as const;

  return (
    <Card>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} className="flex-row justify-between gap-4">
            <Text color="muted" className="shrink-0">
              {label}
            </Text>
            <Text variant="strong" className="shrink">
              {value}
            </Text>
          </View>
        ))}
    </Card>
  );
}

/** Only management receives a rate, and only management may read the currency. */
function RateText({ rate }: { rate: string }) {
  const currency = useOrganization().data?.currency;
  return currency ? formatMoney(rate, currency) : rate;
}

export function WorkOrderHistory({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();

  if (workOrder.activities.length === 0) return null;
  return (
    <Section title={t('work.history')}>
      <Card>
        {workOrder.activities.map(({ id, kind, actor, occurred_at, note, previous_times }) => (
          <View key={id}>
            <View className="flex-row items-baseline gap-3">
              <Text className="flex-1">{t(`work.activities.${kind}`, { name: actor.display_name })}</Text>
              <Text variant="caption" color="muted">
                {formatTimestamp(occurred_at)}
              </Text>
            </View>
            {previous_times && (
              <Text variant="caption" color="muted">
                {t('work.previousTimes', {
                  start: formatTimestamp(previous_times.started_at),
                  end: formatTimestamp(previous_times.completed_at),
                })}
              </Text>
            )}
            {note ? (
              <Text variant="caption" color="muted">
                {note}
              </Text>
            ) : null}
          </View>
        ))}
      </Card>
    </Section>
  );
}
