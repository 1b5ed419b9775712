import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { getGetProviderDashboardQueryKey, getListBookingsQueryKey } from './generated/client';
import type { Booking, BookingPage, ProviderDashboard } from './generated/client.schemas';
import { toPagedQueryKey } from './queryClient';

type BookingList = InfiniteData<BookingPage> | ProviderDashboard;

interface ListedBooking {
  booking: Booking;
  list: BookingList;
  queryKey: QueryKey;
  /** When list was fetched, in milliseconds since the epoch. */
  updatedAt: number;
}

/** Keys match partially, so the empty parameters select every paged list of bookings. */
const LIST_QUERY_KEYS = [
  toPagedQueryKey(getListBookingsQueryKey({})),
  getGetProviderDashboardQueryKey(),
];

function flattenList(list: BookingList): Booking[] {
  return 'pages' in list
    ? list.pages.flatMap(page => page.items)
    : [...list.requests, ...list.today, ...(list.overdue ?? [])];
}

function replaceInList(list: BookingList, booking: Booking): BookingList {
  const replaceCopy = (bookings: Booking[] = []): Booking[] =>
    bookings.map(listed => (listed.id === booking.id ? booking : listed));
  if ('pages' in list) {
    return {
      ...list,
      pages: list.pages.map(page => ({ ...page, items: replaceCopy(page.items) })),
    };
  }
  return {
    ...list,
    requests: replaceCopy(list.requests),
    today: replaceCopy(list.today),
    overdue: replaceCopy(list.overdue),
  };
}

function listCopies(queryClient: QueryClient, bookingId: string): ListedBooking[] {
  const entries = LIST_QUERY_KEYS.flatMap(queryKey =>
    queryClient.getQueriesData<BookingList>({ queryKey }),
  );
  return entries.flatMap(([queryKey, list]) => {
    const booking = list && flattenList(list).find(({ id }) => id === bookingId);
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return list && booking ? [{ booking, list, queryKey, updatedAt }] : [];
  });
}

/** Returns the newest copy of a booking among the paged lists and the dashboard. */
export function findListedBooking(
  queryClient: QueryClient,
  bookingId: string,
): ListedBooking | undefined {
  return listCopies(queryClient, bookingId).sort((a, b) => b.updatedAt - a.updatedAt)[0];
}

/** Replaces each listed copy of booking. A list keeps its order and its age until it is refetched. */
export function replaceListedBooking(queryClient: QueryClient, booking: Booking): void {
  for (const { queryKey, list, updatedAt } of listCopies(queryClient, booking.id)) {
    queryClient.setQueryData(queryKey, replaceInList(list, booking), { updatedAt });
  }
}
