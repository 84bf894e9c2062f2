import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';

export function useAuditEntries(query: QueryOf<'/audit-entries'>): PagedQuery<Schemas['AuditEntry']> {
  return usePagedQuery({
    queryKey: ['audit-entries', query],
    fetchPage: (cursor) =>
      callApi((api) =>
        api.GET('/audit-entries', {
          params: { query: { ...query, cursor } },
          querySerializer: { array: { style: 'form', explode: false } },
        }),
      ),
    // Nearly every mutation adds an entry, so the log is read anew each time that it opens.
    gcTime: 0,
  });
}
