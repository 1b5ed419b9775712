import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

const renderAddresses = () => renderApp({ user: buildUser('client'), route: ['Addresses'] });

it('adds an address at the current location', async () => {
  await renderAddresses();

  await pressButton('Add an address');
  await fillField('Name of this address', 'Work');
  await pressButton(/^Location/);
  await pressButton(/Current location/);
  await fillField('Address or landmark', 'Third floor, above the bank');
  await pressButton('Save');

  expect(await screen.findByText('Third floor, above the bank')).toBeOnTheScreen();
});

it('requires a location', async () => {
  await renderAddresses();

  await pressButton('Add an address');
  await fillField('Name of this address', 'Work');
  await pressButton('Save');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

it('requires a text for the driver', async () => {
  await renderAddresses();

  await pressButton('Edit: Home');
  await fillField('Address or landmark', ' ');
  await pressButton('Save');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});
