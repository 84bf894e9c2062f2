import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncBanner } from '@/components/sync/sync-banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { StepRow } from '@/components/work/step-row';
import type { WorkOrderView } from '@/hooks/work/use-work-orders';
import { isStepDone } from '@/lib/work/queued-changes';
import { findClosedGate } from '@/lib/work/verification';

export type RunnerPageProps = {
  view: WorkOrderView;
  /** The index of a step; one past the last is the review page. */
  pageIndex: number;
  onOpenPage: (pageIndex: number) => void;
};

// Beyond this count, gaps would take more room than the segments.
const MAX_SEPARATED_SEGMENT_COUNT = 30;
// A new page ignores its footer for this long, so that a double tap cannot also confirm the next step.
const DOUBLE_TAP_MS = 400;

/** What every page of the runner shares: its position, the progress bar and the outline. */
export function RunnerFrame({
  view,
  pageIndex,
  onOpenPage,
  footer,
  children,
}: PropsWithChildren<RunnerPageProps & { footer: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const [isOutlineOpen, setIsOutlineOpen] = useState(false);
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const { workOrder } = view;
  const { steps } = workOrder;
  const closedGate = findClosedGate(steps, view.entries, steps.length);
  const position =
    pageIndex < steps.length
      ? t('work.runner.position', { number: pageIndex + 1, total: steps.length })
      : t('work.runner.review');

  const selectPage = (index: number) => {
    setIsOutlineOpen(false);
    onOpenPage(index);
  };
  const progressBar = (
    <View
      aria-hidden
      className={`flex-row ${steps.length > MAX_SEPARATED_SEGMENT_COUNT ? 'gap-0' : 'gap-1'}`}
    >
      {steps.map((step, index) => {
        const restingClass = isStepDone(workOrder, step) ? 'bg-foreground' : 'bg-border';
        return (
          <View
            key={step.id}
            className={`h-1.5 flex-1 rounded-full ${index === pageIndex ? 'bg-primary' : restingClass}`}
          />
        );
      })}
    </View>
  );

  return (
    <Screen
      title={workOrder.title}
      subtitle={[workOrder.reference, position].filter(Boolean).join(' · ')}
      actions={
        <IconButton icon="list" label={t('work.runner.outline')} onPress={() => setIsOutlineOpen(true)} />
      }
      toolbar={progressBar}
      banner={<SyncBanner />}
      footer={
        <View className="flex-1 flex-row gap-3" style={{ pointerEvents: isSettled ? 'auto' : 'none' }}>
          {footer}
        </View>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <Sheet isOpen={isOutlineOpen} onClose={() => setIsOutlineOpen(false)} title={t('work.runner.outline')}>
        <View>
          {steps.map((step, index) => (
            <StepRow
              key={step.id}
              step={step}
              index={index}
              isDone={isStepDone(workOrder, step)}
              caption={closedGate && index > closedGate.index ? t('verification.gate.locked') : undefined}
              onPress={() => selectPage(index)}
            />
          ))}
        </View>
        <Button
          variant="secondary"
          label={t('work.runner.reviewTitle')}
          onPress={() => selectPage(steps.length)}
        />
      </Sheet>
    </Screen>
  );
}
