import type { BlockedTime } from '../services/api';
import { i18n } from '../translations';
import { addDays, toInstant, toLocalDate } from './calendar';
import type { DateFormatter } from './dateFormatter';
import { formatInterval, isAllDay, MIDNIGHT } from './schedules';

export function overlapsDate({ start, end }: BlockedTime, date: string): boolean {
  const dayStart = Date.parse(toInstant(date, MIDNIGHT));
  const dayEnd = Date.parse(toInstant(addDays(date, 1), MIDNIGHT));
  return Date.parse(start) < dayEnd && Date.parse(end) > dayStart;
}

/**
 * "Today · All day", "Mon, 11 Jan – Wed, 13 Jan" or "Today · 12:00 – 14:00".
 * With isDateImplied, a range within one day omits its date.
 */
export function formatBlockedRange(
  formatter: DateFormatter,
  { start, end }: Pick<BlockedTime, 'start' | 'end'>,
  { isDateImplied = false } = {},
): string {
  const lastDate = toLocalDate(Date.parse(end) - 1);
  const interval = {
    opens: formatter.format24HourTime(start),
    closes: formatter.format24HourTime(end),
  };
  if (lastDate !== toLocalDate(start)) {
    return isAllDay(interval)
      ? `${formatter.formatDate(start)} – ${formatter.formatDate(lastDate)}`
      : `${formatter.formatDateTime(start)} –\n${formatter.formatDateTime(end)}`;
  }
  const dateParts = isDateImplied ? [] : [formatter.formatRelativeDate(start)];
  if (isAllDay(interval)) {
    return [...dateParts, i18n.t('schedule.blocks.allDay')].join(' · ');
  }
  const times = formatInterval(interval);
  // A range on the Ethiopian clock is too long to fit beside the date.
  return formatter.clock === 'ethiopian'
    ? [...dateParts, formatter.formatEthiopianRange(start, end), `(${times})`].join('\n')
    : [...dateParts, times].join(' · ');
}
