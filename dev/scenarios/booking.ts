import type { Booking, User } from '../../src/services/api';
import { addDays, getToday } from '../../src/utils/calendar';
import { buildRequestFields, buildRequestedBooking } from '../fake-api/fixtures/bookingRequests';
import { buildAppointment, buildOrder, buildRide, homePlace } from '../fake-api/fixtures/bookings';
import { getInstantFromNow, getInstantOnDay } from '../fake-api/fixtures/time';
import {
  buildAgency,
  buildAgencyOwner,
  buildQuote,
  buildQuotedTourism,
  buildTourismDetails,
} from '../fake-api/fixtures/tourism';
import { buildPharmacist, buildUser } from '../fake-api/fixtures/users';
import type { RouteTarget, Scenario } from './types';

const client = buildUser('client');
const doctor = buildUser('provider');
const operator = buildUser('provider', {
  provider: { id: 'operator', name: 'Fetan Ambulance', category: 'ambulance', status: 'verified' },
});
const bookingsTab: RouteTarget = ['ClientTabs', { screen: 'Bookings' }];

const acceptedVisit = buildAppointment();
const requestedVisit = buildAppointment({
  ...buildRequestFields('client'),
  id: 'requested',
  notes: 'He has had a cough and a fever since Thursday.',
  attachmentUrls: ['/uploads/referral'],
});
const completedVisit = buildAppointment({
  id: 'completed',
  state: 'completed',
  slotStart: getInstantFromNow(-25),
  allowedActions: ['review', 'remove', 'message', 'request_return_ride'],
  timeline: [
    ...acceptedVisit.timeline,
    { state: 'in_progress', actor: 'provider', createdAt: getInstantFromNow(-25) },
    { state: 'completed', actor: 'provider', createdAt: getInstantFromNow(-2) },
  ],
});
const rejectedOrder = buildOrder({
  id: 'rejected',
  state: 'rejected',
  allowedActions: ['remove', 'message'],
  lines: buildOrder().lines.map(line => ({
    ...line,
    name: 'Oral rehydration salts with sodium chloride 2.6 g, trisodium citrate dihydrate 2.9 g, potassium chloride 1.5 g and anhydrous glucose 13.5 g, powder for one litre of solution',
  })),
  timeline: [
    acceptedVisit.timeline[0],
    {
      state: 'rejected',
      actor: 'provider',
      reason: 'Out of stock until Monday',
      createdAt: getInstantFromNow(-30),
    },
  ],
});
const ambulance = buildRequestedBooking(
  {
    kind: 'ambulance',
    patientCondition: 'Labour, contractions every 4 min',
    contactPhone: '+251911234567',
  },
  [],
);
const tourismRequest = buildQuotedTourism({
  ...buildRequestFields('client'),
  tourism: buildTourismDetails(),
});

const incomingVisit: Booking = {
  ...requestedVisit,
  ...buildRequestFields('provider', 200),
  slotStart: getInstantOnDay(1, '15:30'),
};
const visitToday = buildAppointment({
  id: 'today',
  reference: 'W-5NC8TA',
  viewer: 'provider',
  patient: { name: 'Kebede', birthDate: '1965-03-02', sex: 'male' },
  serviceName: 'Blood pressure review',
  slotStart: getInstantOnDay(0, '13:00'),
  allowedActions: ['start', 'no_show', 'cancel', 'message'],
});
const doctorBookings = [
  incomingVisit,
  buildAppointment({
    ...buildRequestFields('provider'),
    patient: { name: 'Marta', birthDate: '1992-08-20', sex: 'female' },
    reference: 'W-8RJ3WE',
    serviceName: 'Antenatal check',
    fulfilment: 'home',
    address: homePlace,
  }),
  visitToday,
];
const incomingOrder = buildOrder({ ...buildRequestFields('provider'), id: 'incoming' });
const orderToDeliver = buildOrder({
  viewer: 'provider',
  ride: buildRide({ state: 'assigned' }),
  allowedActions: ['start', 'cancel', 'message'],
});
const agencyBookings: Booking[] = [
  { ...tourismRequest, id: 'incoming', viewer: 'provider', allowedActions: ['reject', 'quote'] },
  buildQuotedTourism({ viewer: 'provider', allowedActions: ['quote', 'cancel', 'message'] }),
];

function createScenario(
  name: string,
  user: User,
  bookings: Booking[],
  overrides: Partial<Scenario> = {},
): Scenario {
  return {
    ...overrides,
    name: `booking/${name}`,
    user,
    prepare(api) {
      api.state.bookings = bookings.map(booking => ({ ...booking }));
      api.state.providers.push(buildAgency());
      overrides.prepare?.(api);
    },
  };
}

function createDetailScenario(
  name: string,
  user: User,
  booking: Booking,
  overrides?: Partial<Scenario>,
): Scenario {
  return createScenario(`detail-${name}`, user, [booking], {
    route: ['BookingDetail', { bookingId: booking.id }],
    ...overrides,
  });
}

function createSuccessScenario(name: string, booking: Booking): Scenario {
  return createScenario(`success-${name}`, client, [booking], {
    route: ['BookingSuccess', { bookingId: booking.id }],
  });
}

