import { act, screen } from '@testing-library/react-native';
import { buildRequestFields } from '../../../dev/fake-api/fixtures/bookingRequests';
import { buildAppointment, buildOrder, homePlace } from '../../../dev/fake-api/fixtures/bookings';
import { buildAmbulanceRequest } from '../../../dev/fake-api/fixtures/rides';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildQuotedTourism } from '../../../dev/fake-api/fixtures/tourism';
import { buildPharmacist, buildUser } from '../../../dev/fake-api/fixtures/users';
import { getCurrentRoute, pressButton, pressByRole, renderApp } from '../../../test/renderApp';
import type { Booking, ProviderDashboard } from '../../services/api';

const STATE_ROUTE = 'PATCH /bookings/{id}/state';

function buildRequest() {
  return buildAppointment(buildRequestFields('provider', 200));
}

async function renderDashboard(bookings: Booking[], dashboard: Partial<ProviderDashboard> = {}) {
  const app = await renderApp({
    user: buildUser('provider'),
    prepare: ({ state }) =>
      Object.assign(state, { bookings, dashboard: { ...state.dashboard, ...dashboard } }),
  });
  await screen.findByText('Waiting for your answer');
  return app;
}

it('shows the time left to answer', async () => {
  await renderDashboard([buildRequest()]);

  expect(screen.getByText('3 h left')).toBeOnTheScreen();
});

it.each([
  ['Home visit · Bole, Addis Ababa', buildAppointment({ fulfilment: 'home', address: homePlace })],
  ['Delivery · Bole, Addis Ababa', buildOrder()],
  ['Gerji, behind the school · Bole, Addis Ababa', buildAmbulanceRequest()],
  ['Lotus Hospital, Bangkok', buildQuotedTourism()],
])('shows the location "%s" on its request', async (expectedLocation, booking) => {
  await renderDashboard([{ ...booking, ...buildRequestFields('provider') }]);

  expect(screen.getByText(expectedLocation)).toBeOnTheScreen();
});

it('shows the reference of an order to hand over', async () => {
  await renderApp({
    user: buildPharmacist(),
    prepare: ({ state }) =>
      Object.assign(state, { bookings: [buildOrder({ viewer: 'provider' })] }),
  });

  expect(await screen.findByText('W-3HD9XP')).toBeOnTheScreen();
});

it('shows a new request without a refresh', async () => {
  const { api, emitter } = await renderDashboard([]);

  api.state.bookings.push(buildRequest());
  await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'requested' });

  expect(await screen.findByText('Naol, 6 years')).toBeOnTheScreen();
});

it('counts a request’s unread messages', async () => {
  await renderDashboard([{ ...buildRequest(), unreadMessageCount: 2 }]);

  expect(screen.getByText('2 new messages')).toBeOnTheScreen();
});

it('accepts a request on its card', async () => {
  const { api } = await renderDashboard([buildRequest()]);

  await pressButton('Accept');

  await screen.findByText('No requests are waiting');
  expect(api.state.bookings[0].state).toBe('accepted');
});

it('rejects a request with a suggested reason', async () => {
  const { api } = await renderDashboard([buildRequest()]);

  await pressButton('Reject');
  await pressByRole('radio', 'A referral is needed');
  await pressButton('Reject request');

  expect(api.listRequests(STATE_ROUTE)[0].body).toEqual({
    state: 'rejected',
    reason: 'A referral is needed',
  });
});

it('shows the shortage on an order after its accept is refused', async () => {
  const { api } = await renderDashboard([buildOrder(buildRequestFields('provider'))]);
  api.state.bookings[0].lines[0].availableStock = 1;
  api.failOnce(STATE_ROUTE, 409, 'insufficient_stock');

  await pressButton('Accept');

  expect(await screen.findByText('Your stock does not cover this order')).toBeOnTheScreen();
});

it('opens a request’s detail before any response', async () => {
  const { setNetworkMode } = await renderDashboard([buildRequest()]);
  await setNetworkMode('loading');

  await pressButton(/Naol, 6 years/);

  expect(screen.getByText('Booking W-\u20607K4Q2M')).toBeOnTheScreen();
});

it('leads a provider without hours to the slot editor', async () => {
  await renderDashboard([], { hasHours: false });

  await pressButton(/Set your opening hours/);

  expect(getCurrentRoute()?.name).toBe('SlotEditor');
});

it('shows an unrated provider as New', async () => {
  await renderDashboard([], { ratingAvg: 0, ratingCount: 0 });

  expect(screen.getByText('New')).toBeOnTheScreen();
});

it('shows a request as accepted when the refetch after the accept fails', async () => {
  const { api } = await renderDashboard([buildRequest()]);
  api.failOnce('GET /me/provider/dashboard', 500, 'internal');

  await pressButton('Accept');

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

it('opens a visit of an earlier day that is still open', async () => {
  await renderDashboard([
    buildAppointment({ viewer: 'provider', slotStart: getInstantOnDay(-1, '10:00') }),
  ]);
  await screen.findByText('Earlier visits to close');

  await pressButton(/Naol, 6 years/);

  expect(getCurrentRoute()?.name).toBe('BookingDetail');
});

it('updates the open state without an event', async () => {
  const { api } = await renderDashboard([]);

  api.state.dashboard.openState = { isOpen: false, changesAt: getInstantOnDay(0, '23:00') };
  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  expect(await screen.findByText('Opens 23:00')).toBeOnTheScreen();
});

it('opens the Active tab from an operator’s rides under way', async () => {
  await renderApp({
    user: buildUser('provider', {
      provider: {
        id: 'operator',
        name: 'Fetan Ambulance',
        category: 'ambulance',
        status: 'verified',
      },
    }),
  });

  await pressButton('See all');

  expect(screen.getByRole('tab', { name: 'Active' })).toBeSelected();
});
