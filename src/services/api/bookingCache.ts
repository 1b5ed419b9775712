import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { getGetProviderDashboardQueryKey, getListBookingsQueryKey } from './generated/client';
import type { Booking, BookingPage, ProviderDashboard } from './generated/client.schemas';

type BookingList = BookingPage | InfiniteData<BookingPage> | ProviderDashboard;

interface ListedBooking {
  booking: Booking;
  /** When its list was fetched, in milliseconds since the epoch. */
  updatedAt: number;
}

function flattenList(list: BookingList): Booking[] {
  if ('pages' in list) {
    return list.pages.flatMap(page => page.items);
  }
  return 'items' in list ? list.items : [...list.requests, ...list.today];
}

/** Returns the newest copy of a booking among the cached lists and the dashboard. */
export function findListedBooking(
  queryClient: QueryClient,
  bookingId: string,
): ListedBooking | undefined {
  const copies = [getListBookingsQueryKey(), getGetProviderDashboardQueryKey()]
    .flatMap(queryKey => queryClient.getQueriesData<BookingList>({ queryKey }))
    .flatMap(([queryKey, list]) => {
      const booking = list && flattenList(list).find(({ id }) => id === bookingId);
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return booking ? [{ booking, updatedAt }] : [];
    });
  return copies.sort((a, b) => b.updatedAt - a.updatedAt)[0];
}
