import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

async function saveBaseFare(text: string) {
  await renderApp({ user: buildUser('admin'), route: ['FareSettings'] });
  await pressButton('Change the fare');
  await fillField('Base fare (ETB)', text);
  await pressButton('Save');
}

it('saves an amount that was typed with a decimal comma', async () => {
  await saveBaseFare('62,5');

  expect(await screen.findByText('ETB 62.50')).toBeOnTheScreen();
});

it('refuses a negative amount', async () => {
  await saveBaseFare('-5');

  expect(await screen.findByText(/Enter an amount such as/)).toBeOnTheScreen();
});
