import { screen, waitFor } from '@testing-library/react-native';
import { buildCart, setPharmacyItems } from '../../../dev/fake-api/fixtures/catalog';
import { buildDrug } from '../../../dev/fake-api/fixtures/providers';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

async function renderCheckout(cart = buildCart(), prepare?) {
  const app = await renderApp({
    user: buildUser('client'),
    route: ['Checkout'],
    storedState: { cart },
    prepare,
  });
  await screen.findByText('Items');
  return app;
}

async function addPrescription() {
  await pressButton('Add a photo');
  await pressButton(/Choose from gallery/);
}

function waitForSuccess() {
  return waitFor(() => expect(getCurrentRoute().name).toBe('BookingSuccess'));
}

it('submits the lines, the prescription and the shown total', async () => {
  const { api } = await renderCheckout();
  await addPrescription();
  await screen.findByText('Attached');

  await pressButton('Place order');

  await waitForSuccess();
  expect(api.listRequests('POST /bookings')[0].body).toMatchObject({
    fulfilment: 'pickup',
    lines: [{ itemId: 'amoxicillin', qty: 2 }],
    attachmentUrls: [expect.stringContaining('/uploads/')],
    expectedTotal: '200.00',
  });
});

it('empties the cart after an order', async () => {
  await renderCheckout();
  await pressButton('Place order');
  await waitForSuccess();

  await navigateTo('Checkout');

  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
});

it('asks for the address of a delivery', async () => {
  const { api } = await renderCheckout();

  await pressByRole('radio', 'Delivery');
  await pressButton('Place order');

  expect(screen.getByText('Choose where to deliver the order')).toBeOnTheScreen();
  expect(api.listRequests('POST /bookings')).toEqual([]);
});

it('does not submit without a photo whose upload failed', async () => {
  const { api } = await renderCheckout();
  api.failOnce('POST /uploads', 500, 'internal');
  await addPrescription();

  await pressButton('Place order');

  expect(screen.getByText(/The photo is not uploaded yet/)).toBeOnTheScreen();
  expect(api.listRequests('POST /bookings')).toEqual([]);
});

it('submits a changed total once the client confirms it', async () => {
  const { api } = await renderCheckout();
  api.failOnce('POST /bookings', 409, 'price_changed', { total: '240' });

  await pressButton('Place order');
  await pressButton('Order for ETB 240');

  await waitForSuccess();
  expect(api.listRequests('POST /bookings').map(({ body }) => body.expectedTotal)).toEqual([
    '200.00',
    '240',
  ]);
});

it('offers the photo for a drug that became prescription-only during checkout', async () => {
  const overTheCounterDrug = buildDrug({ prescriptionOnly: false });
  const { api } = await renderCheckout(buildCart([overTheCounterDrug]), ({ state }) =>
    setPharmacyItems(state, [overTheCounterDrug]),
  );
  setPharmacyItems(api.state, [buildDrug({ prescriptionOnly: true })]);
  api.failOnce('POST /bookings', 400, 'prescription_required', { name: overTheCounterDrug.name });

  await pressButton('Place order');

  expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
});

it('retries with the same Idempotency-Key', async () => {
  const { api } = await renderCheckout();
  api.failOnce('POST /bookings', 500, 'internal');

  await pressButton('Place order');
  await pressButton('Retry');

  await waitForSuccess();
  const [firstKey, secondKey] = api
    .listRequests('POST /bookings')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

it('offers to remove an item that is no longer sold', async () => {
  await renderCheckout(buildCart([buildDrug({ id: 'deleted' })]));

  await pressButton('Remove');

  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
});

it('leaves an item that is no longer sold out of every total', async () => {
  await renderCheckout(buildCart([buildDrug(), buildDrug({ id: 'deleted' })]));

  const amounts = screen.getAllByText(/^ETB \d+$/);

  amounts.forEach(amount => expect(amount).toHaveTextContent('ETB 200'));
});

it('searches pharmacies from an emptied cart, whatever the earlier search was', async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['Search', { category: 'doctor' }],
    storedState: { cart: buildCart([buildDrug()], 1) },
  });
  await pressButton(/View cart/);
  await pressButton(/Remove Amoxicillin/);

  await pressButton('Find a drug');

  expect(await screen.findByLabelText('Drug or pharmacy')).toBeOnTheScreen();
});
