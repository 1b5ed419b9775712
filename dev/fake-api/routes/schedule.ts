import type {
  BlockedTime,
  BlockedTimeInput,
  BookingConflict,
  HoursInput,
  Schedule,
  ScheduleInput,
  ScheduleUpdate,
  Slot,
  SlotChange,
} from '../../../src/services/api';
import { buildSchedule, buildSlot } from '../fixtures/providers';
import { getInstantOnDay } from '../fixtures/time';
import { addRecord, createId, deleteRecord, toPage, updateRecord } from '../records';
import type { FakeRequest, FakeRoutes } from '../types';

const FREE_DAY_OFFSETS = [1, 2, 3, 4, 5, 6, 7, 9, 10, 11, 12, 13, 14];
const FREE_TIMES = [
  '09:00',
  '09:30',
  '10:00',
  '10:30',
  '11:00',
  '11:30',
  '14:00',
  '15:30',
  '16:00',
];

export interface ScheduleState {
  /** The signed-in provider's schedules. */
  schedules: Schedule[];
  blockedTimes: BlockedTime[];
  /** The free slots of every provider and schedule. */
  freeSlots: Slot[];
  /** What saving hours or blocking a time reports. */
  bookingConflicts: BookingConflict[];
}

export function createScheduleState(): ScheduleState {
  return {
    schedules: [buildSchedule()],
    blockedTimes: [],
    freeSlots: FREE_DAY_OFFSETS.flatMap(dayOffset =>
      FREE_TIMES.map(time => buildSlot(getInstantOnDay(dayOffset, time))),
    ),
    bookingConflicts: [],
  };
}

export const scheduleRoutes: FakeRoutes = {
  'GET /providers/{id}/slots': (_request, state) => toPage(state.freeSlots),
  'GET /me/provider/schedules': (_request, state) => toPage(state.schedules),
  'POST /me/provider/schedules': ({ body }: FakeRequest<ScheduleInput>, state) =>
    addRecord(
      state.schedules,
      buildSchedule({ id: createId(), isDefault: false, hours: [], ...body }),
    ),
  'PATCH /me/provider/schedules/{id}': ({ id, body }: FakeRequest<ScheduleUpdate>, state) =>
    updateRecord(state.schedules, id, body),
  'DELETE /me/provider/schedules/{id}': ({ id }, state) => deleteRecord(state.schedules, id),
  'PUT /me/provider/hours': ({ body }: FakeRequest<HoursInput>, state) => ({
    schedule: updateRecord(state.schedules, body.scheduleId ?? state.schedules[0].id, {
      hours: body.hours,
    }),
    conflicts: state.bookingConflicts,
  }),
  'GET /me/provider/blocked-times': (_request, state) => toPage(state.blockedTimes),
  'POST /me/provider/blocked-times': ({ body }: FakeRequest<BlockedTimeInput>, state) => ({
    blockedTime: addRecord(state.blockedTimes, {
      id: createId(),
      scheduleId: state.schedules[0].id,
      reason: '',
      ...body,
    }),
    conflicts: state.bookingConflicts,
  }),
  'DELETE /me/provider/blocked-times/{id}': ({ id }, state) => deleteRecord(state.blockedTimes, id),
  'PATCH /bookings/{id}/slot': ({ id, body }: FakeRequest<SlotChange>, state) =>
    updateRecord(state.bookings, id, { ...body, slotEnd: buildSlot(body.slotStart).end }),
  'PUT /bookings/{id}/earlier-slot-alert': ({ id }, state) =>
    updateRecord(state.bookings, id, { hasEarlierSlotAlert: true }),
  'DELETE /bookings/{id}/earlier-slot-alert': ({ id }, state) =>
    updateRecord(state.bookings, id, { hasEarlierSlotAlert: false }),
};
