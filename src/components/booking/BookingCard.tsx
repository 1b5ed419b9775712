// PLACEHOLDER(bookings)
import type { Booking } from '../../services/api';

export function BookingCard(_props: { booking: Booking; isCompact?: boolean }): null {
  return null;
}
