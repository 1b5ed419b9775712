import {
  type BlockedTime,
  type Booking,
  type BookingPage,
  getListBookingsQueryKey,
  listBookings,
  useListBlockedTimes,
} from '../services/api';
import { overlapsDate } from '../utils/blockedTimes';
import { useInvalidatePaths } from './useInvalidatePaths';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { SCHEDULE_PATHS } from './useScheduleWrites';

type AgendaEntry = Booking | BlockedTime;

interface Agenda {
  /** The appointments. Retry and pull to refresh also refetch the schedules and blocked times. */
  query: PagedQuery<BookingPage>;
  /** Sorted by start time. Empty until query has data, so that the list shows its skeleton or error. */
  entries: AgendaEntry[];
}

export function isBlockedTime(entry: AgendaEntry): entry is BlockedTime {
  return 'start' in entry;
}

function getStartTime(entry: AgendaEntry): number {
  return Date.parse(isBlockedTime(entry) ? entry.start : (entry.slotStart ?? entry.createdAt));
}

/** Reads the provider's appointments and blocked times on date. */
export function useAgenda(date: string): Agenda {
  const invalidatePaths = useInvalidatePaths();
  const query = usePagedQuery({
    queryKey: getListBookingsQueryKey({ date }),
    fetchPage: (cursor, signal) => listBookings({ date, cursor }, undefined, signal),
  });
  const appointments = query.data?.pages.flatMap(page => page.items);
  const blockedTimes =
    useListBlockedTimes().data?.items.filter(entry => overlapsDate(entry, date)) ?? [];
  return {
    query: {
      ...query,
      refetch() {
        void invalidatePaths(SCHEDULE_PATHS);
        return query.refetch();
      },
    },
    entries: appointments
      ? [...blockedTimes, ...appointments].sort((a, b) => getStartTime(a) - getStartTime(b))
      : [],
  };
}
