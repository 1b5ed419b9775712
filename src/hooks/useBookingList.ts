import {
  type BookingPage,
  type BookingTab,
  getListBookingsQueryKey,
  listBookings,
  type Party,
} from '../services/api';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** Reads one tab of the bookings in which the user is party. */
export function useBookingList(tab: BookingTab, party: Party): PagedQuery<BookingPage> {
  const params = { tab, as: party };
  return usePagedQuery({
    queryKey: getListBookingsQueryKey(params),
    fetchPage: (cursor, signal) => listBookings({ ...params, cursor }, undefined, signal),
  });
}
