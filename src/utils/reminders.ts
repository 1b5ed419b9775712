import type { Booking } from '../services/api';
import { MINUTES_PER_DAY } from './calendar';

const ID_PREFIX = 'reminder:';
/** iOS keeps 64 scheduled notifications of an app, and Android limits its alarms too. */
const MAX_REMINDER_COUNT = 50;

/**
 * From Android 12, an alarm fires up to 60 min late, so a shorter lead time could end after the visit starts.
 * The first option is the default.
 */
export const LEAD_MINUTES_OPTIONS = [120, 180, 240];

export type RemindedBooking = Pick<Booking, 'id' | 'state' | 'slotStart'>;

export interface Reminder {
  id: string;
  bookingId: string;
  slotStart: string;
  timestamp: number;
}

export function isReminderId(id: string): boolean {
  return id.startsWith(ID_PREFIX);
}

/** Returns the next reminders after now: a day before each accepted appointment, and chosenLeadMinutes before it. */
export function listReminders(
  bookings: RemindedBooking[],
  chosenLeadMinutes: number,
  now: number,
): Reminder[] {
  return bookings
    .flatMap(({ id: bookingId, state, slotStart }) => {
      if (state !== 'accepted' || !slotStart) {
        return [];
      }
      return [MINUTES_PER_DAY, chosenLeadMinutes].map(leadMinutes => ({
        id: `${ID_PREFIX}${bookingId}:${leadMinutes}`,
        bookingId,
        slotStart,
        timestamp: Date.parse(slotStart) - leadMinutes * 60_000,
      }));
    })
    .filter(reminder => reminder.timestamp > now)
    .sort((a, b) => a.timestamp - b.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
}
