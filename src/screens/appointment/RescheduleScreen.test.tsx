import { screen, waitFor } from '@testing-library/react-native';
import { buildAppointment, buildRide } from '../../../dev/fake-api/fixtures/bookings';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { getCurrentRoute, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const earlierSlot = getInstantOnDay(2, '09:00');

function renderReschedule(slotStart?: string, booking = buildAppointment()) {
  return renderApp({
    user: buildUser('client'),
    route: ['Reschedule', { bookingId: booking.id, slotStart }],
    prepare: api => {
      api.state.bookings = [booking];
    },
  });
}

it('moves the appointment to the picked slot', async () => {
  const { api } = await renderReschedule();

  await pressByRole('radio', '14:00');
  await pressButton('Move to this time');

  expect(api.state.bookings[0].slotStart).toBe(getInstantOnDay(1, '14:00'));
});

it('drops the picked slot when another day is opened', async () => {
  await renderReschedule();
  await pressByRole('radio', '14:00');

  await pressByRole('radio', 'Thu, 14 Jan');

  expect(screen.getByRole('button', { name: 'Move to this time' })).toBeDisabled();
});

it('confirms the slot of an alert in one tap', async () => {
  const { api } = await renderReschedule(earlierSlot);

  await pressButton('Move to this time');

  expect(api.state.bookings[0].slotStart).toBe(earlierSlot);
});

it('opens the booking after rescheduling', async () => {
  await renderReschedule(earlierSlot);

  await pressButton('Move to this time');

  await waitFor(() => expect(getCurrentRoute().name).toBe('BookingDetail'));
});

it('offers other times when the slot of an alert is taken', async () => {
  const { api } = await renderReschedule(earlierSlot);
  api.failOnce('PATCH /bookings/{id}/slot', 409, 'slot_taken');

  await pressButton('Move to this time');

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: '14:00' })).toBeOnTheScreen();
});

it('ignores an old alert whose slot is later than the appointment', async () => {
  await renderReschedule(getInstantOnDay(5, '09:00'));

  expect(await screen.findByRole('button', { name: 'Move to this time' })).toBeDisabled();
});

it('says first that moving cancels the ride', async () => {
  await renderReschedule(earlierSlot, buildAppointment({ ride: buildRide({ state: 'assigned' }) }));

  expect(await screen.findByText(/Moving cancels your ride/)).toBeOnTheScreen();
});

it('offers a call when the appointment can no longer move', async () => {
  const booking = buildAppointment({ allowedActions: [] });
  const { services } = await renderReschedule(earlierSlot, booking);

  await pressButton('Call');

  expect(services.externalApps.callPhone).toHaveBeenCalledWith(booking.provider.phone);
});

it('offers no call to a deleted provider', async () => {
  const provider = { ...buildAppointment().provider, phone: '' };
  await renderReschedule(earlierSlot, buildAppointment({ allowedActions: [], provider }));
  await screen.findByText('This appointment cannot be moved');

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});
