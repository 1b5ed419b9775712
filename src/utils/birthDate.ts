import {
  type CalendarName,
  countDaysInMonth,
  fromDateParts,
  getToday,
  toDateParts,
} from './calendar';

/** A birth date as typed. `month` is its number in `calendar`, or empty. */
export interface BirthDateInput {
  calendar: CalendarName;
  day: string;
  month: string;
  year: string;
}

type BirthDateResult =
  | { date: string; error?: undefined }
  | { date?: undefined; error: 'incomplete' | 'invalidYear' | 'invalidDay' | 'future' };

const MIN_YEAR = 1900;

/** Returns the Gregorian `YYYY-MM-DD` date of input, or why it has none. */
export function parseBirthDate(input: BirthDateInput): BirthDateResult {
  if (!input.day.trim() || !input.month || !input.year.trim()) {
    return { error: 'incomplete' };
  }
  const [day, month, year] = [input.day, input.month, input.year].map(Number);
  if (!/^\d{4}$/.test(input.year.trim()) || year < MIN_YEAR) {
    return { error: 'invalidYear' };
  }
  if (!Number.isInteger(day) || day < 1 || day > countDaysInMonth(year, month, input.calendar)) {
    return { error: 'invalidDay' };
  }
  const date = fromDateParts({ year, month, day }, input.calendar);
  return date > getToday() ? { error: 'future' } : { date };
}

export function toBirthDateInput(date: string | undefined, calendar: CalendarName): BirthDateInput {
  if (!date) {
    return { calendar, day: '', month: '', year: '' };
  }
  const { day, month, year } = toDateParts(date, calendar);
  return { calendar, day: String(day), month: String(month), year: String(year) };
}

/** Converts a valid date. Any other input loses its month, which the other calendar does not have. */
export function switchCalendar(input: BirthDateInput, calendar: CalendarName): BirthDateInput {
  if (calendar === input.calendar) {
    return input;
  }
  const { date } = parseBirthDate(input);
  return date ? toBirthDateInput(date, calendar) : { ...input, calendar, month: '' };
}
