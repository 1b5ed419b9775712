import { screen } from '@testing-library/react-native';
import { buildPharmacist, buildUser } from '../../../dev/fake-api/fixtures/users';
import { getCurrentRoute, pressButton, pressByRole, renderApp } from '../../../test/renderApp';
import { listMenuSections } from '../../components/profile/profileMenu';
import { screensByGate } from '../../routes/gates';

const renderDriverProfile = () =>
  renderApp({ user: buildUser('driver'), route: ['DriverTabs', { screen: 'Profile' }] });

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out of Wanza?');
  await pressButton('Sign out');
}

it.each(['client', 'provider', 'driver', 'admin'])('offers a %s only its own routes', role => {
  const menuRoutes = listMenuSections(buildUser(role)).flatMap(section => section.routes);

  expect(menuRoutes.filter(route => !(route in screensByGate[role]))).toEqual([]);
});

it('opens the client tabs for a provider who buys', async () => {
  await renderApp({ user: buildPharmacist(), route: ['ProviderTabs', { screen: 'Profile' }] });

  await pressButton('Buy from other providers');

  expect(getCurrentRoute().name).toBe('Home');
});

it('opens the account from the header', async () => {
  await renderDriverProfile();

  await pressButton('Edit my details');

  expect(getCurrentRoute().name).toBe('Account');
});

it('lets a suspended user change the language', async () => {
  await renderApp({ user: buildUser('client', { status: 'suspended' }) });
  await pressButton('Language, date and time');

  await pressByRole('radio', 'Afaan Oromoo');

  expect(await screen.findByText('Kaalaandarii')).toBeOnTheScreen();
});

it('sets a driver offline before signing out', async () => {
  const { api } = await renderDriverProfile();

  await signOut();

  expect(api.listRequests('PUT /me/driver/presence').at(-1).body).toEqual({ isOnline: false });
});

it('signs a driver out without a network', async () => {
  const { setNetworkMode } = await renderDriverProfile();
  await setNetworkMode('offline');

  await signOut();

  expect(getCurrentRoute().name).toBe('Welcome');
});

it('shows the chosen clock in the example', async () => {
  await renderApp({ user: buildUser('client'), route: ['Preferences'] });

  await pressByRole('radio', /Ethiopian time/);

  expect(screen.getByText(/4:00 in the morning \(10:00\)/)).toBeOnTheScreen();
});
