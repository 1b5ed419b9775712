import type { BookingPage, BookingTab, Party } from '../services/api';
import { createBookingsRequest } from '../services/api/pagedRequests';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** Reads one tab of the bookings in which the user is party. */
export function useBookingList(tab: BookingTab, party: Party): PagedQuery<BookingPage> {
  return usePagedQuery(createBookingsRequest(tab, party));
}
