import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { LinkedAlarmCard } from '@/components/work/linked-alarm-card';
import { StepResults } from '@/components/work/step-results';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { getMissingStepNumbers } from '@/lib/work/queued-changes';
import { findClosedGate } from '@/lib/work/verification';
import { confirmAction } from '@/stores/confirmation-store';

import { RunnerFrame, type RunnerPageProps } from './runner-frame';

type ReviewPageProps = RunnerPageProps & { isCompleting: boolean; onComplete: () => void };

export function ReviewPage({ isCompleting, onComplete, ...pageProps }: ReviewPageProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { workOrder, entries } = pageProps.view;
  const { steps, linked_alarm: alarm } = workOrder;
  const missingNumbers = getMissingStepNumbers(workOrder);
  const count = missingNumbers.length;
  const closedGate = findClosedGate(steps, entries, steps.length);
  const isReady = count === 0 && !closedGate;

  const confirmActiveAlarm = (name: string) =>
    confirmAction({
      title: t('verification.alarm.active', { name }),
      body: t(isOffline ? 'verification.alarm.confirmOfflineBody' : 'verification.alarm.confirmBody'),
      confirmLabel: t('verification.alarm.completeAnyway'),
    });
  const requestCompletion = async () => {
    if (!alarm?.is_active || (await confirmActiveAlarm(alarm.name))) onComplete();
  };

  return (
    <RunnerFrame
      {...pageProps}
      footer={
        <Button
          className="flex-1"
          icon="check"
          label={t('work.runner.complete')}
          isDisabled={!isReady}
          isLoading={isCompleting}
          onPress={requestCompletion}
        />
      }
    >
      <Text role="heading" variant="title">
        {t('work.runner.reviewTitle')}
      </Text>
      {closedGate?.failedEntry && (
        <Notice
          tone="error"
          icon="lock"
          text={t('verification.gate.blocksCompletion', { number: closedGate.index + 1 })}
        />
      )}
      {count > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          text={t('work.runner.missing', { count, numbers: missingNumbers.join(t('common.listSeparator')) })}
        />
      )}
      {isReady && !alarm?.is_active && (
        <Notice tone="success" icon="checkCircle" text={t('work.runner.ready')} />
      )}
      {alarm && <LinkedAlarmCard alarm={alarm} />}
      <StepResults showsMissing view={pageProps.view} onOpenStep={pageProps.onOpenPage} />
    </RunnerFrame>
  );
}
