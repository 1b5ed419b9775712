import { screen } from '@testing-library/react-native';
import { buildSchedule } from '../../../dev/fake-api/fixtures/providers';
import {
  buildBlockedTime,
  buildBookingConflict,
  buildClinicSchedules,
} from '../../../dev/fake-api/fixtures/schedules';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildPharmacist, buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, pressByRole, renderApp } from '../../../test/renderApp';
import { addDays, getToday } from '../../utils/calendar';

const monday = { weekday: 1, opens: '09:00', closes: '12:00', slotMinutes: 20 };
const tuesday = { ...monday, weekday: 2, closes: '17:00' };

function renderEditor(state = {}) {
  return renderApp({
    user: buildUser('provider'),
    route: ['SlotEditor'],
    prepare: api =>
      Object.assign(api.state, { schedules: [buildSchedule({ hours: [monday, tuesday] })] }, state),
  });
}

describe('weekly hours', () => {
  it('adds an interval and keeps the other days', async () => {
    const { api } = await renderEditor();

    await pressButton(/^Monday/);
    await pressButton('Add hours after a break');
    await pressButton('Save hours');

    expect(api.state.schedules[0].hours).toEqual([
      tuesday,
      monday,
      { ...monday, opens: '13:00', closes: '16:00' },
    ]);
  });

  it('copies 24 hours to all days', async () => {
    await renderEditor();

    await pressButton(/^Monday/);
    await pressByRole('radio', '24 hours');
    await pressByRole('checkbox', 'Copy to all days');
    await pressButton('Save hours');

    expect(await screen.findAllByRole('button', { name: /24 hours/ })).toHaveLength(7);
  });

  it("restores a day's intervals when Open follows Closed", async () => {
    await renderEditor();
    await pressButton(/^Monday/);

    await pressByRole('radio', 'Closed');
    await pressByRole('radio', 'Open');

    expect(screen.getByRole('button', { name: 'Closes: 12:00' })).toBeOnTheScreen();
  });

  it('points out an interval that ends on the next day', async () => {
    await renderEditor();

    await pressButton(/^Monday/);
    await pressButton('Closes: 12:00');
    await fillField('time picker', '02:00');

    expect(screen.getByText('Closes on the next day')).toBeOnTheScreen();
  });

  it('names overlapping intervals', async () => {
    const { api } = await renderEditor();
    api.failOnce('PUT /me/provider/hours', 400, 'hours_overlap', { firstIndex: 0, secondIndex: 1 });

    await pressButton(/^Monday/);
    await pressButton('Save hours');

    expect(
      await screen.findByText(/Tuesday 09:00–17:00 overlaps Monday 09:00–12:00/),
    ).toBeOnTheScreen();
  });

  it('lists the conflicts after closing a day', async () => {
    await renderEditor({ bookingConflicts: [buildBookingConflict()] });

    await pressButton(/^Tuesday/);
    await pressByRole('radio', 'Closed');
    await pressButton('Save hours');

    expect(await screen.findByRole('button', { name: /Naol/ })).toBeOnTheScreen();
  });
});

describe('slot length', () => {
  async function saveSlotLength(minutes: string) {
    await pressButton(/^Slot length/);
    await fillField('Minutes per appointment', minutes);
    await pressButton('Save');
  }

  it('applies to every interval', async () => {
    const { api } = await renderEditor();

    await saveSlotLength(' 25 ');

    expect(api.state.schedules[0].hours.map(({ slotMinutes }) => slotMinutes)).toEqual([25, 25]);
  });

  it.each([
    ['9', 'The minimum is 10'],
    ['121', 'The maximum is 120'],
    ['12.5', 'Check this value'],
  ])('refuses %s', async (minutes, expectedMessage) => {
    await renderEditor();

    await saveSlotLength(minutes);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

it('turns on instant confirmation', async () => {
  const { api } = await renderEditor();

  await pressByRole('switch', 'Instant confirmation');

  expect(api.state.schedules[0].instantConfirmation).toBe(true);
});

it('hides the schedule selector for a single schedule', async () => {
  await renderEditor();
  await screen.findByRole('button', { name: /^Add a schedule/ });

  expect(screen.queryByText('Doctor or department')).toBeNull();
});

it('shows the schedule selector once a second schedule exists', async () => {
  await renderEditor();
  await pressButton(/^Add a schedule/);

  await fillField('Name', 'Room 2');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Doctor or department: Room 2' }),
  ).toBeOnTheScreen();
});

it('deletes the selected schedule after a confirmation', async () => {
  const { api } = await renderEditor({ schedules: buildClinicSchedules() });
  await pressButton('Doctor or department: General');
  await pressByRole('radio', 'Pediatrics');

  await pressButton('Edit schedule');
  await pressButton('Delete schedule');
  await pressButton('Delete');

  expect(api.state.schedules.map(({ id }) => id)).toEqual(['schedule']);
});

it('blocks whole days including the last one', async () => {
  const { api } = await renderEditor();

  await pressButton('Block time');
  await pressButton(/^Last day/);
  await fillField('date picker', addDays(getToday(), 2));
  await pressButton('Block this time');

  expect(api.state.blockedTimes).toMatchObject([
    { start: getInstantOnDay(0, '00:00'), end: getInstantOnDay(3, '00:00') },
  ]);
});

it('unblocks a time after a confirmation', async () => {
  await renderEditor({ blockedTimes: [buildBlockedTime()] });

  await pressButton('Unblock: Today · 15:00 – 16:00');
  await pressButton('Unblock');

  expect(await screen.findByText(/Nothing is blocked/)).toBeOnTheScreen();
});

it('shows a pharmacy only its weekly hours', async () => {
  await renderApp({ user: buildPharmacist(), route: ['ProviderTabs', { screen: 'Schedule' }] });

  await screen.findByText('Weekly hours');

  expect(
    screen.queryByText(/Slot length|Instant confirmation|Blocked times|Add a schedule/),
  ).toBeNull();
});
