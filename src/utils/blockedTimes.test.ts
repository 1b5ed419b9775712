import { getInstantOnDay } from '../../dev/fake-api/fixtures/time';
import { i18n } from '../translations';
import { formatBlockedRange } from './blockedTimes';
import { createDateFormatter } from './dateFormatter';

const english = createDateFormatter(i18n.getFixedT('en'), 'gregorian', 'international');
const oromo = createDateFormatter(i18n.getFixedT('om'), 'ethiopian', 'ethiopian');

it.each([
  ['one whole day', '00:00', 1, '00:00', 'Today · All day'],
  ['whole days up to the last one', '00:00', 3, '00:00', 'Mon, 11 Jan – Wed, 13 Jan'],
  ['an evening that ends at midnight', '18:00', 1, '00:00', 'Today · 18:00 – 00:00'],
  ['a night', '18:00', 1, '08:00', 'Today · 18:00 –\nTomorrow · 08:00'],
])('formats %s', (_name, startTime, endDayOffset, endTime, expectedText) => {
  const range = {
    start: getInstantOnDay(0, startTime),
    end: getInstantOnDay(endDayOffset, endTime),
  };

  expect(formatBlockedRange(english, range)).toBe(expectedText);
});

it('omits an implied date', () => {
  const range = { start: getInstantOnDay(0, '15:00'), end: getInstantOnDay(0, '16:00') };

  expect(formatBlockedRange(english, range, { isDateImplied: true })).toBe('15:00 – 16:00');
});

it('gives a range on the Ethiopian clock its own line', () => {
  const range = { start: getInstantOnDay(0, '15:00'), end: getInstantOnDay(0, '16:00') };

  expect(formatBlockedRange(oromo, range).split('\n')).toEqual([
    'Har’a',
    oromo.formatEthiopianRange(range.start, range.end),
    '(15:00 – 16:00)',
  ]);
});
