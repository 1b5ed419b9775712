import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildVariedItems, setPharmacyItems } from '../../../dev/fake-api/fixtures/catalog';
import { buildDrug } from '../../../dev/fake-api/fixtures/providers';
import { buildPharmacist, buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

function renderCatalog(setup = {}) {
  return renderApp({
    user: buildPharmacist(),
    route: ['ProviderTabs', { screen: 'Catalog' }],
    ...setup,
  });
}

async function startSelection() {
  await pressButton('Catalog tools');
  await pressButton(/Set prescription rules/);
}

async function findSavedBody(api, route) {
  await screen.findByText('Saved');
  return api.listRequests(route)[0].body;
}

it('mounts only the visible rows of 2,000 items', async () => {
  const items = Array.from({ length: 2000 }, (_, index) =>
    buildDrug({ id: `${index}`, name: `Drug ${index}` }),
  );

  await renderCatalog({ prepare: api => setPharmacyItems(api.state, items) });

  expect((await screen.findAllByText(/^Drug \d+$/)).length).toBeLessThan(30);
});

it('sends only the name after a rename', async () => {
  const { api } = await renderCatalog();

  await pressButton(/Amoxicillin/);
  await fillField('Name', ' Amoxil 500 mg ');
  await pressButton('Save');

  expect(await findSavedBody(api, 'PATCH /me/provider/catalog/{id}')).toEqual({
    name: 'Amoxil 500 mg',
  });
});

it('marks a deactivated item as hidden', async () => {
  await renderCatalog();

  await pressButton(/Amoxicillin/);
  await pressByRole('switch', 'Visible to clients');
  await pressButton('Save');

  expect(await screen.findByText('Hidden')).toBeOnTheScreen();
});

it('refuses a blank stock instead of saving it as untracked', async () => {
  await renderCatalog();

  await pressButton('Add item');
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number such as 25')).toBeOnTheScreen();
});

it('adds a service from a name and a price', async () => {
  const { api } = await renderCatalog({ user: buildUser('provider') });

  await pressButton('Add service');
  await fillField('Name', 'Asthma review');
  await fillField('Price (ETB)', '1,200');
  await pressButton('Save');

  expect(await findSavedBody(api, 'POST /me/provider/catalog')).toMatchObject({
    kind: 'service',
    name: 'Asthma review',
    price: '1200.00',
    stock: null,
  });
});

it('deletes an item after a confirmation', async () => {
  const { api } = await renderCatalog();
  await pressButton(/Amoxicillin/);

  await pressButton('Delete');
  await screen.findByText('Delete Amoxicillin 500 mg capsule?');
  await pressButton('Delete');

  await screen.findByText('Deleted');
  expect(api.listRequests('DELETE /me/provider/catalog/{id}')).toMatchObject([
    { id: 'amoxicillin' },
  ]);
});

it('offers Retry after a failed deletion', async () => {
  const { api } = await renderCatalog();
  api.failOnce('DELETE /me/provider/catalog/{id}', 500, 'internal');
  await pressButton(/Amoxicillin/);
  await pressButton('Delete');
  await pressButton('Delete');

  await pressButton('Retry');
  await pressButton('Delete');

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});

it('edits a long name on several lines', async () => {
  await renderCatalog({ prepare: api => setPharmacyItems(api.state, buildVariedItems()) });

  await pressButton(/Insulin soluble/);

  expect(await screen.findByLabelText('Name')).toHaveProp('multiline', true);
});

it('announces the count after Select all', async () => {
  await renderCatalog();
  await startSelection();

  await pressButton('Select all in this list');

  await screen.findByText('2 selected');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 selected');
});

it('includes unloaded pages in Select all', async () => {
  const { api } = await renderCatalog();
  await startSelection();
  api.routes['GET /me/provider/catalog'] = ({ query: { cursor } }) => ({
    items: [buildDrug({ id: cursor ?? 'amoxicillin' })],
    nextCursor: cursor ? null : 'paracetamol',
  });

  await pressButton('Select all in this list');
  await screen.findByText('2 selected');
  await pressButton('Over the counter');
  await screen.findByText('Sell without a prescription?');
  await pressButton('Over the counter');

  expect(await findSavedBody(api, 'PATCH /me/provider/catalog')).toEqual({
    itemIds: ['amoxicillin', 'paracetamol'],
    prescriptionOnly: false,
  });
});

it('asks before it sells the selected items over the counter', async () => {
  const { api } = await renderCatalog();
  await startSelection();
  await pressByRole('checkbox', /Amoxicillin/);

  await pressButton('Over the counter');

  expect(await screen.findByText('Sell without a prescription?')).toBeOnTheScreen();
  expect(api.listRequests('PATCH /me/provider/catalog')).toEqual([]);
});

it('requests low stock when its filter is on', async () => {
  const { api } = await renderCatalog();

  await pressByRole('checkbox', 'Low stock');

  await waitFor(() =>
    expect(api.listRequests('GET /me/provider/catalog').at(-1).query.lowStock).toBe(true),
  );
});

it('explains that no app can open the export', async () => {
  const { services } = await renderCatalog();
  jest.spyOn(services.files, 'open').mockRejectedValue(new Error('no activity found'));

  await pressButton('Catalog tools');
  await pressButton(/Export to Excel/);

  expect(await screen.findByText(/No app on this phone opens Excel files/)).toBeOnTheScreen();
});
