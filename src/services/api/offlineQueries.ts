import type { FetchQueryOptions, QueryClient, QueryKey } from '@tanstack/react-query';
import type { ApiError } from './ApiError';
import {
  getGetMyDriverQueryOptions,
  getGetMyProviderQueryOptions,
  getListAddressesQueryOptions,
  getListFamilyMembersQueryOptions,
  getListFavoritesQueryOptions,
} from './generated/client';
import { BookingTab, type User } from './generated/client.schemas';
import {
  createBookingsRequest,
  createProviderReviewsRequest,
  createRecordsRequest,
  inboxRequest,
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

function toOfflineQuery<Data>(options: FetchQueryOptions<Data, ApiError>): OfflineQuery {
  return {
    queryKey: options.queryKey,
    prefetch: queryClient => queryClient.prefetchQuery(options),
  };
}

function toPagedOfflineQuery(request: PagedRequest<Page<unknown>>): OfflineQuery {
  const options = toPagedQueryOptions(request);
  return {
    queryKey: options.queryKey,
    prefetch: queryClient => queryClient.prefetchInfiniteQuery({ ...options, pages: 1 }),
  };
}

/** The unread badge has loaded the inbox's first page, so this copies it without a request. */
function createInboxQuery(): OfflineQuery {
  const queryKey = toPagedQueryKey(inboxRequest.queryKey);
  return {
    queryKey,
    async prefetch(queryClient) {
      const firstPage = queryClient.getQueryData(inboxRequest.queryKey);
      if (firstPage) {
        queryClient.setQueryData(queryKey, { pages: [firstPage], pageParams: [''] });
      }
    },
  };
}

function listBuyerQueries(): OfflineQuery[] {
  return [
    toOfflineQuery(getListFamilyMembersQueryOptions()),
    toOfflineQuery(getListAddressesQueryOptions()),
    toOfflineQuery(getListFavoritesQueryOptions()),
    toPagedOfflineQuery(createBookingsRequest('past', 'client')),
    createInboxQuery(),
    ...[createRecordsRequest(), ownReviewsRequest, ownReportsRequest].map(toPagedOfflineQuery),
  ];
}

function listBusinessQueries(providerId: string): OfflineQuery[] {
  return [
    toOfflineQuery(getGetMyProviderQueryOptions()),
    ...Object.values(BookingTab).map(tab =>
      toPagedOfflineQuery(createBookingsRequest(tab, 'provider')),
    ),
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
      return [
        toOfflineQuery(getGetMyDriverQueryOptions()),
        toPagedOfflineQuery(pastJobsRequest),
        createInboxQuery(),
      ];
    case 'admin':
      return [createInboxQuery()];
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
