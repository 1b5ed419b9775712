import type { OpeningHours, Schedule } from '../services/api';
import { i18n } from '../translations';
import { getToday, toInstant } from './calendar';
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

/** Returns "09:00 – 12:00". */
export function formatInterval({ opens, closes }: Interval): string {
  return `${opens} – ${closes}`;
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
