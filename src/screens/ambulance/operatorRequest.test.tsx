import { screen } from '@testing-library/react-native';
import { failedOperatorRequestSetup } from '../../../dev/scenarios/ride';
import { pressButton, renderApp } from '../../../test/renderApp';

it('tells the operator that none of its drivers took the request', async () => {
  await renderApp(failedOperatorRequestSetup);

  expect(await screen.findByText(/None of your drivers took this request/)).toBeOnTheScreen();
});

it('lets the operator call the client from the failed request', async () => {
  await renderApp(failedOperatorRequestSetup);

  expect(await screen.findByRole('button', { name: 'Call client' })).toBeOnTheScreen();
});

it('tags the failed request "No driver" for the operator', async () => {
  await renderApp(failedOperatorRequestSetup);

  await pressButton(/Labour/);

  expect(await screen.findByText('No driver')).toBeOnTheScreen();
});
