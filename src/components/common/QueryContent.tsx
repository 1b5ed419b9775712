import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CardSkeleton } from './Skeleton';
import { ErrorState } from './StateView';

/** What the design system reads from a plain or paged query. */
export type QueryState<Data = unknown> = Pick<
  UseQueryResult<Data, unknown>,
  'data' | 'dataUpdatedAt' | 'error' | 'isError'
> & {
  refetch(): Promise<unknown>;
};

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the data, cached data included, or else the error or the skeleton. */
export function QueryContent<Data>({
  query,
  skeleton = <CardSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
