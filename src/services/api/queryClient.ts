import { type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { ProviderDetail } from './generated/client.schemas';

/** How long a response stays readable offline. A timer overflows above 24 days. */
export const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;

const SEARCH_CACHE_MAX_AGE_MS = 5 * 60 * 1000;

const PROVIDER_DETAIL_PATH = /^\/providers\/(?!search)[^/]+$/;

/** Bookings, the profile and visited providers. Searches, slots, offers and admin data are not stored. */
const PERSISTED_PATHS = [
  /^\/bookings/,
  /^\/me(?!\/driver\/(offers|presence))/,
  PROVIDER_DETAIL_PATH,
  /^\/providers\/[^/]+\/reviews$/,
];

/** Only the unfiltered list of these paths is stored, so that its searches do not displace bookings. */
const FILTERABLE_PATHS = ['/me/provider/catalog', '/me/provider/drivers'];

/** A generated query key holds its request path; usePagedQuery appends to it. */
function getPath(query: Query): string {
  return String(query.queryKey[0]);
}

function isFilteredList(query: Query): boolean {
  const params = query.queryKey.find(part => typeof part === 'object') ?? {};
  return (
    FILTERABLE_PATHS.includes(getPath(query)) &&
    Object.values(params).some(value => value !== undefined)
  );
}

/** Returns the key under which the pages of a route are cached, apart from any single page of it. */
export function toPagedQueryKey(queryKey: QueryKey): QueryKey {
  return [...queryKey, 'paged'];
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // `always` attempts each request, so a write fails at once offline and is never queued.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: CACHE_MAX_AGE_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const path of ['/providers/search', '/drugs/search']) {
    queryClient.setQueryDefaults([path], { gcTime: SEARCH_CACHE_MAX_AGE_MS });
  }
  return queryClient;
}

/** Unlike the default predicate, this keeps a query whose last refetch failed offline. */
export function shouldPersistQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    PERSISTED_PATHS.some(pattern => pattern.test(getPath(query))) &&
    !isFilteredList(query)
  );
}

/** Returns the cached provider pages, most recently fetched first. */
export function listVisitedProviders(queryClient: QueryClient): ProviderDetail[] {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: query => PROVIDER_DETAIL_PATH.test(getPath(query)) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(query => (query.state.data as ProviderDetail | undefined) ?? []);
}

/** Refetches the mounted queries whose path starts with one of pathPrefixes, and marks the others stale. */
export async function invalidatePaths(
  queryClient: QueryClient,
  pathPrefixes: string[],
): Promise<void> {
  const predicate = (query: Query): boolean =>
    pathPrefixes.some(prefix => getPath(query).startsWith(prefix));
  // An invalidation does not restart a first fetch, whose response can predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(query => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: query => loadingQueries.includes(query) });
}
