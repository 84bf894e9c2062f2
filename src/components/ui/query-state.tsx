import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isNetworkError } from '@/lib/api/errors';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen, ScrollContent } from './screen';
import { CardsSkeleton } from './skeleton';

export type QueryStatus<Data> = { data: Data | undefined; error: Error | null; refetch: () => unknown };

type QueryStateProps<Data> = {
  query: QueryStatus<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The skeleton of a query that has no data yet, or its error with a retry. */
export function QueryFallback({ query, skeleton }: Omit<QueryStateProps<unknown>, 'children'>): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return skeleton ?? <CardsSkeleton />;
  const isUnreachable = isNetworkError(query.error);
  return (
    <EmptyState
      icon={isUnreachable ? 'offline' : 'error'}
      title={t(isUnreachable ? 'common.unreachableTitle' : 'common.failedTitle')}
      body={getErrorMessage(query.error)}
      action={
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      }
    />
  );
}

/** The body of a screen. Cached data stays on screen when a refetch fails. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollContent>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollContent>
  );
}

/** For a screen whose title bar or footer depends on the data: `children` returns the whole screen. */
export function QueryScreen<Data>({ title, ...props }: QueryStateProps<Data> & { title: string }): ReactNode {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <Screen title={title}>
      <QueryState {...props} />
    </Screen>
  );
}
