import { useQueryClient } from '@tanstack/react-query';
import { type Booking, getGetBookingQueryKey } from '../services/api';
import { replaceListedBooking } from '../services/api/bookingCache';
import { BOOKING_PATHS } from '../services/realtime/invalidation';
import { useInvalidatePaths } from './useInvalidatePaths';

/** Returns a function that shows the result of a write on every screen, even if the refetch after it fails. */
export function useStoreBooking(): (booking: Booking) => void {
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  return booking => {
    queryClient.setQueryData(getGetBookingQueryKey(booking.id), booking);
    replaceListedBooking(queryClient, booking);
    void invalidatePaths(BOOKING_PATHS);
  };
}
