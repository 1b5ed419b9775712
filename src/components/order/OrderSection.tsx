// PLACEHOLDER(orders)
import type { Booking } from '../../services/api';

export function OrderSection(_props: { booking: Booking }): null {
  return null;
}
