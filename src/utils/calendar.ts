import {
  CalendarDate,
  EthiopicCalendar,
  GregorianCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import moment, { type Moment } from 'moment';

export type CalendarName = 'gregorian' | 'ethiopian';

/** An ISO 8601 instant, a `YYYY-MM-DD` date, or milliseconds since the epoch. */
export type DateValue = string | number;

interface DateParts {
  year: number;
  /** 1 to 12, or to 13 in the Ethiopian calendar. */
  month: number;
  day: number;
}

export const MINUTES_PER_DAY = 24 * 60;

const ADDIS_ABABA_OFFSET_MINUTES = 180;

const calendars = { gregorian: new GregorianCalendar(), ethiopian: new EthiopicCalendar() };

/** Returns value in Africa/Addis_Ababa, whatever the device's time zone. A date keeps its day. */
export function toLocalMoment(value: DateValue): Moment {
  return moment.utc(value).utcOffset(ADDIS_ABABA_OFFSET_MINUTES);
}

/** Returns the Addis Ababa date of value as `YYYY-MM-DD`. */
export function toLocalDate(value: DateValue): string {
  return toLocalMoment(value).format('YYYY-MM-DD');
}

export function getToday(): string {
  return toLocalDate(Date.now());
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add({ days: dayCount }).toString();
}

/** Returns the ISO instant of the Addis Ababa time `HH:mm` on date. */
export function toInstant(date: string, time: string): string {
  return moment
    .utc(`${date}T${time}`)
    .subtract(ADDIS_ABABA_OFFSET_MINUTES, 'minutes')
    .toISOString();
}

export function toDateParts(value: DateValue, calendar: CalendarName): DateParts {
  const { year, month, day } = toCalendar(parseDate(toLocalDate(value)), calendars[calendar]);
  return { year, month, day };
}

/** Returns the `YYYY-MM-DD` Gregorian date of parts. A day past the month's end becomes its last day. */
export function fromDateParts({ year, month, day }: DateParts, calendar: CalendarName): string {
  return new CalendarDate(calendars[calendar], year, month, day).toString();
}

export function countDaysInMonth(year: number, month: number, calendar: CalendarName): number {
  return calendars[calendar].getDaysInMonth(new CalendarDate(calendars[calendar], year, month, 1));
}
