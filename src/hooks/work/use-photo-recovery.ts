import { useLinkTo } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';

import { useCurrentUser } from '@/hooks/session/use-current-user';
import { getErrorMessage } from '@/lib/api/errors';
import { showToast } from '@/lib/toast';
import { recoverPhoto, type PhotoRequest } from '@/lib/work/photo-capture';

/** At launch, records a photo that was taken while the app was dead, and returns to its step. */
export function usePhotoRecovery(): void {
  const accountId = useCurrentUser().id;
  const openLink = useLinkTo();

  const returnToStep = useEffectEvent((request: PhotoRequest | null) => {
    if (!request) return;
    showToast({ title: t('work.runner.photoRecovered') });
    openLink(`/work-orders/${request.workOrder.id}/run?stepId=${request.step.id}`);
  });

  useEffect(() => {
    recoverPhoto(accountId).then(
      (request) => returnToStep(request),
      (error: unknown) => showToast({ title: getErrorMessage(error), isError: true }),
    );
  }, [accountId]);
}
