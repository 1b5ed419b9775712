// PLACEHOLDER(messaging)
import type { Booking } from '../../services/api';

export function MessagesRow(_props: { booking: Booking }): null {
  return null;
}
