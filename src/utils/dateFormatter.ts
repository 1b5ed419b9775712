import type { TFunction } from 'i18next';
import {
  addDays,
  type CalendarName,
  type DateValue,
  getToday,
  MINUTES_PER_DAY,
  toDateParts,
  toLocalDate,
  toLocalMoment,
} from './calendar';
import { preventLineBreaks } from './lineBreaks';

export type ClockName = 'international' | 'ethiopian';

/** All results are in Addis Ababa time. A `calendar` parameter defaults to the user's. */
export interface DateFormatter {
  calendar: CalendarName;
  otherCalendar: CalendarName;
  clock: ClockName;
  listMonthNames(calendar?: CalendarName): string[];
  /** "Tue" */
  formatWeekday(value: DateValue): string;
  /** "12 Jan" or "Tir 4" */
  formatDayAndMonth(value: DateValue, calendar?: CalendarName): string;
  /** "January 2027" */
  formatMonthAndYear(value: DateValue, calendar?: CalendarName): string;
  /** A `YYYY-MM` month as "December 2026", or as the Ethiopian months that it overlaps: "Hidar – Tahsas 2019". */
  formatGregorianMonth(month: string): string;
  /** "Tue, 12 Jan", or formatFullDate for a date more than 10 months away. */
  formatDate(value: DateValue): string;
  /** "12 Jan 2027" */
  formatFullDate(value: DateValue, calendar?: CalendarName): string;
  /** "Yesterday", "Today", "Tomorrow" or formatDate. */
  formatRelativeDate(value: DateValue): string;
  /** "10:00" */
  format24HourTime(value: DateValue): string;
  /** "4:00", for use under a heading that names the day period. */
  formatEthiopianHour(value: DateValue): string;
  /** "4:00 in the morning" */
  formatEthiopianTime(value: DateValue): string;
  /** "3:00 – 5:00 in the morning" or "3:00 in the morning – 8:00 in the afternoon" */
  formatEthiopianRange(start: DateValue, end: DateValue): string;
  /** "10:00", or on the Ethiopian clock "4:00 in the morning (10:00)". */
  formatTime(value: DateValue): string;
  /** "Today · 10:00" */
  formatDateTime(value: DateValue): string;
  /** The second line of a confirmation, in the calendar and clock that the user did not choose. */
  formatAlternateDateTime(value: DateValue): string;
  /** "just now", "20 min ago", "2 days ago" */
  formatElapsed(value: DateValue, now?: number): string;
  /** "45 min", "3 h", "2 days", rounded down. */
  formatDuration(minutes: number): string;
  /** "6 years" or "4 months" */
  formatAge(birthDate: string): string;
}

export const DAY_PERIODS = ['night', 'morning', 'afternoon', 'evening'] as const;
const MAX_MONTHS_WITHOUT_YEAR = 10;

/** The longest time, with both readings, that fits a card's line at 320 dp and 130% font scale. */
const MAX_UNBROKEN_TIME_LENGTH = 21;

type DayPeriod = (typeof DAY_PERIODS)[number];

/** The periods start at 00:00, 06:00, 12:00 and 18:00. */
export function getDayPeriod(value: DateValue): DayPeriod {
  return DAY_PERIODS[Math.floor(toLocalMoment(value).hour() / 6)];
}

