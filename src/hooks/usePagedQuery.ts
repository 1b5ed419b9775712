import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../services/api';
import { toPagedQueryKey } from '../services/api/queryClient';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<ResultPage> = UseInfiniteQueryResult<InfiniteData<ResultPage>, ApiError>;

interface PagedQueryOptions<ResultPage> {
  /** The generated key of the route, without its cursor. */
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<ResultPage>;
  enabled?: boolean;
}

/** Reads a cursor-paginated route, for PagedList. */
export function usePagedQuery<ResultPage extends Page<unknown>>({
  queryKey,
  fetchPage,
  enabled,
}: PagedQueryOptions<ResultPage>): PagedQuery<ResultPage> {
  return useInfiniteQuery({
    queryKey: toPagedQueryKey(queryKey),
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: lastPage => lastPage.nextCursor,
    enabled,
  });
}
