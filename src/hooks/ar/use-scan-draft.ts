import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import { SITE_RESOURCES } from '@/hooks/sites/use-sites';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { deleteDraft, readDraft, type DraftKey } from '@/lib/scan/draft-storage';
import type { ScanDraft } from '@/lib/scan/scan';

/** The draft that was on the phone when the screen opened. */
export function useStoredDraft(key: DraftKey): UseQueryResult<ScanDraft | null> {
  return useQuery({
    queryKey: ['scan-draft', key, useId()],
    queryFn: () => readDraft(key),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Creates a site called `name`, or extends `key.siteId`. The draft is deleted once the server has it. */
export function useUploadScan(
  key: DraftKey,
  { id, scan }: ScanDraft,
): UseMutationResult<Schemas['Site'], Error, string> {
  const queryClient = useQueryClient();
  const { siteId } = key;

  return useMutation({
    mutationFn: async (name) => {
      const site = await callApi((api) =>
        siteId
          ? api.POST('/sites/{id}/scans', { params: { path: { id: siteId } }, body: { ...scan, id } })
          : api.POST('/sites', { body: { id, name, scan: { ...scan, id } } }),
      );
      await deleteDraft(key);
      // The map that opens next looks the site up in this list.
      await queryClient.refetchQueries({ queryKey: ['sites'] });
      return site;
    },
    meta: { invalidates: [...SITE_RESOURCES, 'home'], isErrorInline: true },
  });
}
