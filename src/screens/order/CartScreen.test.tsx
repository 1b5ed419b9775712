import { screen } from '@testing-library/react-native';
import { buildCart } from '../../../dev/fake-api/fixtures/catalog';
import { buildDrug } from '../../../dev/fake-api/fixtures/providers';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

it.each([
  [2, '2'],
  [100, '99+'],
])('shows a quantity of %i as %s on the Cart tab', async (quantity, expectedBadge) => {
  await renderApp({
    user: buildUser('client'),
    storedState: { cart: buildCart([buildDrug()], quantity) },
  });

  expect(await screen.findByRole('tab', { name: /Cart/ })).toHaveTextContent(
    `Cart${expectedBadge}`,
  );
});

it('returns to the filled form after Add items', async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['ClientTabs', { screen: 'Cart' }],
    storedState: { cart: buildCart() },
  });
  await fillField('Note for the seller', 'Call first');

  await pressButton(/Add items/);
  await pressButton(/View cart/);

  expect(await screen.findByLabelText('Note for the seller')).toHaveDisplayValue('Call first');
});
