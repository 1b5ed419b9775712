import { groupWeekdays } from './weeklyHours';

it('groups consecutive weekdays with equal hours, from Monday', () => {
  const morning = { opens: '09:00', closes: '12:00' };
  const hours = [0, 1, 2, 3].map(weekday => ({ weekday, ...morning, slotMinutes: 30 }));

  expect(groupWeekdays(hours)).toEqual([
    { firstWeekday: 1, lastWeekday: 3, intervals: [morning] },
    { firstWeekday: 4, lastWeekday: 6, intervals: [] },
    { firstWeekday: 0, lastWeekday: 0, intervals: [morning] },
  ]);
});
