import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { pressByRole, renderApp } from '../../../test/renderApp';

const user = buildUser('provider');

it('starts the foreground service', async () => {
  const { services } = await renderApp({ user });

  await pressByRole('switch', 'On duty');

  expect(services.foregroundService.start.mock.calls).toMatchObject([[{ kind: 'connection' }]]);
});

it('stops the foreground service', async () => {
  const { services } = await renderApp({ user, storedState: { preferences: { isOnDuty: true } } });

  await pressByRole('switch', 'On duty');

  expect(services.foregroundService.stop).toHaveBeenCalledTimes(1);
});

it('turns off when the phone refuses the service', async () => {
  const { services } = await renderApp({ user });
  services.foregroundService.start.mockRejectedValue(new Error('start not allowed'));

  await pressByRole('switch', 'On duty');

  expect(screen.getByRole('switch', { name: 'On duty' })).not.toBeChecked();
});

it('explains a blocked notification permission', async () => {
  await renderApp({ user, permissions: { notifications: 'blocked' } });

  await pressByRole('switch', 'On duty');

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});

it('does not promise ringing requests without the notification permission', async () => {
  await renderApp({ user, permissions: { notifications: 'blocked' } });

  await pressByRole('switch', 'On duty');

  await screen.findByText(/Notifications are off/);
  expect(screen.queryByText(/New requests ring/)).toBeNull();
});
