import { screen } from '@testing-library/react-native';
import { buildOrder } from '../../../dev/fake-api/fixtures/bookings';
import { setPharmacyItems } from '../../../dev/fake-api/fixtures/catalog';
import { buildDrug } from '../../../dev/fake-api/fixtures/providers';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { pressButton, renderApp } from '../../../test/renderApp';

function renderCompletedOrder(currentItem = buildDrug()) {
  return renderApp({
    user: buildUser('client'),
    route: ['BookingDetail', { bookingId: 'order' }],
    prepare(api) {
      api.state.bookings = [buildOrder({ state: 'completed' })];
      setPharmacyItems(api.state, [currentItem]);
    },
  });
}

it('repeats a completed order with its quantities', async () => {
  await renderCompletedOrder();

  await pressButton('Order again');

  expect(await screen.findByLabelText(/Quantity of Amoxicillin/)).toHaveDisplayValue('2');
});

it('repeats a completed order at the current price', async () => {
  await renderCompletedOrder(buildDrug({ price: '120' }));

  await pressButton('Order again');

  expect(await screen.findByText('ETB 120 per strip')).toBeOnTheScreen();
});
