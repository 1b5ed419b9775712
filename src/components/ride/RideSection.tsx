// PLACEHOLDER(rides)
import type { Booking } from '../../services/api';

export function RideSection(_props: { booking: Booking }): null {
  return null;
}
