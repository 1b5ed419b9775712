import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { getListFleetDriversQueryKey, getListMyCatalogQueryKey } from './generated/client';
import { shouldPersistQuery } from './queryClient';

function isPersisted(queryKey: QueryKey): boolean {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, {});
  return queryClient.getQueryCache().getAll().every(shouldPersistQuery);
}

it("stores a provider's catalog whose filters are cleared", () => {
  expect(isPersisted(getListMyCatalogQueryKey({ q: undefined, lowStock: undefined }))).toBe(true);
});

it.each([
  ['a catalog search', getListMyCatalogQueryKey({ q: 'amox' })],
  ['a catalog filter', getListMyCatalogQueryKey({ prescriptionOnly: false })],
  ["the driver of a fleet's ride", getListFleetDriversQueryKey({ rideId: 'ride' })],
])('does not store %s', (_name, queryKey) => {
  expect(isPersisted(queryKey)).toBe(false);
});
