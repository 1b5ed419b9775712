import type { AppointmentParams } from '../../src/routes/groups/appointment';
import type { ProviderDetail } from '../../src/services/api';
import { addDays, getToday, toLocalDate } from '../../src/utils/calendar';
import { buildAppointment, buildRide } from '../fake-api/fixtures/bookings';
import { buildDoctor, buildSchedule, buildService } from '../fake-api/fixtures/providers';
import { buildClinic, buildHomeCare } from '../fake-api/fixtures/schedules';
import { getInstantOnDay } from '../fake-api/fixtures/time';
import { buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Scenario } from './types';

const user = buildUser('client');
const chosenSlot = {
  serviceId: 'visit',
  scheduleId: 'schedule',
  slotStart: getInstantOnDay(3, '10:00'),
};

const labTests = [
  'Complete blood count',
  'Liver function panel with total and direct bilirubin, albumin and alkaline phosphatase',
  'Malaria smear',
].map((name, index) => buildService({ id: name, name, price: String(350 + 900 * index) }));
const laboratory = buildDoctor({
  id: 'awash-laboratory',
  name: 'Awash Laboratory',
  category: 'lab',
  catalog: { items: labTests, nextCursor: 'next' },
});

function openForm(
  provider: ProviderDetail,
  params: Partial<AppointmentParams['BookAppointment']> = {},
  prepare?: AppSetup['prepare'],
): AppSetup {
  return {
    user,
    route: ['BookAppointment', { providerId: provider.id, ...params }],
    prepare: api => {
      api.state.providers.unshift(provider);
      prepare?.(api);
    },
  };
}

export const appointmentScenarios: Scenario[] = [
  { name: 'appointment/service', ...openForm(buildClinic()), hasNetworkStates: true },
  {
    name: 'appointment/service-schedule',
    ...openForm(buildClinic()),
    listPresses: () => ['Vaccination'],
  },
  {
    name: 'appointment/service-search',
    ...openForm(laboratory, {}, api => {
      api.routes['GET /providers/{id}/catalog'] = () => laboratory.catalog;
    }),
  },
  {
    name: 'appointment/not-bookable',
    ...openForm(buildDoctor({ schedules: [buildSchedule({ hours: [] })] })),
  },
  {
    name: 'appointment/time',
    ...openForm(buildDoctor(), chosenSlot, ({ state }) => {
      state.freeSlots = state.freeSlots.filter(
        ({ start }) => toLocalDate(start) !== addDays(getToday(), 2),
      );
    }),
    listPresses: t => [t('common.back')],
  },
  {
    name: 'appointment/time-fully-booked',
    ...openForm(buildDoctor(), { serviceId: 'visit' }, ({ state }) => {
      state.freeSlots = [];
    }),
  },
  {
    name: 'appointment/time-slot-taken',
    ...openForm(buildDoctor(), { ...chosenSlot, slotStart: getInstantOnDay(8, '10:00') }, api =>
      api.failOnce('POST /bookings', 409, 'slot_taken'),
    ),
    listPresses: t => [t('common.next'), t('appointment.sendRequest')],
  },
  { name: 'appointment/patient', ...openForm(buildDoctor(), chosenSlot) },
  {
    name: 'appointment/patient-address-missing',
    ...openForm(buildHomeCare(), chosenSlot),
    listPresses: t => [t('common.next')],
  },
  {
    name: 'appointment/confirm',
    ...openForm(buildDoctor(), chosenSlot),
    listPresses: t => [t('common.next')],
    getForm: t => ({ submitLabel: t('appointment.sendRequest') }),
  },
  {
    name: 'appointment/confirm-failed',
    ...openForm(buildDoctor(), chosenSlot, api => api.failOnce('POST /bookings', 500, 'internal')),
    listPresses: t => [t('common.next'), t('appointment.sendRequest')],
  },
  {
    name: 'appointment/confirm-instant',
    ...openForm(buildClinic(), { ...chosenSlot, scheduleId: 'pediatrics' }),
    listPresses: t => [t('common.next'), t('common.next')],
  },
  {
    name: 'appointment/reschedule',
    user,
    route: ['Reschedule', { bookingId: 'appointment' }],
    hasNetworkStates: true,
  },
  {
    name: 'appointment/reschedule-offer',
    user,
    route: ['Reschedule', { bookingId: 'appointment', slotStart: getInstantOnDay(1, '09:30') }],
    prepare: ({ state }) => {
      state.bookings = [
        buildAppointment({ ride: buildRide({ bookingId: 'appointment', state: 'searching' }) }),
      ];
    },
  },
  {
    name: 'appointment/reschedule-too-late',
    user,
    route: ['Reschedule', { bookingId: 'appointment' }],
    prepare: ({ state }) => {
      state.bookings = [buildAppointment({ allowedActions: ['message'] })];
    },
  },
];
