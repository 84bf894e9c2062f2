import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationActions } from '@/components/map/location-actions';
import { ShareButton } from '@/components/messages/share-button';
import { SyncBanner } from '@/components/sync/sync-banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { LinkedAlarmCard } from '@/components/work/linked-alarm-card';
import { LateResults, StepResults } from '@/components/work/step-results';
import { WorkOrderOverview } from '@/components/work/work-order-card';
import { WorkOrderFacts, WorkOrderHistory } from '@/components/work/work-order-facts';
import { WorkOrderMenu } from '@/components/work/work-order-menu';
import { WorkTrends } from '@/components/work/work-trends';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useAssignWorkOrder, useWorkOrder, type WorkOrderView } from '@/hooks/work/use-work-orders';
import { startWorkOrder } from '@/lib/work/actions';
import { isBillable, isOpen } from '@/lib/work/due-groups';
import type { WorkOrder } from '@/lib/work/queries';

export function WorkOrderScreen({ route }: StaticScreenProps<{ workOrderId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('work.workOrder')}
      query={useWorkOrder(route.params.workOrderId)}
      skeleton={<DetailSkeleton />}
    >
      {(view) => <WorkOrderDetails view={view} />}
    </QueryScreen>
  );
}

function WorkOrderDetails({ view }: { view: WorkOrderView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManagement = useHasRole(MANAGEMENT_ROLES);
  const { workOrder, canRun } = view;
  const workOrderId = workOrder.id;
  const openStep = (index: number) =>
    navigation.navigate('Runner', { workOrderId, stepId: workOrder.steps[index]?.id });

  const renderMainAction = () => {
    if (canRun) return <RunButton workOrder={workOrder} />;
    if (workOrder.state === 'draft') return <AssignButton workOrder={workOrder} />;
    if (!isManagement || !isBillable(workOrder)) return null;
    return (
      <Button
        className="flex-1"
        icon="invoice"
        label={t('work.invoice')}
        onPress={() => navigation.navigate('Invoice', { workOrderId })}
      />
    );
  };

  return (
    <Screen
      title={t(workOrder.is_training_run ? 'procedures.training' : 'work.workOrder')}
      actions={
        <>
          <ShareButton card={{ kind: 'work_order', id: workOrder.id, title: workOrder.title }} />
          {isManagement && <WorkOrderMenu workOrder={workOrder} />}
        </>
      }
      banner={<SyncBanner />}
      footer={renderMainAction()}
    >
      <ScrollContent>
        <WorkOrderOverview workOrder={workOrder} />
        {isOpen(workOrder) && <LocationActions device={workOrder.device} />}
        {workOrder.linked_alarm && <LinkedAlarmCard alarm={workOrder.linked_alarm} />}
        {workOrder.has_time_anomaly && <Notice tone="warning" icon="clock" text={t('work.timeAnomaly')} />}
        {workOrder.description ? (
          <Card className="!gap-1">
            <Text variant="label" color="muted">
              {t('work.description')}
            </Text>
            <Text>{workOrder.description}</Text>
          </Card>
        ) : null}
        <WorkOrderFacts workOrder={workOrder} />
        <WorkTrends workOrder={workOrder} />
        <Section title={t('work.steps')}>
          <StepResults view={view} onOpenStep={canRun ? openStep : undefined} />
        </Section>
        <LateResults workOrder={workOrder} />
        <WorkOrderHistory workOrder={workOrder} />
      </ScrollContent>
    </Screen>
  );
}

function RunButton({ workOrder }: { workOrder: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStarted = workOrder.state === 'in_progress';
  const openRunner = () => navigation.navigate('Runner', { workOrderId: workOrder.id });
  const start = useMutation({ mutationFn: () => startWorkOrder(workOrder), onSuccess: openRunner });

  return (
    <Button
      className="flex-1"
      icon="play"
      label={t(isStarted ? 'work.continue' : 'work.start')}
      isLoading={start.isPending}
      onPress={isStarted ? openRunner : () => start.mutate()}
    />
  );
}

function AssignButton({ workOrder }: { workOrder: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assignWorkOrder = useAssignWorkOrder(workOrder.id);

  if (workOrder.assignees.length === 0) {
    return (
      <Button
        className="flex-1"
        label={t('work.chooseAssignees')}
        onPress={() => navigation.navigate('WorkOrderEditor', { workOrderId: workOrder.id })}
      />
    );
  }
  return (
    <Button
      className="flex-1"
      label={t('work.assign')}
      isLoading={assignWorkOrder.isPending}
      onPress={() => assignWorkOrder.mutate()}
    />
  );
}
