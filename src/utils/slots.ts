import type { SlotPage } from '../services/api';
import { addDays, toInstant, toLocalDate } from './calendar';
import { MIDNIGHT } from './schedules';

/** The last bookable date is this many days after today. */
export const BOOKABLE_DAY_COUNT = 60;

/** Slot starts by Addis Ababa date. Dates and starts are in ascending order. */
export type SlotStartsByDate = Partial<Record<string, string[]>>;

export function groupSlotStartsByDate({ items }: SlotPage): SlotStartsByDate {
  const startsByDate: SlotStartsByDate = {};
  let date = '';
  let dayEnd = 0;
  for (const { start } of items) {
    // A 24-hour schedule has thousands of slots, so only the first of each day is converted.
    if (Date.parse(start) >= dayEnd) {
      date = toLocalDate(start);
      dayEnd = Date.parse(toInstant(addDays(date, 1), MIDNIGHT));
    }
    (startsByDate[date] ??= []).push(start);
  }
  return startsByDate;
}

/** Returns the first date after date that has slots, or else the last one that has. */
export function findClosestFreeDate(
  startsByDate: SlotStartsByDate,
  date: string,
): string | undefined {
  const freeDates = Object.keys(startsByDate);
  return freeDates.find(freeDate => freeDate > date) ?? freeDates.at(-1);
}
