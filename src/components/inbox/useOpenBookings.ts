import { useEffect, useMemo } from 'react';
import { useBookingList } from '../../hooks/useBookingList';
import type { Booking, BookingPage, BookingTab } from '../../services/api';

/** Loads every page of tab. The result is undefined while a page is missing. */
function useAllPages(tab: BookingTab): BookingPage[] | undefined {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useBookingList(tab, 'client');
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return hasNextPage ? undefined : data?.pages;
}

/** All of the user's own unfinished bookings, from the lists that Home loads too. */
export function useOpenBookings(): Booking[] | undefined {
  const upcomingPages = useAllPages('upcoming');
  // An appointment moves to the Active tab while its ride runs.
  const activePages = useAllPages('active');
  return useMemo(
    () =>
      upcomingPages &&
      activePages &&
      [...upcomingPages, ...activePages].flatMap(page => page.items),
    [upcomingPages, activePages],
  );
}
