import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';
import { hasSameContent, type ProcedureContent, type ProcedureDraft } from '@/lib/work/procedure-draft';
import { getProcedureQuery } from '@/lib/work/queries';

type Procedure = Schemas['Procedure'];

export function useProcedures(
  { q, ...query }: QueryOf<'/procedures'>,
  { enabled = true } = {},
): PagedQuery<Schemas['ProcedureSummary']> {
  const filter = { ...query, q: q || undefined };
  return usePagedQuery({
    queryKey: ['procedure-lists', filter],
    fetchPage: (cursor) =>
      callApi((api) => api.GET('/procedures', { params: { query: { ...filter, cursor } } })),
    enabled,
    meta: { isPersisted: !q },
  });
}

/** Stays idle without an `id`. */
export function useProcedure(id: string | null | undefined): UseQueryResult<Procedure> {
  return useQuery({ ...getProcedureQuery(id ?? ''), enabled: Boolean(id) });
}

function createVersion(id: string, version: number, content: ProcedureContent): Promise<Procedure> {
  return callApi((api) =>
    api.POST('/procedures/{id}/versions', { params: { path: { id } }, body: { ...content, version } }),
  );
}

async function saveProcedure({ id, baseVersion, content }: SaveRequest): Promise<Procedure> {
  if (baseVersion !== null) return createVersion(id, baseVersion, content);
  const procedure = await callApi((api) => api.POST('/procedures', { body: { ...content, id } }));
  // After a lost response, the server answers with the first attempt, which lacks the edits made since.
  return hasSameContent(procedure, content) ? procedure : createVersion(id, 1, content);
}

type SaveRequest = Pick<ProcedureDraft, 'id' | 'baseVersion'> & { content: ProcedureContent };

export function useSaveProcedure(): UseMutationResult<Procedure, Error, SaveRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveProcedure,
    onSuccess: (procedure) => queryClient.setQueryData(getProcedureQuery(procedure.id).queryKey, procedure),
    // A conflict means that there is a newer version to show.
    onError: (_error, { id }) =>
      void queryClient.invalidateQueries({ queryKey: getProcedureQuery(id).queryKey }),
    meta: { invalidates: ['procedure-lists'], isErrorInline: true },
  });
}

export function useArchiveProcedure(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/procedures/{id}', { params: { path: { id } } })),
    meta: { invalidates: ['procedure-lists'] },
  });
}
