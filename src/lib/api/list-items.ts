import type { UseQueryResult } from '@tanstack/react-query';

import { ApiError } from './errors';

export type ItemQuery<Item> = { data: Item | undefined; error: Error | null; refetch: () => unknown };

/** Presents one item of a list query as a query, so that it is available wherever the list is. */
export function selectListItem<Item extends { id: string }>(
  query: UseQueryResult<Item[]>,
  id: string,
): ItemQuery<Item> {
  const item = query.data?.find((candidate) => candidate.id === id);
  const isMissing = query.data !== undefined && !item && !query.isFetching;
  return {
    data: item,
    error: query.error ?? (isMissing ? new ApiError({ code: 'not_found' }) : null),
    refetch: query.refetch,
  };
}
