import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { type ApiError, type Page, type PagedRequest, toPagedQueryOptions } from '../services/api';

export type PagedQuery<ResultPage> = UseInfiniteQueryResult<InfiniteData<ResultPage>, ApiError>;

/** Reads a cursor-paginated route, for PagedList. */
export function usePagedQuery<ResultPage extends Page<unknown>>({
  enabled,
  refetchInterval,
  ...request
}: PagedRequest<ResultPage> & {
  enabled?: boolean;
  refetchInterval?: number | false;
}): PagedQuery<ResultPage> {
  return useInfiniteQuery({ ...toPagedQueryOptions(request), enabled, refetchInterval });
}
