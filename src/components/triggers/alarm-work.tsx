import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { addHours } from 'date-fns/addHours';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProcedureOptions } from '@/components/procedures/procedure-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { WorkOrderCard } from '@/components/work/work-order-card';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useNewId } from '@/hooks/use-new-id';
import { useProcedure } from '@/hooks/work/use-procedures';
import { useCreateWorkOrder, useWorkOrders } from '@/hooks/work/use-work-orders';
import { getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { isOpen } from '@/lib/work/due-groups';
import { getWorkOrderQuery } from '@/lib/work/queries';

const DUE_AFTER_HOURS = 24;

type AlarmWorkProps = { event: Schemas['AlarmEvent'] };

/** The orders of `event` and the open orders of its alarm. Without an open one, it offers to raise one. */
export function AlarmWork({ event }: AlarmWorkProps): ReactNode {
  const { t } = useTranslation();
  const query = useWorkOrders({ alarm_id: event.alarm_id });
  const orders = query.data;

  return (
    <Section title={t('triggers.alarmWork')}>
      {!orders && <QueryFallback query={query} skeleton={<CardsSkeleton count={1} />} />}
      {orders
        ?.filter((order) => order.alarm_event_id === event.id || isOpen(order))
        .map((order) => (
          <WorkOrderCard key={order.id} workOrder={order} />
        ))}
      {orders && !orders.some(isOpen) && <RaiseActions event={event} lastOrderId={orders[0]?.id} />}
    </Section>
  );
}

function RaiseActions({ event, lastOrderId }: AlarmWorkProps & { lastOrderId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const id = useNewId();
  const { data: lastOrder } = useQuery({
    ...getWorkOrderQuery(lastOrderId ?? ''),
    enabled: Boolean(lastOrderId),
  });
  // Undefined once the procedure has been archived.
  const { data: lastProcedure } = useProcedure(lastOrder?.procedure_id);
  const [isChoosing, setIsChoosing] = useState(false);
  const createWorkOrder = useCreateWorkOrder();

  const raiseOrder = (procedureId: string) => {
    setIsChoosing(false);
    createWorkOrder
      .mutateAsync({
        id,
        alarm_event_id: event.id,
        procedure_id: procedureId,
        assignee_ids: [user.id],
        due_at: addHours(Date.now(), DUE_AFTER_HOURS).toISOString(),
      })
      // The new order unmounts this component, which would drop a callback of `mutate`.
      .then(() => navigation.navigate('WorkOrder', { workOrderId: id }))
      .catch(() => undefined); // `createWorkOrder.error` is shown below.
  };

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="wrench"
        label={lastProcedure ? t('triggers.raiseWith', { title: lastProcedure.title }) : t('triggers.raise')}
        isLoading={createWorkOrder.isPending}
        onPress={() => (lastProcedure ? raiseOrder(lastProcedure.id) : setIsChoosing(true))}
      />
      {lastProcedure && (
        <Button
          isCompact
          variant="secondary"
          label={t('triggers.otherProcedure')}
          isDisabled={createWorkOrder.isPending}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {createWorkOrder.error && <Notice tone="error" text={getErrorMessage(createWorkOrder.error)} />}
      <Text variant="caption" color="muted">
        {t('triggers.raiseHint')}
      </Text>
      <Sheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} title={t('work.procedure')}>
        <ProcedureOptions selectedId={null} emptyText={t('triggers.noProcedures')} onSelect={raiseOrder} />
      </Sheet>
    </>
  );
}
