import { screen, waitFor } from '@testing-library/react-native';
import { buildCart } from '../../dev/fake-api/fixtures/catalog';
import { buildUser } from '../../dev/fake-api/fixtures/users';
import {
  fillField,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
} from '../../test/renderApp';
import { ApiError } from '../services/api';

const NOTE_LABEL = 'Note for the seller';

/** Stores the next request to route and fails it. A request with its key then gets the stored record. */
function loseNextResponse(api, route: string) {
  const handler = api.routes[route];
  api.routes[route] = (lostRequest, state) => {
    const stored = handler(lostRequest, state);
    const lostKey = lostRequest.headers['Idempotency-Key'];
    api.routes[route] = request =>
      request.headers['Idempotency-Key'] === lostKey ? stored : handler(request, state);
    throw new ApiError(504, 'internal', 'gateway timeout');
  };
}

describe('an order that is edited after a lost response', () => {
  async function renderEditedOrder() {
    const app = await renderApp({
      user: buildUser('client'),
      route: ['Checkout'],
      storedState: { cart: buildCart() },
      prepare(api) {
        api.state.bookings = [];
        loseNextResponse(api, 'POST /bookings');
      },
    });
    await pressButton('Place order');
    await screen.findByRole('alert');
    await fillField(NOTE_LABEL, 'Call first');
    return app;
  }

  it('offers the stored order instead of creating another', async () => {
    const { api } = await renderEditedOrder();

    await pressButton('Place order');
    await pressButton('View that request');

    expect(api.state.bookings.map(({ id }) => ({ bookingId: id }))).toEqual([
      getCurrentRoute().params,
    ]);
  });

  it('keeps its Idempotency-Key after a refused attempt', async () => {
    const { api } = await renderEditedOrder();
    api.failOnce('POST /bookings', 429, 'rate_limited');
    await pressButton('Place order');
    await screen.findByText(/Too many attempts/);

    await pressButton('Place order');

    expect(await screen.findByText('Your earlier request went through')).toBeOnTheScreen();
  });

  it('keeps its Idempotency-Key after a restart', async () => {
    const { api, services, restartApp } = await renderEditedOrder();
    await waitFor(async () =>
      expect(await services.storage.getItem('persist:root')).toContain('idempotencyKey'),
    );
    await restartApp();
    await navigateTo('Checkout');

    await pressButton('Place order');

    const keys = api
      .listRequests('POST /bookings')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('becomes a second order when the client sends it after the warning', async () => {
    const { api } = await renderEditedOrder();
    await pressButton('Place order');
    await pressButton('Close');
    await screen.findByText(/Sending this form makes another request/);

    await pressButton('Place order');

    await waitFor(() => expect(getCurrentRoute().name).toBe('BookingSuccess'));
    expect(api.state.bookings.map(({ notes }) => notes).sort()).toEqual(['', 'Call first']);
  });
});

it('applies an edit to the catalog item whose response was lost', async () => {
  const { api } = await renderApp({
    user: buildUser('provider'),
    route: ['ProviderTabs', { screen: 'Catalog' }],
  });
  loseNextResponse(api, 'POST /me/provider/catalog');
  await pressButton('Add service');
  await fillField('Name', 'Wound care');
  await fillField('Price (ETB)', '300');
  await pressButton('Save');
  await screen.findByRole('alert');
  await fillField('Price (ETB)', '350');

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await screen.findByRole('button', { name: /Wound care/ })).toHaveTextContent(/ETB 350/);
});
