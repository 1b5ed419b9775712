import { act, screen, waitFor } from '@testing-library/react-native';
import { buildNotification } from '../../../dev/fake-api/fixtures/messaging';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import type { AppSetup } from '../../../dev/scenarios/types';
import { setForeground } from '../../../test/foreground';
import { getCurrentRoute, navigateTo, renderApp } from '../../../test/renderApp';
import type { Notification } from '../../services/api';

const onDuty: AppSetup = {
  user: buildUser('provider'),
  storedState: { preferences: { isOnDuty: true } },
};

/** Starts with one unread request in the inbox. */
async function renderListener(setup: AppSetup = { user: buildUser('client') }) {
  const app = await renderApp({
    ...setup,
    route: ['Inbox'],
    prepare: api => {
      api.state.notifications = [
        buildNotification({ type: 'booking_requested', bookingId: 'order' }),
      ];
    },
  });
  await screen.findByText('1 unread');
  return {
    ...app,
    listShown: () => [...app.services.notifications.shown.values()],
    async emitEntry(fields: Partial<Notification>) {
      const entry = buildNotification(fields);
      app.api.state.notifications.unshift(entry);
      await app.emitter.emit('notification:new', {
        notificationId: entry.id,
        type: entry.type,
        bookingId: entry.bookingId,
        bookingKind: entry.bookingKind,
      });
      await screen.findByText('2 unread');
    },
  };
}

it('shows only a toast while the app is open', async () => {
  const { emitEntry, listShown } = await renderListener();

  await emitEntry({ type: 'booking_accepted' });

  expect(screen.getByRole('alert')).toHaveTextContent('Your request was accepted');
  expect(listShown()).toEqual([]);
});

it('names no provider in a background notification', async () => {
  const { emitEntry, listShown } = await renderListener();
  await setForeground(false);

  await emitEntry({ type: 'booking_accepted', subjectName: 'Dr. Selam Bekele' });

  expect(listShown()).toMatchObject([
    {
      channel: 'updates',
      title: 'Your request was accepted',
      body: 'Open Wanza to see the details.',
    },
  ]);
});

it("gives an order's alert the title of its inbox entry", async () => {
  const { emitEntry, listShown } = await renderListener();
  await setForeground(false);

  await emitEntry({ type: 'booking_cancelled', bookingKind: 'order' });

  expect(listShown()).toMatchObject([{ title: 'The order was cancelled' }]);
});

it('rings once for an on-duty provider while the app is open', async () => {
  const { emitEntry, services } = await renderListener(onDuty);
  const show = jest.spyOn(services.notifications, 'show');

  await emitEntry({ type: 'booking_requested' });

  expect(show.mock.calls).toMatchObject([[{ channel: 'urgent' }]]);
});

it('stops ringing once the request is answered', async () => {
  const { emitEntry, emitter, listShown } = await renderListener(onDuty);
  await emitEntry({ type: 'booking_requested' });
  expect(listShown()).toHaveLength(1);

  await emitter.emit('booking:updated', { bookingId: 'appointment', state: 'accepted' });

  await waitFor(() => expect(listShown()).toEqual([]));
});

it('rings for a request that arrived while the connection was lost', async () => {
  const { api, emitter, listShown } = await renderListener(onDuty);
  api.state.notifications.unshift(buildNotification({ type: 'booking_requested' }));

  await emitter.disconnect();

  await waitFor(() => expect(listShown()).toMatchObject([{ channel: 'urgent' }]));
});

it('does not ring for a request that was there at the start', async () => {
  const { listShown } = await renderListener(onDuty);

  expect(listShown()).toEqual([]);
});

it('opens the freed slot from a pressed earlier-slot notification', async () => {
  const { emitEntry, services, listShown } = await renderListener();
  const slotStart = getInstantOnDay(1, '09:30');
  await setForeground(false);
  await emitEntry({ type: 'earlier_slot', slotStart });

  await act(async () => services.notifications.press(listShown()[0].data!));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Reschedule',
    params: { bookingId: 'appointment', slotStart },
  });
});

it('marks the entries of an opened booking as read', async () => {
  const { api } = await renderListener();

  await navigateTo('BookingDetail', { bookingId: 'order' });

  await waitFor(() => expect(api.state.notifications[0].readAt).toBeDefined());
});

it('marks an answered request as read', async () => {
  const { api, emitter } = await renderListener(onDuty);

  await emitter.emit('booking:updated', { bookingId: 'order', state: 'accepted' });

  await waitFor(() => expect(api.state.notifications[0].readAt).toBeDefined());
});

it('asks for the permission after a booking', async () => {
  const { services } = await renderListener();
  const request = jest.spyOn(services.permissions, 'request');

  await navigateTo('BookingSuccess', { bookingId: 'appointment' });

  await waitFor(() => expect(request).toHaveBeenCalledWith('notifications'));
});
