import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { setForeground } from '../../../test/foreground';
import { pressButton, renderApp } from '../../../test/renderApp';

async function renderWithoutPermission() {
  const app = await renderApp({
    user: buildUser('client'),
    route: ['ReminderSettings'],
    permissions: { notifications: 'denied' },
  });
  await screen.findByRole('button', { name: 'Allow notifications' });
  return app;
}

it('offers the system settings once a request is blocked', async () => {
  const { services } = await renderWithoutPermission();
  jest.spyOn(services.permissions, 'request').mockResolvedValue('blocked');

  await pressButton('Allow notifications');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('shows a permission that was granted in the system settings', async () => {
  const { services } = await renderWithoutPermission();
  await setForeground(false);
  jest.spyOn(services.permissions, 'check').mockResolvedValue('granted');

  await setForeground(true);

  expect(await screen.findByText('Notifications are on')).toBeOnTheScreen();
});
