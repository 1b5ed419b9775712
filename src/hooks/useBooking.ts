import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect, useMemo } from 'react';
import { type ApiError, type Booking, getGetBookingQueryKey, useGetBooking } from '../services/api';
import { findListedBooking } from '../services/api/bookingCache';
import { isUpcoming } from '../utils/bookingStatus';
import { getRideStatus } from '../utils/rideStatus';

const ACTIONS_REFETCH_INTERVAL_MS = 60_000;
const SEARCH_REFETCH_INTERVAL_MS = 15_000;

function getRefetchInterval(booking?: Booking): number | false {
  // The end of a search is one event, so a single failed refetch would show the search forever.
  if (booking?.ride && getRideStatus(booking.ride) === 'searching') {
    return SEARCH_REFETCH_INTERVAL_MS;
  }
  // No event reports the start of a scheduled search, or an appointment's time-dependent allowedActions.
  const changesWithTime =
    booking?.ride?.searchStartsAt || (booking?.slotStart && isUpcoming(booking));
  return changesWithTime ? ACTIONS_REFETCH_INTERVAL_MS : false;
}

/** Reads a booking. The newest copy in any cached list shows at once, and offline. */
export function useBooking(bookingId: string): UseQueryResult<Booking, ApiError> {
  const queryClient = useQueryClient();
  const listed = useMemo(() => findListedBooking(queryClient, bookingId), [queryClient, bookingId]);

  // initialData does not replace a copy from an earlier visit, however old that is.
  useLayoutEffect(() => {
    const queryKey = getGetBookingQueryKey(bookingId);
    if (listed && listed.updatedAt > (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0)) {
      queryClient.setQueryData(queryKey, listed.booking, { updatedAt: listed.updatedAt });
    }
  }, [queryClient, bookingId, listed]);

  return useGetBooking<Booking, ApiError>(bookingId, {
    query: {
      initialData: listed?.booking,
      initialDataUpdatedAt: listed?.updatedAt,
      refetchInterval: ({ state: { data } }) => getRefetchInterval(data),
    },
  });
}
