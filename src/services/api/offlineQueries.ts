import type { FetchQueryOptions, QueryClient, QueryKey } from '@tanstack/react-query';
import type { ApiError } from './ApiError';
import {
  getGetMyDriverQueryOptions,
  getGetMyProviderQueryOptions,
  getListAddressesQueryOptions,
  getListBlockedTimesQueryOptions,
  getListFamilyMembersQueryOptions,
  getListFavoritesQueryOptions,
  getListSchedulesQueryOptions,
} from './generated/client';
import { BookingTab, type User } from './generated/client.schemas';
import {
  createBookingsRequest,
  createOwnCatalogRequest,
  createProviderReviewsRequest,
  createRecordsRequest,
  fleetDriversRequest,
  ownReportsRequest,
  ownReviewsRequest,
  pastJobsRequest,
} from './pagedRequests';
import { type Page, type PagedRequest, toPagedQueryOptions } from './pagination';
import { toPagedQueryKey } from './queryClient';

export const PREFETCH_MAX_AGE_MS = 24 * 60 * 60 * 1000;

interface OfflineQuery {
  queryKey: QueryKey;
  prefetch(queryClient: QueryClient): Promise<void>;
}

/** Updates the offline copy of a list, unless that copy is recent and has not been invalidated. */
export function prefetchFirstPage(
  queryClient: QueryClient,
  request: PagedRequest<Page<unknown>>,
): Promise<void> {
  return queryClient.prefetchInfiniteQuery({
    ...toPagedQueryOptions(request),
    pages: 1,
    staleTime: PREFETCH_MAX_AGE_MS,
  });
}

function toOfflineQuery<Data>(options: FetchQueryOptions<Data, ApiError>): OfflineQuery {
  return {
    queryKey: options.queryKey,
    prefetch: queryClient => queryClient.prefetchQuery(options),
  };
}

function toPagedOfflineQuery(request: PagedRequest<Page<unknown>>): OfflineQuery {
  return {
    queryKey: toPagedQueryKey(request.queryKey),
    prefetch: queryClient => prefetchFirstPage(queryClient, request),
  };
}

function listBuyerQueries(): OfflineQuery[] {
  return [
    toOfflineQuery(getListFamilyMembersQueryOptions()),
    toOfflineQuery(getListAddressesQueryOptions()),
    toOfflineQuery(getListFavoritesQueryOptions()),
    toPagedOfflineQuery(createBookingsRequest('past', 'client')),
    ...[createRecordsRequest(), ownReviewsRequest, ownReportsRequest].map(toPagedOfflineQuery),
  ];
}

function listBusinessQueries(providerId: string): OfflineQuery[] {
  return [
    toOfflineQuery(getGetMyProviderQueryOptions()),
    ...Object.values(BookingTab).map(tab =>
      toPagedOfflineQuery(createBookingsRequest(tab, 'provider')),
    ),
    toPagedOfflineQuery(createOwnCatalogRequest()),
    toPagedOfflineQuery(fleetDriversRequest),
    toOfflineQuery(getListSchedulesQueryOptions()),
    toOfflineQuery(getListBlockedTimesQueryOptions()),
    toPagedOfflineQuery(createProviderReviewsRequest(providerId)),
  ];
}

/** Returns what role can read offline, apart from the queries of its first screen. */
export function listOfflineQueries(role: User['role'], providerId?: string): OfflineQuery[] {
  switch (role) {
    case 'client':
    case 'provider':
      return [...(providerId ? listBusinessQueries(providerId) : []), ...listBuyerQueries()];
    case 'driver':
      return [toOfflineQuery(getGetMyDriverQueryOptions()), toPagedOfflineQuery(pastJobsRequest)];
    case 'admin':
      return [];
  }
}

/**
 * Fetches, one at a time, the queries that are absent or older than PREFETCH_MAX_AGE_MS.
 * staleTime cannot select them, because every reconnection invalidates them all.
 */
export async function prefetchOutdatedQueries(
  queryClient: QueryClient,
  queries: OfflineQuery[],
  signal: AbortSignal,
): Promise<void> {
  for (const { queryKey, prefetch } of queries) {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (!signal.aborted && Date.now() - updatedAt > PREFETCH_MAX_AGE_MS) {
      await prefetch(queryClient);
    }
  }
}
