import { z } from 'zod';
import {
  createBlockedTimeBodyReasonMax,
  createScheduleBody,
  saveHoursBody,
} from '../services/api/generated/validation';
import { i18n } from '../translations';
import { addDays, toInstant } from './calendar';
import { MIDNIGHT } from './schedules';
import { withTrim } from './validation';

const hoursEntrySchema = saveHoursBody.shape.hours.element;

export const scheduleNameSchema = z.object({ name: withTrim(createScheduleBody.shape.name) });

export const slotLengthSchema = z.object({
  slotMinutes: z
    .string()
    .trim()
    .min(1)
    .transform(Number)
    .pipe(hoursEntrySchema.shape.slotMinutes.int()),
});

export const dayHoursSchema = slotLengthSchema.extend({
  intervals: z.array(hoursEntrySchema.pick({ opens: true, closes: true })),
  weekdays: z.array(z.number()).min(1, { error: () => i18n.t('schedule.hours.noWeekday') }),
});

/** A whole-day range includes its last date. */
export const blockedTimeSchema = z
  .object({
    scheduleId: z.string(),
    isAllDay: z.boolean(),
    startDate: z.string(),
    startTime: z.string(),
    endDate: z.string(),
    endTime: z.string(),
    reason: z.string().trim().max(createBlockedTimeBodyReasonMax),
  })
  .transform(({ isAllDay, startDate, startTime, endDate, endTime, ...fields }) => ({
    ...fields,
    start: toInstant(startDate, isAllDay ? MIDNIGHT : startTime),
    end: isAllDay ? toInstant(addDays(endDate, 1), MIDNIGHT) : toInstant(endDate, endTime),
  }));
