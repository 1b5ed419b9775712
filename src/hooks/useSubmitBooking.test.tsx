import { screen, waitFor } from '@testing-library/react-native';
import { buildCart } from '../../dev/fake-api/fixtures/catalog';
import { buildUser } from '../../dev/fake-api/fixtures/users';
import { loseNextResponse } from '../../test/loseNextResponse';
import {
  fillField,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
} from '../../test/renderApp';

const NOTE_LABEL = 'Note for the seller';

function listIdempotencyKeys(api) {
  return api.listRequests('POST /bookings').map(({ headers }) => headers['Idempotency-Key']);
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
    const [firstKey] = listIdempotencyKeys(api);
    await waitFor(async () =>
      expect(await services.storage.getItem('persist:root')).toContain(firstKey),
    );
    await restartApp();
    await navigateTo('Checkout');

    await pressButton('Place order');

    expect(listIdempotencyKeys(api)).toEqual([firstKey, firstKey]);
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

describe('an ambulance form that is reopened after a lost response', () => {
  async function openForm() {
    await navigateTo('AmbulanceRequest');
    await screen.findByText('Available near you');
  }

  async function renderReopenedForm() {
    const app = await renderApp({
      user: buildUser('client'),
      prepare(api) {
        api.state.bookings = [];
        loseNextResponse(api, 'POST /bookings');
      },
    });
    await openForm();
    await pressButton('Request ambulance now');
    await screen.findByRole('alert');
    await pressButton('Back');
    await openForm();
    return app;
  }

  it('opens the stored request instead of creating another', async () => {
    const { api } = await renderReopenedForm();

    await pressButton('Request ambulance now');

    await waitFor(() => expect(getCurrentRoute().name).toBe('RideTracking'));
    expect(api.state.bookings).toHaveLength(1);
  });

  it('creates a new request when the stored one has finished', async () => {
    const { api } = await renderReopenedForm();
    api.state.bookings[0].state = 'completed';

    await pressButton('Request ambulance now');

    await waitFor(() => expect(getCurrentRoute().name).toBe('RideTracking'));
    expect(api.state.bookings.map(({ state }) => state).sort()).toEqual(['completed', 'requested']);
  });
});
