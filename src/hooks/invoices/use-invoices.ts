import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';

type Invoice = Schemas['Invoice'];

export type InvoiceDraft = Schemas['InvoiceDraftRequest'];

const getInvoiceKey = (workOrderId: string) => ['invoices', 'work-order', workOrderId];

export function useInvoices(query: QueryOf<'/invoices'>): PagedQuery<Schemas['InvoiceSummary']> {
  return usePagedQuery({
    queryKey: ['invoices', query],
    fetchPage: (cursor) =>
      callApi((api) => api.GET('/invoices', { params: { query: { ...query, cursor } } })),
  });
}

/** The data is null until the work order is invoiced. */
export function useWorkOrderInvoice(workOrderId: string): UseQueryResult<Invoice | null> {
  return useQuery({
    queryKey: getInvoiceKey(workOrderId),
    queryFn: async () => {
      const query = { work_order_id: workOrderId };
      const id = (await callApi((api) => api.GET('/invoices', { params: { query } }))).results[0]?.id;
      return id ? callApi((api) => api.GET('/invoices/{id}', { params: { path: { id } } })) : null;
    },
  });
}

/** The server does all arithmetic, so the preview cannot differ from the PDF. */
export function useInvoicePreview(id: string, body: InvoiceDraft): UseQueryResult<Schemas['InvoicePreview']> {
  return useQuery({
    queryKey: ['invoice-preview', id, body],
    queryFn: () =>
      callApi((api) => api.POST('/work-orders/{id}/invoice-preview', { params: { path: { id } }, body })),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useGenerateInvoice(id: string): UseMutationResult<Invoice, Error, InvoiceDraft> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.POST('/work-orders/{id}/invoice', { params: { path: { id } }, body })),
    onSuccess: (invoice) => queryClient.setQueryData(getInvoiceKey(id), invoice),
    // A colleague may have been first, or only the response may have been lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: getInvoiceKey(id) }),
    meta: { invalidates: ['invoices', 'work-orders', 'organization'] },
  });
}
