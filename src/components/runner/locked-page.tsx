import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FollowUpAction } from '@/components/work/follow-up-action';
import { splitStepText } from '@/lib/work/steps';
import type { ClosedGate } from '@/lib/work/verification';

import { RunnerFrame, type RunnerPageProps } from './runner-frame';

/** Replaces the page of a step that waits for `gate`. */
export function LockedPage({ gate, ...pageProps }: RunnerPageProps & { gate: ClosedGate }): ReactNode {
  const { t } = useTranslation();
  const { step, index, failedEntry } = gate;
  const reason = failedEntry ? 'failed' : 'waiting';
  const number = index + 1;

  return (
    <RunnerFrame
      {...pageProps}
      footer={
        <Button
          className="flex-1"
          label={t('verification.gate.open', { number })}
          onPress={() => pageProps.onOpenPage(index)}
        />
      }
    >
      <EmptyState
        icon="lock"
        title={t(`verification.gate.${reason}Title`, { number })}
        body={t(`verification.gate.${reason}Body`, { heading: splitStepText(step.text).heading })}
      />
      {failedEntry && <FollowUpAction workOrder={pageProps.view.workOrder} step={step} entry={failedEntry} />}
    </RunnerFrame>
  );
}
