import { screen } from '@testing-library/react-native';
import { buildNotification } from '../../../dev/fake-api/fixtures/messaging';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { getCurrentRoute, pressButton, renderApp } from '../../../test/renderApp';
import type { NotificationType, Role } from '../../services/api';

function renderInbox(role: Role, type: NotificationType) {
  return renderApp({
    user: buildUser(role),
    route: ['Inbox'],
    prepare: api => {
      api.state.notifications = [buildNotification({ type, subjectName: 'Subject' })];
    },
  });
}

it.each<[NotificationType, Role, string]>([
  ['booking_accepted', 'client', 'BookingDetail'],
  ['message_received', 'client', 'Messages'],
  ['ride_arrived', 'client', 'RideTracking'],
  ['earlier_slot', 'client', 'Reschedule'],
  ['fleet_requested', 'provider', 'Fleet'],
  ['application_approved', 'provider', 'Requests'],
  ['fleet_confirmed', 'driver', 'FleetLink'],
  ['job_cancelled', 'driver', 'Jobs'],
  ['report_submitted', 'admin', 'Reports'],
])('opens %s for a %s on %s', async (type, role, expectedRouteName) => {
  await renderInbox(role, type);

  await pressButton(/Subject/);

  expect(getCurrentRoute()?.name).toBe(expectedRouteName);
});

it("stays open when the user's gate lacks the target", async () => {
  await renderInbox('driver', 'booking_cancelled');

  await pressButton(/Subject/);

  expect(getCurrentRoute()?.name).toBe('Inbox');
});

it('clears the badge with Mark all read', async () => {
  await renderInbox('provider', 'booking_requested');

  await pressButton('Mark all read');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
});

it('shows the unread count on the bell', async () => {
  await renderInbox('provider', 'booking_requested');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
});

it('shows 99+ on the bell for 100 unread entries', async () => {
  await renderApp({
    user: buildUser('client'),
    prepare: api => {
      api.state.notifications = Array.from({ length: 100 }, () => buildNotification());
    },
  });

  expect(await screen.findByText('99+')).toBeOnTheScreen();
});

it('reports a failure to mark all read', async () => {
  const { api } = await renderInbox('client', 'booking_accepted');
  api.failOnce('POST /me/notifications/read', 500, 'internal');

  await pressButton('Mark all read');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
});
