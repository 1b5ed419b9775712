import { screen } from '@testing-library/react-native';
import { buildUser } from '../../dev/fake-api/fixtures/users';
import { loseNextResponse } from '../../test/loseNextResponse';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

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
