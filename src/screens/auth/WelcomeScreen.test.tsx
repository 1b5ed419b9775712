import { act, screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { navigateTo, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

it('keeps the chosen language after a restart', async () => {
  const { restartApp } = await renderApp();
  await pressByRole('radio', 'አማርኛ');
  await act(() => jest.runOnlyPendingTimersAsync());

  await restartApp();

  expect(await screen.findByRole('radio', { name: 'አማርኛ' })).toBeChecked();
});

it('calls an emergency number while signed out and offline', async () => {
  const { services, setNetworkMode } = await renderApp();
  await setNetworkMode('offline');

  await pressButton('Emergency call');
  await pressButton(/907/);

  expect(services.externalApps.callPhone).toHaveBeenCalledWith('907');
});

it('explains a sign-out that the server forced', async () => {
  const { api } = await renderApp({ user: buildUser('client') });
  api.failOnce('GET /me/reports', 401, 'unauthenticated');
  api.failOnce('POST /auth/refresh', 401, 'unauthenticated');

  await navigateTo('MyReports');

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
