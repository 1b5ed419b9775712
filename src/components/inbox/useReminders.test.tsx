import { screen, waitFor } from '@testing-library/react-native';
import { buildAppointment } from '../../../dev/fake-api/fixtures/bookings';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import type { AppSetup } from '../../../dev/scenarios/types';
import { navigateTo, pressButton, pressByRole, renderApp } from '../../../test/renderApp';
import { ApiError } from '../../services/api';

const getTimestamp = (dayOffset: number, time: string) =>
  Date.parse(getInstantOnDay(dayOffset, time));

/** The fake API's appointment is in three days, at 10:00. */
async function renderWithReminders(setup: AppSetup = {}) {
  const app = await renderApp({ user: buildUser('client'), ...setup });
  const listReminders = () => [...app.services.notifications.scheduled.values()];
  await waitFor(() => expect(listReminders()).toHaveLength(2));
  return {
    ...app,
    listReminders,
    listTimestamps: () => listReminders().map(reminder => reminder.timestamp),
  };
}

it('names only the date and time', async () => {
  const { listReminders } = await renderWithReminders();

  expect(listReminders()[0]).toMatchObject({
    title: 'Appointment reminder',
    body: 'Your appointment is on Thu, 14 Jan at 10:00.',
  });
});

it('gives both clocks in Amharic', async () => {
  const { listReminders } = await renderWithReminders({
    storedState: { preferences: { language: 'am' } },
  });

  expect(listReminders()[0].body).toContain('ከጠዋቱ\u00a04:00\u00a0(10:00)');
});

it('moves the reminders of a rescheduled appointment', async () => {
  const { api, emitter, listTimestamps } = await renderWithReminders();
  api.state.bookings = [buildAppointment({ slotStart: getInstantOnDay(5, '14:00') })];

  await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'accepted' });

  await waitFor(() =>
    expect(listTimestamps()).toEqual([getTimestamp(4, '14:00'), getTimestamp(5, '12:00')]),
  );
});

it('removes the reminders of a cancelled appointment', async () => {
  const { api, emitter, listReminders } = await renderWithReminders();
  api.state.bookings = [buildAppointment({ state: 'cancelled' })];

  await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'cancelled' });

  await waitFor(() => expect(listReminders()).toEqual([]));
});

it('follows a reschedule when the refetch after it fails', async () => {
  const { api, listTimestamps } = await renderWithReminders({
    route: ['Reschedule', { bookingId: 'appointment', slotStart: getInstantOnDay(2, '09:00') }],
  });
  api.routes['GET /bookings'] = () => {
    throw new ApiError(500, 'internal', 'GET /bookings failed');
  };

  await pressButton('Move to this time');

  await waitFor(() =>
    expect(listTimestamps()).toEqual([getTimestamp(1, '09:00'), getTimestamp(2, '07:00')]),
  );
});

it('removes the reminders at sign-out', async () => {
  const { listReminders } = await renderWithReminders({
    route: ['ClientTabs', { screen: 'Profile' }],
  });

  await pressButton('Sign out');
  await screen.findByText('Sign out of Wanza?');
  await pressButton('Sign out');

  await waitFor(() => expect(listReminders()).toEqual([]));
});

it('removes the reminders of a suspended user', async () => {
  const { api, emitter, listReminders } = await renderWithReminders();
  api.state.user.status = 'suspended';

  await emitter.emit('account:updated', { userId: 'client-user' });

  await waitFor(() => expect(listReminders()).toEqual([]));
});

it('follows a lead time that is chosen offline', async () => {
  const { setNetworkMode, listTimestamps } = await renderWithReminders({
    route: ['ReminderSettings'],
  });
  await setNetworkMode('offline');

  await pressByRole('radio', '3 h before');

  await waitFor(() =>
    expect(listTimestamps()).toEqual([getTimestamp(2, '10:00'), getTimestamp(3, '07:00')]),
  );
});

it('keeps the reminders when a cold start has neither a cache nor a network', async () => {
  const { services, setNetworkMode, restartApp, listReminders } = await renderWithReminders();
  await setNetworkMode('offline');
  await services.storage.removeItem('queries');

  await restartApp();
  await navigateTo('Inbox');
  await screen.findByText('Could not load this');

  expect(listReminders()).toHaveLength(2);
});

it('reminds of an appointment on a later page', async () => {
  const { listReminders } = await renderWithReminders({
    prepare: api => {
      api.routes['GET /bookings'] = ({ query }) =>
        query.cursor
          ? { items: [buildAppointment({ id: 'later' })], nextCursor: null }
          : { items: [], nextCursor: query.tab === 'upcoming' ? 'second-page' : null };
    },
  });

  expect(listReminders()[0].data?.bookingId).toBe('later');
});
