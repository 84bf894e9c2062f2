import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedPage } from '@/components/runner/locked-page';
import { ReviewPage } from '@/components/runner/review-page';
import { StepArView } from '@/components/runner/step-ar-view';
import { StepPage } from '@/components/runner/step-page';
import { SyncBanner } from '@/components/sync/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { useWorkOrder, type WorkOrderView } from '@/hooks/work/use-work-orders';
import { showToast } from '@/lib/toast';
import { completeWorkOrder } from '@/lib/work/actions';
import type { WorkOrder } from '@/lib/work/queries';
import { isStepDone } from '@/lib/work/queued-changes';
import { findClosedGate } from '@/lib/work/verification';

export function RunnerScreen({
  route,
}: StaticScreenProps<{ workOrderId: string; stepId?: string }>): ReactNode {
  const { t } = useTranslation();
  const { workOrderId, stepId } = route.params;
  return (
    <QueryScreen title={t('work.workOrder')} query={useWorkOrder(workOrderId)} skeleton={<DetailSkeleton />}>
      {(view) => <Runner key={stepId} view={view} initialStepId={stepId} />}
    </QueryScreen>
  );
}

/** Without `stepId`, the runner opens at the first step that has no result, or else at the review. */
function getInitialPageIndex(workOrder: WorkOrder, stepId: string | undefined): number {
  const index = workOrder.steps.findIndex((step) =>
    stepId ? step.id === stepId : !isStepDone(workOrder, step),
  );
  return index === -1 ? workOrder.steps.length : index;
}

function Runner({ view, initialStepId }: { view: WorkOrderView; initialStepId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workOrder, canRun } = view;
  const [pageIndex, setPageIndex] = useState(() => getInitialPageIndex(workOrder, initialStepId));
  // The site that AR is open on. It stays open through the steps that have no anchor.
  const [arSiteId, setArSiteId] = useState<string | null>(null);
  const complete = useMutation({
    mutationFn: () => completeWorkOrder(workOrder),
    onSuccess: () => {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      showToast({
        title: t(workOrder.is_training_run ? 'work.runner.trainingToast' : 'work.runner.completedToast'),
      });
      navigation.dispatch(StackActions.popTo('WorkOrder', { workOrderId: workOrder.id }));
    },
  });
  const isCompleting = complete.isPending || complete.isSuccess;

  if (!canRun && !isCompleting) {
    return (
      <Screen title={workOrder.title} subtitle={workOrder.reference} banner={<SyncBanner />}>
        <ScrollContent>
          <EmptyState icon="lock" title={t('work.runner.closedTitle')} body={t('work.runner.closedBody')} />
        </ScrollContent>
      </Screen>
    );
  }
  const step = workOrder.steps[pageIndex];
  const pageProps = { view, pageIndex, onOpenPage: setPageIndex };
  const closedGate = findClosedGate(workOrder.steps, view.entries, pageIndex);
  if (step && closedGate) return <LockedPage key={step.id} gate={closedGate} {...pageProps} />;
  if (step && arSiteId) {
    const siteId = step.anchor?.site_id ?? arSiteId;
    return (
      <StepArView key={siteId} step={step} siteId={siteId} {...pageProps} onClose={() => setArSiteId(null)} />
    );
  }
  return step ? (
    <StepPage
      key={step.id}
      step={step}
      {...pageProps}
      onOpenAr={() => setArSiteId(step.anchor?.site_id ?? null)}
    />
  ) : (
    <ReviewPage {...pageProps} isCompleting={isCompleting} onComplete={() => complete.mutate()} />
  );
}
