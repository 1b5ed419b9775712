import { act, screen } from '@testing-library/react-native';
import { buildAppointment, buildOrder } from '../../../dev/fake-api/fixtures/bookings';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';
import type { Booking, Role } from '../../services/api';

const PERSIST_THROTTLE_MS = 1000;

function renderList(bookings: Booking[], role: Role = 'client') {
  return renderApp({
    user: buildUser(role),
    route: ['ClientTabs', { screen: 'Bookings' }],
    prepare: api => Object.assign(api.state, { bookings }),
  });
}

async function restartOffline(app: Awaited<ReturnType<typeof renderList>>) {
  await act(() => jest.advanceTimersByTimeAsync(2 * PERSIST_THROTTLE_MS));
  await app.setNetworkMode('offline');
  await app.restartApp();
  await navigateTo('ClientTabs', { screen: 'Bookings' });
}

it('leads from an empty list to the search', async () => {
  await renderList([]);

  await pressButton('Find a provider');

  expect(getCurrentRoute()?.name).toBe('Search');
});

it('lists a provider’s purchases and not its sales', async () => {
  await renderList([buildOrder(), buildAppointment({ viewer: 'provider' })], 'provider');

  expect(await screen.findByText('Abay Pharmacy')).toBeOnTheScreen();
  expect(screen.queryByText('Pediatric visit')).toBeNull();
});

it('names the family member that a booking is for', async () => {
  await renderList([buildAppointment({ patientId: 'naol' })]);

  expect(await screen.findByText('Naol, 6 years')).toBeOnTheScreen();
});

it('counts the active bookings on their tab', async () => {
  await renderList([buildAppointment({ state: 'in_progress' })]);

  expect(await screen.findByRole('tab', { name: 'Active (1)' })).toBeOnTheScreen();
});

it('shows a cancellation before the list is refetched', async () => {
  const { api } = await renderList([buildAppointment()]);
  await pressButton(/Dr. Selam Bekele/);
  api.routes['GET /bookings'] = () => new Promise(() => {});

  await pressButton('Cancel booking');
  await pressButton('Cancel booking');
  await pressButton('Back');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('shows an unvisited tab after an offline cold start', async () => {
  await restartOffline(await renderList([buildAppointment({ state: 'completed' })]));

  await pressByRole('tab', 'Past');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it('opens an unvisited detail after an offline cold start', async () => {
  await restartOffline(await renderList([buildAppointment()]));

  await pressButton(/Dr. Selam Bekele/);

  expect(await screen.findByText('Pay at the visit')).toBeOnTheScreen();
});

it('prefers the list’s newer copy to a detail from an earlier visit', async () => {
  const app = await renderList([buildAppointment()]);
  await pressButton(/Dr. Selam Bekele/);
  await pressButton('Back');
  await act(() => jest.advanceTimersByTimeAsync(PERSIST_THROTTLE_MS));
  app.api.state.bookings[0].notes = 'Changed on another phone';
  await app.emitter.emit('booking:updated', { bookingId: 'appointment', state: 'accepted' });
  await restartOffline(app);

  await pressButton(/Dr. Selam Bekele/);

  expect(await screen.findByText('Changed on another phone')).toBeOnTheScreen();
});
