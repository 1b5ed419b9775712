import { dehydrate, QueryClient } from '@tanstack/react-query';
import { MAX_CACHE_LENGTH, MAX_STORED_PAGE_COUNT, serializeCache } from './cacheSerializer';

function listStoredQueries(queryClient: QueryClient) {
  const json = serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });
  return JSON.parse(json).clientState.queries;
}

/** Fetches one response per entry, in order, and returns the paths that serializeCache keeps. */
function listStoredPaths(lengthByPath: Record<string, number>): string[] {
  const queryClient = new QueryClient();
  Object.entries(lengthByPath).forEach(([path, length], index) =>
    queryClient.setQueryData([path], 'x'.repeat(length), { updatedAt: index + 1 }),
  );
  return listStoredQueries(queryClient).map(query => query.queryKey[0]);
}

it('drops the oldest response of a full cache', () => {
  const length = MAX_CACHE_LENGTH * 0.4;

  const actualPaths = listStoredPaths({ '/oldest': length, '/older': length, '/newest': length });

  expect(actualPaths).toEqual(['/newest', '/older']);
});

it('keeps older responses when a newer one exceeds the limit alone', () => {
  expect(listStoredPaths({ '/small': 10, '/large': MAX_CACHE_LENGTH })).toEqual(['/small']);
});

it('keeps only the first pages of a long list', () => {
  const queryClient = new QueryClient();
  const indexes = Array.from({ length: MAX_STORED_PAGE_COUNT + 1 }, (_, index) => index);
  queryClient.setQueryData(['/list'], { pages: indexes, pageParams: indexes });

  const [query] = listStoredQueries(queryClient);

  const expectedIndexes = indexes.slice(0, -1);
  expect(query.state.data).toEqual({ pages: expectedIndexes, pageParams: expectedIndexes });
});
