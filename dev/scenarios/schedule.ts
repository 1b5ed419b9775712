import type { TFunction } from 'i18next';
import type { FakeApi } from '../fake-api/FakeApi';
import { buildAppointment } from '../fake-api/fixtures/bookings';
import { buildSchedule } from '../fake-api/fixtures/providers';
import {
  buildBlockedTime,
  buildBookingConflict,
  buildClinicSchedules,
} from '../fake-api/fixtures/schedules';
import { getInstantOnDay } from '../fake-api/fixtures/time';
import { buildPharmacist, buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Scenario } from './types';

const user = buildUser('provider');
const scheduleTab: AppSetup = { user, route: ['ProviderTabs', { screen: 'Schedule' }] };
const editor: AppSetup = { user, route: ['SlotEditor'] };

const getMondayName = (t: TFunction): string => t('date.weekdays', { returnObjects: true })[1];

function clearHours({ state }: FakeApi): void {
  state.schedules = [buildSchedule({ hours: [] })];
}

function selectAddedSchedule({ state }: FakeApi): void {
  state.schedules = buildClinicSchedules().reverse();
}

function fillToday({ state }: FakeApi): void {
  const visits = [
    { time: '09:00', state: 'completed', patient: { name: 'Naol', birthDate: '2020-06-14' } },
    { time: '10:30', state: 'accepted', patient: { name: 'Bethlehem', birthDate: '2023-03-02' } },
    { time: '14:00', state: 'requested', patient: { name: 'Yonatan', birthDate: '2016-11-20' } },
  ] as const;
  state.bookings = visits.map(({ time, ...fields }) =>
    buildAppointment({
      ...fields,
      id: time,
      viewer: 'provider',
      allowedActions: [],
      slotStart: getInstantOnDay(0, time),
    }),
  );
  state.blockedTimes = [buildBlockedTime()];
}

export const scheduleScenarios: Scenario[] = [
  { name: 'schedule/day', ...scheduleTab, prepare: fillToday, hasNetworkStates: true },
  { name: 'schedule/day-empty', ...scheduleTab },
  { name: 'schedule/day-no-hours', ...scheduleTab, prepare: clearHours },
  { name: 'schedule/editor', ...editor, hasNetworkStates: true },
  { name: 'schedule/editor-no-hours', ...editor, prepare: clearHours },
  {
    name: 'schedule/editor-schedules',
    ...editor,
    prepare: ({ state }) => {
      state.schedules = buildClinicSchedules();
    },
  },
  { name: 'schedule/add-schedule', ...editor, listPresses: t => [t('schedule.schedules.add')] },
  {
    name: 'schedule/edit-schedule',
    ...editor,
    prepare: selectAddedSchedule,
    listPresses: t => [t('schedule.schedules.edit')],
    getForm: t => ({ submitLabel: t('common.save') }),
  },
  {
    name: 'schedule/delete-schedule',
    ...editor,
    prepare: selectAddedSchedule,
    listPresses: t => [t('schedule.schedules.edit'), t('schedule.schedules.delete')],
  },
  {
    name: 'schedule/day-hours',
    ...editor,
    listPresses: t => [getMondayName(t)],
    getForm: t => ({ submitLabel: t('schedule.hours.save') }),
  },
  {
    name: 'schedule/first-hours',
    ...editor,
    prepare: clearHours,
    listPresses: t => [t('schedule.hours.set')],
  },
  {
    name: 'schedule/slot-length',
    ...editor,
    listPresses: t => [t('schedule.slotLength.title')],
    getForm: t => ({ submitLabel: t('common.save') }),
  },
  {
    name: 'schedule/block-time',
    ...editor,
    listPresses: t => [t('schedule.blocks.add'), t('schedule.blocks.allDay')],
    getForm: t => ({ submitLabel: t('schedule.blocks.submit') }),
  },
  {
    name: 'schedule/unblock-time',
    ...editor,
    prepare: ({ state }) => {
      state.blockedTimes = [
        buildBlockedTime({ start: getInstantOnDay(1, '00:00'), end: getInstantOnDay(2, '00:00') }),
      ];
    },
    listPresses: t => [
      `${t('schedule.blocks.unblock')}: ${t('date.tomorrow')} · ${t('schedule.blocks.allDay')}`,
    ],
  },
  {
    name: 'schedule/conflicts',
    ...editor,
    prepare: ({ state }) => {
      state.bookingConflicts = [buildBookingConflict()];
    },
    listPresses: t => [t('schedule.blocks.add'), t('schedule.blocks.submit')],
  },
  {
    name: 'schedule/pharmacy-hours',
    ...scheduleTab,
    user: buildPharmacist(),
    prepare: ({ state }) => {
      const allDay = [1, 2, 3, 4, 5].map(weekday => ({
        weekday,
        opens: '00:00',
        closes: '00:00',
        slotMinutes: 30,
      }));
      state.schedules = [
        buildSchedule({
          hours: [...allDay, { weekday: 6, opens: '08:00', closes: '02:00', slotMinutes: 30 }],
        }),
      ];
    },
  },
];
