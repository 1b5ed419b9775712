import { screen } from '@testing-library/react-native';
import {
  buildClearedPrescriptionResult,
  buildImportResult,
} from '../../../dev/fake-api/fixtures/catalog';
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

it('previews a cleared prescription flag beside a changed price', async () => {
  await renderWithFile(api => {
    api.routes[IMPORT_ROUTE] = buildClearedPrescriptionResult;
  });

  await pressButton('Next');

  expect(await screen.findByText('Not required (was Required)')).toBeOnTheScreen();
});

it('asks for the stock column when rows are rejected without one', async () => {
  await renderWithFile(api => {
    api.routes[IMPORT_ROUTE] = () => buildImportResult({ columnMapping: { name: [0], price: 3 } });
  });

  await pressButton('Next');

  expect(await screen.findByText(/Go back and choose the columns/)).toBeOnTheScreen();
});

it('names the worksheet that it read', async () => {
  await renderWithFile(api => {
    api.routes[IMPORT_ROUTE] = () => buildImportResult({ worksheetName: 'January' });
  });

  expect(await screen.findByText(/Read from the sheet “January”/)).toBeOnTheScreen();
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

it('retries a failed preview with the mapping that the user changed since', async () => {
  const { api } = await renderWithFile();
  await screen.findByText('stock.csv');
  api.failOnce(IMPORT_ROUTE, 500, 'internal');
  await pressButton('Next');
  await pressButton('Price (ETB): Selling price');
  await pressByRole('radio', /Cost price/);

  await pressButton('Retry');

  await screen.findByText('Row 9');
  expect(JSON.parse(api.listRequests(IMPORT_ROUTE).at(-1).body.columnMapping).price).toBe(2);
});

it('says how to save a file in another encoding', async () => {
  await renderWithFile(api => api.failOnce(IMPORT_ROUTE, 415, 'import_encoding'));

  expect(await screen.findByText(/choose CSV UTF-8/)).toBeOnTheScreen();
});
