import type { BlockedTime, OpeningHours, Schedule } from '../services/api';
import { i18n } from '../translations';
import { addDays, getToday, toInstant, toLocalDate } from './calendar';
import type { DateFormatter } from './dateFormatter';

export type Interval = Pick<OpeningHours, 'opens' | 'closes'>;

export const MIDNIGHT = '00:00';

/** In display order, from Monday. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** The default schedule has no name until its provider gives it one. */
export function getScheduleName({ name }: Schedule): string {
  return name || i18n.t('schedule.defaultName');
}

export function listSlotLengths(hours: OpeningHours[]): number[] {
  return [...new Set(hours.map(({ slotMinutes }) => slotMinutes))];
}

export function listDayIntervals(hours: OpeningHours[], weekday: number): Interval[] {
  return hours
    .filter(entry => entry.weekday === weekday)
    .map(({ opens, closes }) => ({ opens, closes }));
}

export function isAllDay({ opens, closes }: Interval): boolean {
  return opens === MIDNIGHT && closes === MIDNIGHT;
}

export function endsNextDay({ opens, closes }: Interval): boolean {
  return closes <= opens && closes !== MIDNIGHT;
}

export function formatEthiopianInterval(
  formatter: DateFormatter,
  { opens, closes }: Interval,
): string {
  const today = getToday();
  return formatter.formatEthiopianRange(toInstant(today, opens), toInstant(today, closes));
}

/** Returns hours with intervals on each of weekdays, and the other days unchanged. */
export function replaceDayHours(
  hours: OpeningHours[],
  {
    weekdays,
    intervals,
    slotMinutes,
  }: { weekdays: number[]; intervals: Interval[]; slotMinutes: number },
): OpeningHours[] {
  return [
    ...hours.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap(weekday =>
      intervals.map(interval => ({ weekday, ...interval, slotMinutes })),
    ),
  ];
}

export function overlapsDate({ start, end }: BlockedTime, date: string): boolean {
  const dayStart = Date.parse(toInstant(date, MIDNIGHT));
  const dayEnd = Date.parse(toInstant(addDays(date, 1), MIDNIGHT));
  return Date.parse(start) < dayEnd && Date.parse(end) > dayStart;
}

function formatTimeRange(formatter: DateFormatter, start: string, end: string): string {
  const range = [start, end].map(formatter.format24HourTime).join(' – ');
  return formatter.clock === 'ethiopian'
    ? `${formatter.formatEthiopianRange(start, end)}\n(${range})`
    : range;
}

/** "Today · All day", "Mon, 11 Jan – Wed, 13 Jan" or "Today · 12:00 – 14:00". */
export function formatBlockedRange(
  formatter: DateFormatter,
  { start, end }: Pick<BlockedTime, 'start' | 'end'>,
): string {
  const lastDate = toLocalDate(Date.parse(end) - 1);
  const isWholeDays = [start, end].every(bound => formatter.format24HourTime(bound) === MIDNIGHT);
  if (lastDate === toLocalDate(start)) {
    const times = isWholeDays
      ? i18n.t('schedule.blocks.allDay')
      : formatTimeRange(formatter, start, end);
    return `${formatter.formatRelativeDate(start)} · ${times}`;
  }
  return isWholeDays
    ? `${formatter.formatDate(start)} – ${formatter.formatDate(lastDate)}`
    : `${formatter.formatDateTime(start)} – ${formatter.formatDateTime(end)}`;
}

/** Returns "09:00 – 12:00". */
export function formatInterval({ opens, closes }: Interval): string {
  return `${opens} – ${closes}`;
}
