import { screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../dev/fake-api/fixtures/bookings';
import { buildBlockedTime } from '../../../dev/fake-api/fixtures/schedules';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, getCurrentRoute, pressButton, renderApp } from '../../../test/renderApp';
import { addDays, getToday } from '../../utils/calendar';

function renderSchedule(state = {}) {
  return renderApp({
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

it('opens the slot editor from the header', async () => {
  await renderSchedule();

  await pressButton('Hours and slots');

  expect(getCurrentRoute().name).toBe('SlotEditor');
});
