import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read a stored value above 2 MB, and an Ethiopic character takes 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

/** Keeps one long list from filling the cache. A refetch also requests every restored page, one at a time. */
export const MAX_STORED_PAGE_COUNT = 10;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function limitPages(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) {
    return query;
  }
  const data = {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data } };
}

/**
 * Returns client as JSON, with the most recently fetched queries that fit in MAX_CACHE_LENGTH.
 * gcTime alone does not bound the cache, because its timers restart with the app.
 */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(limitPages)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
