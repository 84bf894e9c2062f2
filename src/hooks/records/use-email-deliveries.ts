import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/toast';

type EmailDelivery = Schemas['EmailDelivery'];

const PENDING_POLL_INTERVAL_MS = 2000;

/** Polls while an e-mail is on its way. */
export function useEmailDeliveries(query: QueryOf<'/email-deliveries'>): PagedQuery<EmailDelivery> {
  const deliveries = usePagedQuery({
    queryKey: ['email-deliveries', query],
    fetchPage: (cursor) =>
      callApi((api) => api.GET('/email-deliveries', { params: { query: { ...query, cursor } } })),
  });
  const { refetch } = deliveries;
  const isAnyPending = deliveries.data?.some(({ state }) => state === 'pending') ?? false;

  useEffect(() => {
    if (!isAnyPending) return;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), PENDING_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAnyPending, refetch]);

  return deliveries;
}

/** Takes the id of a completed work order. */
export function useSendRecords(): UseMutationResult<EmailDelivery, Error, string> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (workOrderId) =>
      callApi((api) => api.POST('/email-deliveries', { body: { work_order_id: workOrderId } })),
    onSuccess: ({ recipients }) =>
      showToast({ title: t('records.queued', { recipients: recipients.join(t('common.listSeparator')) }) }),
    meta: { invalidates: ['email-deliveries'] },
  });
}