export function createDateFormatter(
  t: TFunction,
  userCalendar: CalendarName,
  clock: ClockName,
): DateFormatter {
  const formatter: DateFormatter = {
    calendar: userCalendar,
    otherCalendar: userCalendar === 'gregorian' ? 'ethiopian' : 'gregorian',
    clock,
    listMonthNames: (calendar = userCalendar) =>
      t(`date.${calendar}.months`, { returnObjects: true }),
    formatWeekday: value =>
      t('date.shortWeekdays', { returnObjects: true })[toLocalMoment(value).day()],
    formatDayAndMonth(value, calendar = userCalendar) {
      const { month, day } = toDateParts(value, calendar);
      const monthName = t(`date.${calendar}.shortMonths`, { returnObjects: true })[month - 1];
      return t(`date.${calendar}.dayAndMonth`, { day, month: monthName });
    },
    formatMonthAndYear(value, calendar = userCalendar) {
      const { year, month } = toDateParts(value, calendar);
      return `${formatter.listMonthNames(calendar)[month - 1]} ${year}`;
    },
    formatGregorianMonth(month) {
      const firstDay = `${month}-01`;
      if (userCalendar === 'gregorian') {
        return formatter.formatMonthAndYear(firstDay);
      }
      const lastDay = toLocalMoment(firstDay).endOf('month').valueOf();
      const start = toDateParts(firstDay, userCalendar);
      const startText =
        start.year === toDateParts(lastDay, userCalendar).year
          ? formatter.listMonthNames()[start.month - 1]
          : formatter.formatMonthAndYear(firstDay);
      return `${startText} – ${formatter.formatMonthAndYear(lastDay)}`;
    },
    formatDate(value) {
      if (Math.abs(toLocalMoment(value).diff(Date.now(), 'months')) > MAX_MONTHS_WITHOUT_YEAR) {
        return formatter.formatFullDate(value);
      }
      return t('date.weekdayAndDate', {
        weekday: formatter.formatWeekday(value),
        date: formatter.formatDayAndMonth(value),
      });
    },
    formatFullDate: (value, calendar = userCalendar) =>
      t(`date.${calendar}.fullDate`, {
        date: formatter.formatDayAndMonth(value, calendar),
        year: toDateParts(value, calendar).year,
      }),
    formatRelativeDate(value) {
      const today = getToday();
      const names = {
        [addDays(today, -1)]: t('date.yesterday'),
        [today]: t('date.today'),
        [addDays(today, 1)]: t('date.tomorrow'),
      };
      return names[toLocalDate(value)] ?? formatter.formatDate(value);
    },
    format24HourTime: value => toLocalMoment(value).format('HH:mm'),
    formatEthiopianHour(value) {
      const local = toLocalMoment(value);
      // Ethiopian hours count from 06:00 and from 18:00.
      return `${(local.hour() + 6) % 12 || 12}:${local.format('mm')}`;
    },
    formatEthiopianTime: value =>
      t(`date.ethiopianTime.${getDayPeriod(value)}`, {
        time: formatter.formatEthiopianHour(value),
      }),
    formatEthiopianRange(start, end) {
      const period = getDayPeriod(start);
      const isWithinPeriod =
        getDayPeriod(end) === period &&
        formatter.format24HourTime(start) < formatter.format24HourTime(end);
      return isWithinPeriod
        ? t(`date.ethiopianTime.${period}`, {
            time: preventLineBreaks([start, end].map(formatter.formatEthiopianHour).join(' – ')),
          })
        : [start, end].map(formatter.formatEthiopianTime).map(preventLineBreaks).join('\u00a0– ');
    },
    formatTime(value) {
      const time = formatter.format24HourTime(value);
      if (clock === 'international') {
        return time;
      }
      const text = `${preventLineBreaks(formatter.formatEthiopianTime(value))} (${time})`;
      return text.length > MAX_UNBROKEN_TIME_LENGTH ? text : preventLineBreaks(text);
    },
    formatDateTime: value =>
      `${formatter.formatRelativeDate(value)} · ${formatter.formatTime(value)}`,
    formatAlternateDateTime(value) {
      const date = formatter.formatDayAndMonth(value, formatter.otherCalendar);
      return clock === 'ethiopian'
        ? t('date.inInternationalTime', { date, time: formatter.format24HourTime(value) })
        : t('date.inEthiopianTime', { date, time: formatter.formatEthiopianTime(value) });
    },
    formatElapsed(value, now = Date.now()) {
      const minutes = toLocalMoment(now).diff(toLocalMoment(value), 'minutes');
      return minutes < 1
        ? t('date.justNow')
        : t('date.elapsed', { duration: formatter.formatDuration(minutes) });
    },
    formatDuration(minutes) {
      if (minutes < 60) {
        return t('date.minutes', { count: Math.floor(minutes) });
      }
      return minutes < MINUTES_PER_DAY
        ? t('date.hours', { count: Math.floor(minutes / 60) })
        : t('date.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
    },
    formatAge(birthDate) {
      const monthCount = toLocalMoment(getToday()).diff(toLocalMoment(birthDate), 'months');
      return monthCount < 12
        ? t('date.months', { count: monthCount })
        : t('date.years', { count: Math.floor(monthCount / 12) });
    },
  };
  return formatter;
}
