import { screen } from '@testing-library/react-native';
import { buildUser } from '../dev/fake-api/fixtures/users';
import type { Booking } from '../src/services/api';
import { renderApp } from './renderApp';

/** Starts the app as booking's viewer, and waits until its detail has loaded. */
export async function renderBookingDetail(booking: Booking) {
  const app = await renderApp({
    user: buildUser(booking.viewer),
    route: ['BookingDetail', { bookingId: booking.id }],
    prepare: api => Object.assign(api.state, { bookings: [booking] }),
  });
  await screen.findByRole('button', { name: 'Share' });
  return app;
}
