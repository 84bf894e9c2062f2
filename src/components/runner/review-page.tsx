import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { StepResults } from '@/components/work/step-results';
import { getMissingStepNumbers } from '@/lib/work/queued-changes';

import { RunnerFrame, type RunnerPageProps } from './runner-frame';

type ReviewPageProps = RunnerPageProps & { isCompleting: boolean; onComplete: () => void };

export function ReviewPage({ isCompleting, onComplete, ...pageProps }: ReviewPageProps): ReactNode {
  const { t } = useTranslation();
  const missingNumbers = getMissingStepNumbers(pageProps.view.workOrder);
  const count = missingNumbers.length;

  return (
    <RunnerFrame
      {...pageProps}
      footer={
        <Button
          className="flex-1"
          icon="check"
          label={t('work.runner.complete')}
          isDisabled={count > 0}
          isLoading={isCompleting}
          onPress={onComplete}
        />
      }
    >
      <Text role="heading" variant="title">
        {t('work.runner.reviewTitle')}
      </Text>
      {count > 0 ? (
        <Notice
          tone="warning"
          icon="warning"
          text={t('work.runner.missing', { count, numbers: missingNumbers.join(t('common.listSeparator')) })}
        />
      ) : (
        <Notice tone="success" icon="checkCircle" text={t('work.runner.ready')} />
      )}
      <StepResults showsMissing view={pageProps.view} onOpenStep={pageProps.onOpenPage} />
    </RunnerFrame>
  );
}
