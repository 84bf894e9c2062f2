import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import { useMyWorkOrders, useWorkOrders } from '@/hooks/work/use-work-orders';
import { getDueGroup } from '@/lib/work/due-groups';
import type { WorkOrderSummary } from '@/lib/work/queries';

import type { WorkFilter } from './work-filter';
import { WorkOrderCard, WorkOrdersSkeleton } from './work-order-card';

type ListProps = { view: 'mine' | 'team'; filter: WorkFilter; searchText: string };

export function WorkOrderList(props: ListProps): ReactNode {
  return props.view === 'mine' && props.filter.state === 'open' ? (
    <MyOpenList {...props} />
  ) : (
    <ServerList {...props} />
  );
}

/** Filtered on the phone, so that search works offline. */
function MyOpenList(props: ListProps) {
  const query = useMyWorkOrders();
  const isMatch = ({ reference, title, device_name, priority }: WorkOrderSummary) =>
    [reference, title, device_name].join('\n').toLowerCase().includes(props.searchText.toLowerCase()) &&
    (props.filter.priority ?? priority) === priority;
  return <GroupedList {...props} query={{ ...query, data: query.data?.filter(isMatch) }} />;
}

function ServerList(props: ListProps) {
  const userId = useCurrentUser().id;
  const scope = props.view === 'mine' ? { assignee_id: userId } : { is_training_run: false };
  const query = useWorkOrders({ ...props.filter, ...scope, q: props.searchText || undefined });
  return <GroupedList {...props} query={query} />;
}

function GroupedList({
  view,
  filter,
  searchText,
  query,
}: ListProps & Pick<ComponentProps<typeof ItemList<WorkOrderSummary>>, 'query'>) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const currentTime = useCurrentTime(60_000);
  const isHistory = filter.state === 'completed' || filter.state === 'cancelled';
  const isFiltered = Boolean(searchText) || filter.state !== 'open' || filter.priority !== undefined;

  const getGroupTitle = (workOrder: WorkOrderSummary) =>
    isHistory
      ? formatDate(workOrder.due_at, 'LLLL yyyy')
      : t(`work.groups.${getDueGroup(workOrder, currentTime)}`);

  const renderWorkOrder = (workOrder: WorkOrderSummary, index: number) => {
    const previous = query.data?.[index - 1];
    const title = getGroupTitle(workOrder);
    return (
      <View className="gap-2.5">
        {(!previous || getGroupTitle(previous) !== title) && (
          <Text role="heading" variant="label" color="muted" className="pt-1">
            {title}
          </Text>
        )}
        <WorkOrderCard workOrder={workOrder} />
      </View>
    );
  };

  return (
    <ItemList
      query={query}
      renderItem={renderWorkOrder}
      skeleton={<WorkOrdersSkeleton />}
      emptyState={
        isFiltered ? (
          <EmptyState icon="search" title={t('common.noMatchesTitle')} body={t('work.empty.filteredBody')} />
        ) : (
          <EmptyState icon="work" title={t(`work.empty.${view}Title`)} body={t(`work.empty.${view}Body`)} />
        )
      }
    />
  );
}
