import { i18n } from '../translations';
import { toInstant } from './calendar';
import { createDateFormatter } from './dateFormatter';

const DATE = '2027-01-12';

const english = createDateFormatter(i18n.getFixedT('en'), 'gregorian', 'international');
const amharic = createDateFormatter(i18n.getFixedT('am'), 'ethiopian', 'ethiopian');
const oromo = createDateFormatter(i18n.getFixedT('om'), 'ethiopian', 'ethiopian');

/** Returns the visible parts of text between which a line may break. */
function splitAtLineBreaks(text: string): string[] {
  return text.split(' ').map(part => part.replaceAll('\u00a0', ' ').replaceAll('\u2060', ''));
}

it.each([
  ['2027-09-11', 'Pagume 6, 2019'],
  ['2027-09-12', 'Meskerem 1, 2020'],
])('shows %s as %s in the Ethiopian calendar', (date, expectedText) => {
  expect(english.formatFullDate(date, 'ethiopian')).toBe(expectedText);
});

it.each([
  ['06:00', '12:00 in the morning'],
  ['10:00', '4:00 in the morning'],
  ['12:30', '6:30 in the afternoon'],
  ['19:00', '1:00 in the evening'],
  ['00:15', '6:15 at night'],
])('shows %s as %s on the Ethiopian clock', (time, expectedText) => {
  expect(english.formatEthiopianTime(`2027-01-12T${time}:00+03:00`)).toBe(expectedText);
});

it.each([
  ['14:00', '17:00', '8:00 – 11:00 in the afternoon'],
  ['09:00', '14:00', '3:00 in the morning – 8:00 in the afternoon'],
  ['09:00', '08:00', '3:00 in the morning – 2:00 in the morning'],
])('shows %s to %s as %s on the Ethiopian clock', (start, end, expectedText) => {
  const range = english.formatEthiopianRange(toInstant(DATE, start), toInstant(DATE, end));

  expect(splitAtLineBreaks(range).join(' ')).toBe(expectedText);
});

it.each([
  ['09:00', '12:00', ['ganama 3:00 –', 'waaree booda 6:00']],
  ['15:00', '16:00', ['waaree', 'booda', '9:00 – 10:00']],
])('wraps the range from %s to %s only between %j', (start, end, expectedParts) => {
  const range = oromo.formatEthiopianRange(toInstant(DATE, start), toInstant(DATE, end));

  expect(splitAtLineBreaks(range)).toEqual(expectedParts);
});

it('wraps a long Ethiopian time only before its 24-hour time', () => {
  const time = oromo.formatTime(toInstant(DATE, '14:20'));

  expect(splitAtLineBreaks(time)).toEqual(['waaree booda 8:20', '(14:20)']);
});

it('shows a Gregorian month by its name in the Gregorian calendar', () => {
  expect(english.formatGregorianMonth('2026-12')).toBe('December 2026');
});

it.each([
  ['2026-12', 'Sadaasa – Mudde 2019'],
  ['2026-09', 'Hagayya 2018 – Fulbaana 2019'],
])('shows the month %s as %s in the Ethiopian calendar', (month, expectedText) => {
  expect(oromo.formatGregorianMonth(month)).toBe(expectedText);
});

it('shows the 24-hour time beside the Ethiopian time', () => {
  expect(amharic.formatTime('2027-01-12T07:00:00Z')).toBe('ከጠዋቱ\u00a04:00\u00a0(10:00)');
});

it('confirms an English time in the Ethiopian calendar and clock', () => {
  expect(english.formatAlternateDateTime('2027-01-12T07:00:00Z')).toBe(
    'Tir 4, 4:00 in the morning, Ethiopian time',
  );
});

it('names the Ethiopian month in Afaan Oromo', () => {
  expect(oromo.formatFullDate('2027-01-12')).toBe('Amajjii 4, 2019');
});

it('keeps the day of a birth date', () => {
  expect(english.formatFullDate('2022-02-01')).toBe('1 Feb 2022');
});

it('shows midnight in Dubai as 23:00 on the previous Addis Ababa date', () => {
  expect(english.formatDateTime('2027-01-15T00:00:00+04:00')).toBe('Thu, 14 Jan · 23:00');
});

it('starts tomorrow at midnight in Addis Ababa', () => {
  expect(english.formatRelativeDate('2027-01-11T21:00:00Z')).toBe('Tomorrow');
});

it.each([
  ['2026-09-01', '4 months'],
  ['2021-01-12', '5 years'],
  ['2021-01-11', '6 years'],
])('gives someone born on %s the age %s', (birthDate, expectedAge) => {
  expect(english.formatAge(birthDate)).toBe(expectedAge);
});
