import { listReminders, type RemindedBooking } from './reminders';

const appointment: RemindedBooking = {
  id: 'appointment',
  state: 'accepted',
  slotStart: '2027-01-14T07:00:00Z',
};

function listTimes(booking: RemindedBooking, now = '2027-01-11T05:00:00Z') {
  return listReminders([booking], 30, Date.parse(now)).map(({ timestamp }) =>
    new Date(timestamp).toISOString(),
  );
}

it('reminds a day before and at the lead time', () => {
  expect(listTimes(appointment)).toEqual(['2027-01-13T07:00:00.000Z', '2027-01-14T06:30:00.000Z']);
});

it('omits a reminder whose time has passed', () => {
  expect(listTimes(appointment, '2027-01-13T07:00:00Z')).toEqual(['2027-01-14T06:30:00.000Z']);
});

it.each([
  { outcome: 'unanswered', state: 'requested' },
  { outcome: 'rejected', state: 'rejected' },
  { outcome: 'cancelled or expired', state: 'cancelled' },
] as const)('has no reminder for a booking that is $outcome', ({ state }) => {
  expect(listTimes({ ...appointment, state })).toEqual([]);
});

it('has no reminder for a booking without a slot', () => {
  expect(listTimes({ ...appointment, slotStart: null })).toEqual([]);
});

it('keeps the 50 earliest reminders', () => {
  const laterAppointments = Array.from({ length: 30 }, (_value, index) => ({
    ...appointment,
    id: `later-${index}`,
    slotStart: '2027-02-01T07:00:00Z',
  }));

  const reminders = listReminders([...laterAppointments, appointment], 30, 0);

  expect(reminders).toHaveLength(50);
  expect(reminders[0].bookingId).toBe('appointment');
});
