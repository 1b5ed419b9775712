import { type BookingPage, getListBookingsQueryKey, listBookings } from '../services/api';
import { useInvalidatePaths } from './useInvalidatePaths';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { SCHEDULE_PATHS } from './useScheduleWrites';

/** Reads the provider's appointments on date. Retry and pull to refresh also refetch the schedules and blocked times. */
export function useAgenda(date: string): PagedQuery<BookingPage> {
  const invalidatePaths = useInvalidatePaths();
  const query = usePagedQuery({
    queryKey: getListBookingsQueryKey({ date }),
    fetchPage: (cursor, signal) => listBookings({ date, cursor }, undefined, signal),
  });
  return {
    ...query,
    refetch() {
      void invalidatePaths(SCHEDULE_PATHS);
      return query.refetch();
    },
  };
}
