import { screen, waitFor } from '@testing-library/react-native';
import { fillField, getCurrentRoute, pressButton, renderApp } from '../../../test/renderApp';

async function submitCredentials() {
  await fillField('Phone number', '0911234567');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

it('opens Home after signing in', async () => {
  await renderApp({ route: ['SignIn'] });

  await submitCredentials();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
});

it('shows "Phone or password incorrect" for wrong details', async () => {
  const { api } = await renderApp({ route: ['SignIn'] });
  api.failOnce('POST /auth/login', 401, 'invalid_credentials');

  await submitCredentials();

  expect(await screen.findByText('Phone or password incorrect')).toBeVisible();
});

it('signs in with Retry after a server error', async () => {
  const { api } = await renderApp({ route: ['SignIn'] });
  api.failOnce('POST /auth/login', 500, 'internal');
  await submitCredentials();

  await pressButton('Retry');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
});

it('stores nothing when the server is unreachable', async () => {
  const { services, setNetworkMode } = await renderApp({ route: ['SignIn'] });
  await setNetworkMode('offline');

  await submitCredentials();

  await screen.findByText('No connection; try again');
  expect(await services.secureStorage.read()).toBeNull();
});

it('resets the password of the typed phone', async () => {
  const { api } = await renderApp({ route: ['SignIn'] });
  await fillField('Phone number', '0911234567');
  await pressButton('Forgot your password?');
  await pressButton('Send code');

  await fillField('Verification code', '123456');
  await fillField('New password', 'battery staple');
  await pressButton('Save and sign in');

  expect(api.listRequests('POST /auth/reset/confirm')[0].body).toEqual({
    phone: '0911234567',
    code: '123456',
    password: 'battery staple',
  });
});

it('takes an earlier reset code without requesting a new one', async () => {
  const { api } = await renderApp({ route: ['RequestReset', { phone: '0911234567' }] });

  await pressButton('I already have a code');

  await screen.findByLabelText('Verification code');
  expect(api.listRequests('POST /auth/reset')).toEqual([]);
});
