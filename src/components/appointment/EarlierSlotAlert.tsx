// PLACEHOLDER(appointments)
import type { Booking } from '../../services/api';

export function EarlierSlotAlert(_props: { booking: Booking }): null {
  return null;
}
