import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

async function findAccount(name: string) {
  await renderApp({ user: buildUser('admin'), route: ['AdminTabs', { screen: 'Accounts' }] });
  await screen.findByText('Selam Bekele');
  await fillField('Name, business, phone or email', name);
  await waitFor(() => expect(screen.queryAllByText('Selam Bekele').length).toBe(0));
  await screen.findByText(name);
}

it('offers no action on the admin’s own account', async () => {
  await findAccount('Meron Haile');

  expect(screen.queryByRole('button', { name: /Suspend|Release phone/ })).toBeNull();
});

it('tells a screen reader whose account a button suspends', async () => {
  await findAccount('Hana Tesfaye');

  const button = screen.getByRole('button', { name: 'Suspend' });

  expect(button).toHaveProp('accessibilityHint', 'Hana Tesfaye');
});

it('reinstates a suspended account after confirmation', async () => {
  await findAccount('Dawit Girma');

  await pressButton('Reinstate');
  await screen.findByText('Reinstate Dawit Girma?');
  await pressButton('Reinstate');

  expect(await screen.findByRole('button', { name: 'Suspend' })).toBeOnTheScreen();
});

it('shows that a phone was released', async () => {
  await findAccount('Hana Tesfaye');

  await pressButton('Release phone');
  await fillField('Reason', 'The SIM has a new owner');
  await pressButton('Release phone');

  expect(await screen.findByText('Released')).toBeOnTheScreen();
});
