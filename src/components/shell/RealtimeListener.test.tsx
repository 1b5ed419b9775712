import { screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../dev/fake-api/fixtures/bookings';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { renderApp } from '../../../test/renderApp';

/** Shows a requested booking that the server has since accepted. */
async function renderOutdatedBooking() {
  const app = await renderApp({
    user: buildUser('client'),
    route: ['ClientTabs', { screen: 'Bookings' }],
    prepare: api => {
      api.state.bookings = [buildAppointment({ state: 'requested' })];
    },
  });
  await screen.findByText('Requested');
  app.api.state.bookings[0].state = 'accepted';
  return app;
}

it('refetches on booking:updated', async () => {
  const { emitter } = await renderOutdatedBooking();

  await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'accepted' });

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

it('refetches a list whose first response predates an event', async () => {
  function delayResponses(api) {
    const listBookings = api.routes['GET /bookings'];
    api.state.bookings = [buildAppointment({ state: 'requested' })];
    api.routes['GET /bookings'] = (request, state) => {
      const page = listBookings(request, state);
      return new Promise(resolve => setTimeout(resolve, 1000, page));
    };
  }
  const { api, emitter } = await renderApp({
    user: buildUser('client'),
    route: ['ClientTabs', { screen: 'Bookings' }],
    prepare: delayResponses,
  });

  api.state.bookings = [buildAppointment({ state: 'accepted' })];
  await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'accepted' });

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

it('refetches after a reconnection', async () => {
  const { emitter } = await renderOutdatedBooking();

  await emitter.disconnect();

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

it('polls while the server has no Redis', async () => {
  const { emitter } = await renderOutdatedBooking();

  await emitter.emit('relay:updated', { isAvailable: false });

  expect(
    await screen.findByText('Accepted', {}, { timeout: 15_000, interval: 1000 }),
  ).toBeOnTheScreen();
});
