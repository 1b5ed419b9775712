import { screen, waitFor } from '@testing-library/react-native';
import { buildAppointment, buildOrder } from '../../../dev/fake-api/fixtures/bookings';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { getCurrentRoute, pressButton, pressByRole, renderApp } from '../../../test/renderApp';
import type { Booking } from '../../services/api';

function renderSuccess(booking: Booking) {
  return renderApp({
    user: buildUser('client'),
    route: ['BookingSuccess', { bookingId: booking.id }],
    prepare: api => Object.assign(api.state, { bookings: [booking] }),
  });
}

it.each([
  ['Request sent', buildAppointment({ state: 'requested' })],
  ['Booking confirmed', buildAppointment()],
  ['Order sent', buildOrder({ state: 'requested' })],
])('shows "%s" with the reference', async (expectedTitle, booking) => {
  await renderSuccess(booking);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(booking.reference)).toBeOnTheScreen();
});

it('is skipped on the way back from the detail', async () => {
  await renderSuccess(buildAppointment());

  await pressButton('View booking');
  await pressButton('Back');

  expect(getCurrentRoute()?.name).toBe('Home');
});

it('opens the detail when the request is rejected meanwhile', async () => {
  const { api, emitter } = await renderSuccess(buildAppointment({ state: 'requested' }));
  await screen.findByText('Request sent');

  api.state.bookings[0].state = 'rejected';
  await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'rejected' });

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('BookingDetail'));
});

it('keeps the provider’s page open when the request is rejected behind it', async () => {
  const { api, emitter } = await renderSuccess(buildAppointment({ state: 'requested' }));
  await pressByRole('link', /Dr. Selam Bekele/);

  api.state.bookings[0].state = 'rejected';
  await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'rejected' });
  await screen.findByText('Rejected', { includeHiddenElements: true });

  expect(getCurrentRoute()?.name).toBe('ProviderDetail');
});
