import { screen } from '@testing-library/react-native';
import { createFleetLinkSetup } from '../../../dev/scenarios/driver';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

it('asks to join the provider that a search by name finds', async () => {
  await renderApp(createFleetLinkSetup());

  await pressButton('Join a provider');
  await fillField('Provider name', 'Abay');
  await pressButton(/Abay Pharmacy/);

  expect(await screen.findByText('Waiting for Abay Pharmacy')).toBeOnTheScreen();
});

it('leaves the fleet after a confirmation', async () => {
  await renderApp(createFleetLinkSetup('confirmed'));

  await pressButton('Leave fleet');
  await pressButton('Leave fleet');

  expect(await screen.findByText('You drive on your own')).toBeOnTheScreen();
});