export const bookingScenarios: Scenario[] = [
  createScenario(
    'list',
    client,
    [
      { ...acceptedVisit, unreadMessageCount: 1 },
      buildOrder(buildRequestFields('client')),
      buildQuotedTourism(),
      buildOrder({ id: 'ready', state: 'in_progress', fulfilment: 'pickup' }),
    ],
    { route: bookingsTab, hasNetworkStates: true },
  ),
  createScenario('list-empty', client, [], { route: bookingsTab }),
  createScenario('list-past', client, [completedVisit, rejectedOrder], {
    route: bookingsTab,
    listPresses: t => [t('booking.tab.past')],
  }),

  createDetailScenario('accepted', client, acceptedVisit, { hasNetworkStates: true }),
  createDetailScenario('requested', client, requestedVisit),
  createDetailScenario('edit-notes', client, requestedVisit, {
    listPresses: t => [t('common.edit')],
    getForm: t => ({ submitLabel: t('common.save') }),
  }),
  createDetailScenario('cancel', client, acceptedVisit, {
    listPresses: t => [t('booking.cancel.booking')],
  }),
  createDetailScenario('past-deadline', client, {
    ...acceptedVisit,
    slotStart: getInstantFromNow(60),
    allowedActions: ['message', 'request_ride'],
  }),
  createDetailScenario('completed', client, completedVisit),
  createDetailScenario('remove', client, completedVisit, {
    listPresses: t => [t('booking.remove.label')],
  }),
  createDetailScenario('order-rejected', client, rejectedOrder),
  createDetailScenario(
    'order-ready',
    client,
    buildOrder({
      state: 'in_progress',
      fulfilment: 'pickup',
      deliveryFare: undefined,
      total: '200',
      allowedActions: ['message', 'request_ride'],
      timeline: completedVisit.timeline.slice(0, -1),
    }),
  ),
  createDetailScenario('ambulance', client, ambulance),
  createDetailScenario('quote', client, buildQuotedTourism()),
  createDetailScenario('quote-confirm', client, buildQuotedTourism(), {
    listPresses: t => [t('tourism.quote.confirm')],
  }),
  createDetailScenario(
    'quote-expired',
    client,
    buildQuotedTourism({
      tourism: buildTourismDetails({ quote: buildQuote({ validUntil: addDays(getToday(), -1) }) }),
      allowedActions: ['cancel', 'message'],
    }),
  ),
  createDetailScenario('provider-request', doctor, incomingVisit),
  createDetailScenario('provider-visit', doctor, visitToday),
  createDetailScenario('provider-no-show', doctor, visitToday, {
    listPresses: t => [t('booking.action.noShow')],
  }),
  createDetailScenario('provider-deliver', buildPharmacist(), orderToDeliver, {
    listPresses: t => [t('booking.action.deliver')],
  }),
  createDetailScenario(
    'provider-start-early',
    doctor,
    { ...visitToday, slotStart: acceptedVisit.slotStart, allowedActions: ['start', 'cancel'] },
    { listPresses: t => [t('booking.action.startVisit')] },
  ),
  createDetailScenario('provider-order', buildPharmacist(), orderToDeliver),
  createDetailScenario('provider-quote', buildAgencyOwner(), agencyBookings[1]),

  createSuccessScenario('requested', requestedVisit),
  createSuccessScenario('confirmed', acceptedVisit),
  createSuccessScenario('order', buildOrder(buildRequestFields('client'))),
  createSuccessScenario('tourism', tourismRequest),

  createScenario('dashboard', doctor, doctorBookings, { hasNetworkStates: true }),
  createScenario('dashboard-reject', doctor, [incomingVisit], {
    listPresses: t => [t('booking.action.reject')],
    getForm: t => ({
      submitLabel: t('booking.reason.rejectTitle'),
      values: { [t('common.reason')]: 'I am away until Monday' },
    }),
  }),
  createScenario('dashboard-overdue', doctor, [
    { ...visitToday, slotStart: getInstantOnDay(-1, '13:00') },
  ]),
  createScenario('dashboard-new', doctor, [], {
    prepare: api =>
      Object.assign(api.state.dashboard, {
        hasHours: false,
        hasCatalog: false,
        ratingCount: 0,
        openState: { isOpen: false },
      }),
  }),
  createScenario('dashboard-pharmacy', buildPharmacist(), [incomingOrder, orderToDeliver]),
  createScenario('dashboard-ambulance', operator, [
    { ...ambulance, ...buildRequestFields('provider', 4.5), allowedActions: ['reject'] },
  ]),
  createScenario('dashboard-agency', buildAgencyOwner(), agencyBookings),
  createScenario('dashboard-quote', buildAgencyOwner(), agencyBookings, {
    listPresses: t => [t('tourism.quote.send')],
    getForm: t => ({
      submitLabel: t('tourism.quote.send'),
      values: {
        [t('tourism.quote.amount')]: '840000',
        [t('tourism.quote.details')]: 'Surgery, flights and hotel',
      },
    }),
  }),
  createScenario('provider-list', doctor, doctorBookings, {
    route: ['ProviderBookings'],
    hasNetworkStates: true,
  }),

  createScenario('tourism-request', client, [], {
    route: ['TourismRequest', { providerId: 'agency' }],
    hasNetworkStates: true,
    getForm: t => ({
      submitLabel: t('tourism.submit'),
      values: { [t('tourism.treatment')]: 'Knee replacement', [t('tourism.facility')]: 'Bangkok' },
      presses: [t('tourism.departure'), t('tourism.return')].flatMap(label => [
        `${label}: ${t('common.choose')}`,
        t('common.done'),
      ]),
    }),
  }),
  createScenario('tourism-request-invalid', client, [], {
    route: ['TourismRequest', { providerId: 'agency' }],
    listPresses: t => [t('tourism.submit')],
  }),
];
