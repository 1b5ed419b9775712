import type { OpeningHours } from '../services/api';
import { type Interval, listDayIntervals, WEEKDAYS } from './schedules';

/** Consecutive weekdays that have the same hours. intervals is empty on closed days. */
export interface WeekdayGroup {
  firstWeekday: number;
  lastWeekday: number;
  intervals: Interval[];
}

export function groupWeekdays(hours: OpeningHours[]): WeekdayGroup[] {
  const groups: WeekdayGroup[] = [];
  for (const weekday of WEEKDAYS) {
    const intervals = listDayIntervals(hours, weekday);
    const lastGroup = groups.at(-1);
    if (lastGroup && JSON.stringify(lastGroup.intervals) === JSON.stringify(intervals)) {
      lastGroup.lastWeekday = weekday;
    } else {
      groups.push({ firstWeekday: weekday, lastWeekday: weekday, intervals });
    }
  }
  return groups;
}
