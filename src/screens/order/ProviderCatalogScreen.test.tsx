import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildCart, setPharmacyItems } from '../../../dev/fake-api/fixtures/catalog';
import { buildDrug } from '../../../dev/fake-api/fixtures/providers';
import { buildPharmacist, buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, navigateTo, pressButton, renderApp } from '../../../test/renderApp';

const QUANTITY_LABEL = 'Quantity of Amoxicillin 500 mg capsule';
const otherCart = {
  ...buildCart([buildDrug({ id: 'other' })], 5),
  seller: { id: 'other', name: 'Entoto Drug Store' },
};

function renderCatalog(setup = {}, items = [buildDrug({ stock: 3 })]) {
  return renderApp({
    user: buildUser('client'),
    route: ['ProviderCatalog', { providerId: 'pharmacy' }],
    prepare: api => setPharmacyItems(api.state, items),
    ...setup,
  });
}

it('offers a call when the seller lists nothing', async () => {
  const { services } = await renderCatalog({}, []);

  await pressButton('Call seller');

  expect(services.externalApps.callPhone).toHaveBeenCalled();
});

it('puts a typed quantity in the cart', async () => {
  await renderCatalog();

  await pressButton('Add');
  await fillField(QUANTITY_LABEL, '');
  await fillField(QUANTITY_LABEL, '2');

  expect(screen.getByText('View cart · 2 items')).toBeOnTheScreen();
  expect(screen.getByText('ETB 200')).toBeOnTheScreen();
});

it('tells a screen reader which item Add belongs to', async () => {
  await renderCatalog();

  expect(await screen.findByHintText('Amoxicillin 500 mg capsule')).toHaveAccessibleName('Add');
});

it('announces the quantity of an added item', async () => {
  await renderCatalog();

  await pressButton('Add');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `${QUANTITY_LABEL}: 1`,
  );
});

it('loads the seller and its items with one Retry', async () => {
  function prepare(api) {
    api.failOnce('GET /providers/{id}', 500, 'internal');
    api.failOnce('GET /providers/{id}/catalog', 500, 'internal');
  }
  await renderCatalog({ prepare });

  await pressButton('Retry');

  expect(await screen.findByText('Amoxicillin 500 mg capsule')).toBeOnTheScreen();
});

it('mounts only the visible rows of 2,000 items', async () => {
  const items = Array.from({ length: 2000 }, (_, index) =>
    buildDrug({ id: `${index}`, name: `Drug ${index}` }),
  );

  await renderCatalog({}, items);

  expect((await screen.findAllByText(/^Drug \d+/)).length).toBeLessThan(30);
});

it('blocks a quantity above the stock', async () => {
  await renderCatalog();

  await pressButton('Add');
  await fillField(QUANTITY_LABEL, '4');

  expect(screen.getByText('Only 3 in stock')).toBeOnTheScreen();
  expect(screen.getByText('View cart · 3 items')).toBeOnTheScreen();
});

it.each([
  ['Start new cart', 'View cart · 1 item'],
  ['Cancel', 'View cart · 5 items'],
])("follows the answer %s about another seller's cart", async (answer, expectedLabel) => {
  await renderCatalog({ storedState: { cart: otherCart } });

  await pressButton('Add');
  await pressButton(answer);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('keeps the cart after a restart', async () => {
  const { services, restartApp } = await renderCatalog();
  await pressButton('Add');
  await waitFor(async () =>
    expect(await services.storage.getItem('persist:root')).toContain('amoxicillin'),
  );

  await restartApp();
  await navigateTo('Checkout');

  expect(await screen.findByLabelText(QUANTITY_LABEL)).toHaveDisplayValue('1');
});

it("offers no Add for a provider's own item", async () => {
  await renderCatalog({ user: buildPharmacist() });
  await screen.findByText('Amoxicillin 500 mg capsule');

  expect(screen.queryByRole('button', { name: 'Add' })).not.toBeOnTheScreen();
});
