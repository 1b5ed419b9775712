import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import { toPagedQueryKey } from './queryClient';

/** The largest `limit` that a list route accepts. */
export const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A cursor-paginated route with its parameters. */
export interface PagedRequest<ResultPage> {
  /** The generated key of the route, without its cursor. */
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<ResultPage>;
}

interface PagedQueryOptions<ResultPage> {
  queryKey: QueryKey;
  queryFn: QueryFunction<ResultPage, QueryKey, string>;
  initialPageParam: string;
  getNextPageParam(lastPage: ResultPage): string | null;
}

export function toPagedQueryOptions<ResultPage extends Page<unknown>>({
  queryKey,
  fetchPage,
}: PagedRequest<ResultPage>): PagedQueryOptions<ResultPage> {
  return {
    queryKey: toPagedQueryKey(queryKey),
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: lastPage => lastPage.nextCursor,
  };
}
