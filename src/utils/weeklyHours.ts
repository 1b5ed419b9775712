import type { OpeningHours } from '../services/api';

export type TimeRange = Pick<OpeningHours, 'opens' | 'closes'>;

/** Consecutive weekdays that have the same hours. ranges is empty on closed days. */
export interface WeekdayGroup {
  firstWeekday: number;
  lastWeekday: number;
  ranges: TimeRange[];
}

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function groupWeekdays(hours: OpeningHours[]): WeekdayGroup[] {
  const groups: WeekdayGroup[] = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const ranges = hours
      .filter(interval => interval.weekday === weekday)
      .map(({ opens, closes }) => ({ opens, closes }))
      .sort((left, right) => left.opens.localeCompare(right.opens));
    const lastGroup = groups.at(-1);
    if (lastGroup && JSON.stringify(lastGroup.ranges) === JSON.stringify(ranges)) {
      lastGroup.lastWeekday = weekday;
    } else {
      groups.push({ firstWeekday: weekday, lastWeekday: weekday, ranges });
    }
  }
  return groups;
}
