import { act, screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../dev/fake-api/fixtures/bookings';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, navigateTo, pressButton, renderApp } from '../../../test/renderApp';
import { PREFETCH_MAX_AGE_MS } from '../../services/api/offlineQueries';
import { PREFETCH_DELAY_MS } from './OfflinePrefetcher';

/** The second half of the time lets the throttled persister store the responses. */
function waitForPrefetch() {
  return act(() => jest.advanceTimersByTimeAsync(2 * PREFETCH_DELAY_MS));
}

async function renderPrefetchedApp(role) {
  const app = await renderApp({ user: buildUser(role) });
  await waitForPrefetch();
  return app;
}

async function restartOfflineAfterPrefetch(role) {
  const { setNetworkMode, restartApp } = await renderPrefetchedApp(role);
  await setNetworkMode('offline');
  await restartApp();
}

it.each([
  ['client', 'MyReviews', 'She took her time and explained everything.'],
  ['client', 'MyReports', 'He drove very fast with my mother in the car.'],
  ['provider', 'BusinessReviews', 'Good care, although we waited 20 minutes.'],
])('lets a %s read %s offline without an earlier visit', async (role, route, expectedText) => {
  await restartOfflineAfterPrefetch(role);

  await navigateTo(route);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['provider', 'EditProvider', 'MD-20418'],
  ['driver', 'EditDriver', 'Blue Toyota Vitz'],
])(
  'lets a %s read the %s form offline without an earlier visit',
  async (role, route, expectedValue) => {
    await restartOfflineAfterPrefetch(role);

    await navigateTo(route);

    expect(await screen.findByDisplayValue(expectedValue)).toBeOnTheScreen();
  },
);

it.each([
  ['catalog', ['ProviderTabs', { screen: 'Catalog' }], 'Vaccination'],
  ['fleet', ['Fleet'], 'Liya Alemu'],
  ['hours', ['SlotEditor'], 'Weekly hours'],
  ['blocked times', ['SlotEditor'], /Nothing is blocked/],
])("shows a provider's %s offline without an earlier visit", async (_name, route, expectedText) => {
  await restartOfflineAfterPrefetch('provider');

  await navigateTo(...route);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the inbox offline without an earlier visit', async () => {
  await restartOfflineAfterPrefetch('client');

  await navigateTo('Inbox');

  expect(await screen.findByText('Your request was accepted')).toBeOnTheScreen();
});

it('lists offline a report that was sent after the prefetch', async () => {
  const { setNetworkMode } = await renderPrefetchedApp('client');
  await navigateTo('ProviderDetail', { providerId: 'doctor' });
  await pressButton('Report this provider');
  await fillField('What happened?', 'Charged twice');
  await pressButton('Send report');
  await setNetworkMode('offline');

  await navigateTo('MyReports');

  expect(await screen.findByText('Charged twice')).toBeOnTheScreen();
});

it("lists offline a provider's booking that arrived after the prefetch", async () => {
  const { api, emitter, setNetworkMode } = await renderPrefetchedApp('provider');
  api.state.bookings.push(
    buildAppointment({ id: 'new', viewer: 'provider', serviceName: 'Vaccination' }),
  );
  await emitter.emit('booking:updated', { bookingId: 'new', state: 'accepted' });
  await setNetworkMode('offline');

  await navigateTo('ProviderBookings');

  expect(await screen.findByText('Vaccination')).toBeOnTheScreen();
});

it('requests nothing while the first screen loads', async () => {
  const { api } = await renderApp({ user: buildUser('client') });

  expect(api.listRequests('GET /me/reviews')).toHaveLength(0);
});

it('does not request a recent list again after a cold start', async () => {
  const { api, restartApp } = await renderPrefetchedApp('client');

  await restartApp();
  await waitForPrefetch();

  expect(api.listRequests('GET /me/reviews')).toHaveLength(1);
});

it('requests an outdated list again after a cold start', async () => {
  const { api, restartApp } = await renderPrefetchedApp('client');
  jest.setSystemTime(Date.now() + PREFETCH_MAX_AGE_MS);

  await restartApp();
  await waitForPrefetch();

  expect(api.listRequests('GET /me/reviews')).toHaveLength(2);
});
