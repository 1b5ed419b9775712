// PLACEHOLDER(bookings)
import type { FakeRoutes } from '../types';

export interface BookingState {}

export function createBookingState(): BookingState {
  return {};
}

export const bookingRoutes: FakeRoutes = {};
