import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read a stored value above 2 MB, and an Ethiopic character takes 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

/**
 * Returns client as JSON, with the most recently fetched queries that fit in MAX_CACHE_LENGTH.
 * gcTime alone does not bound the cache, because its timers restart with the app.
 */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries: typeof newestFirst = [];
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
