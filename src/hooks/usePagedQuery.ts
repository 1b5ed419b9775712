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
  ...request
}: PagedRequest<ResultPage> & { enabled?: boolean }): PagedQuery<ResultPage> {
  return useInfiniteQuery({ ...toPagedQueryOptions(request), enabled });
}
