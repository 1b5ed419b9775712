import { screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../dev/fake-api/fixtures/bookings';
import { buildBlockedTime } from '../../../dev/fake-api/fixtures/schedules';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import {
  fillField,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';
import { addDays, getToday } from '../../utils/calendar';

function renderSchedule(state = {}, preferences = {}) {
  return renderApp({
    storedState: { preferences },
    user: buildUser('provider'),
    route: ['ProviderTabs', { screen: 'Schedule' }],
    prepare: api => Object.assign(api.state, state),
  });
}

it('shows the appointments of a past day', async () => {
  const booking = buildAppointment({
    viewer: 'provider',
    state: 'completed',
    slotStart: getInstantOnDay(-20, '10:00'),
  });
  await renderSchedule({ bookings: [booking] });
  await screen.findByText('No appointments on this day');

  await pressButton('Go to a date');
  await fillField('date picker', addDays(getToday(), -20));

  expect(await screen.findByText(/Naol/)).toBeOnTheScreen();
});

it('shows only the blocked times of the selected day', async () => {
  const holiday = buildBlockedTime({
    id: 'holiday',
    reason: 'Holiday',
    start: getInstantOnDay(1, '00:00'),
    end: getInstantOnDay(2, '00:00'),
  });

  await renderSchedule({ blockedTimes: [buildBlockedTime(), holiday] });

  expect(await screen.findByText('Staff meeting')).toBeOnTheScreen();
  expect(screen.queryByText('Holiday')).toBeNull();
});

it('lists a blocked time between the appointments before and after it', async () => {
  const bookings = ['09:00', '16:30'].map(time =>
    buildAppointment({ id: time, viewer: 'provider', slotStart: getInstantOnDay(0, time) }),
  );

  await renderSchedule({ bookings, blockedTimes: [buildBlockedTime()] });

  await screen.findByText('Staff meeting');
  const actualTexts = screen
    .getAllByText(/^(09:00|Staff meeting|16:30)$/)
    .map(text => text.props.children);
  expect(actualTexts).toEqual(['09:00', 'Staff meeting', '16:30']);
});

it('loads the blocked times too on Retry', async () => {
  const { setNetworkMode } = await renderApp({
    user: buildUser('provider'),
    prepare: api => Object.assign(api.state, { blockedTimes: [buildBlockedTime()] }),
  });
  await setNetworkMode('error');
  await navigateTo('ProviderTabs', { screen: 'Schedule' });
  await screen.findByText('Could not load this');
  await setNetworkMode('online');

  await pressButton('Retry');

  expect(await screen.findByText('Staff meeting')).toBeOnTheScreen();
});

it('confirms a time that was blocked on another day', async () => {
  await renderSchedule();
  await pressButton('Block time');
  await pressButton(/^First day/);
  await fillField('date picker', addDays(getToday(), 2));

  await pressButton('Block this time');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

describe('on the Ethiopian clock', () => {
  it("shows an appointment's Ethiopian hour before its 24-hour time", async () => {
    const booking = buildAppointment({
      viewer: 'provider',
      slotStart: getInstantOnDay(0, '10:00'),
    });

    await renderSchedule({ bookings: [booking] }, { clock: 'ethiopian' });

    expect(await screen.findByRole('button', { name: /Naol/ })).toHaveTextContent(/^4:00\(10:00\)/);
  });

  it("shows the Ethiopian time as a time field's value", async () => {
    await renderSchedule({}, { clock: 'ethiopian' });

    await pressButton('Block time');
    await pressByRole('switch', 'All day');

    expect(screen.getByRole('button', { name: 'From: 6:00 in the afternoon' })).toBeOnTheScreen();
  });
});

it('opens the slot editor from the header', async () => {
  await renderSchedule();

  await pressButton('Hours and slots');

  expect(getCurrentRoute().name).toBe('SlotEditor');
});
