// PLACEHOLDER(admin)
import type { Booking } from '../../services/api';

export function ReviewSection(_props: { booking: Booking }): null {
  return null;
}
