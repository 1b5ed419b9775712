import { screen } from '@testing-library/react-native';
import { buildPharmacist } from '../../../dev/fake-api/fixtures/users';
import { pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const IMPORT_ROUTE = 'POST /me/provider/catalog/import';

async function renderWithFile(prepare?) {
  const app = await renderApp({ user: buildPharmacist(), route: ['CatalogImport'], prepare });
  await pressButton('Choose a file');
  return app;
}

it('previews a rejected row with its number and cause', async () => {
  await renderWithFile();

  await pressButton('Next');

  expect(await screen.findByText('Row 9')).toBeOnTheScreen();
  expect(screen.getByText(/The price “1.200” could mean thousands or decimals/)).toBeOnTheScreen();
});

it('applies the file only at the last step', async () => {
  const { api } = await renderWithFile();

  await pressButton('Next');
  await pressButton('Import 4 items');

  await screen.findByText('Catalog updated');
  expect(api.listRequests(IMPORT_ROUTE).map(({ body }) => body.dryRun)).toEqual([
    'true',
    'true',
    'false',
  ]);
});

it('previews with the mapping that the user changed', async () => {
  const { api } = await renderWithFile();

  await pressButton('Price (ETB): Selling price');
  await pressByRole('radio', /Cost price/);
  await pressButton('Next');

  await screen.findByText('Row 9');
  const actualMapping = JSON.parse(api.listRequests(IMPORT_ROUTE)[1].body.columnMapping);
  expect(actualMapping).toEqual({ name: [0, 1], price: 2, stock: 4 });
});

it('says how to save a file in another encoding', async () => {
  await renderWithFile(api => api.failOnce(IMPORT_ROUTE, 415, 'import_encoding'));

  expect(await screen.findByText(/choose CSV UTF-8/)).toBeOnTheScreen();
});
