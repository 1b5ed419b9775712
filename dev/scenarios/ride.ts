import type { Booking, BookingAction } from '../../src/services/api';
import { buildAppointment, buildOrder, buildRide } from '../fake-api/fixtures/bookings';
import {
  buildAmbulanceRequest,
  buildAssignedRide,
  buildFailedRide,
  buildSearchingRide,
} from '../fake-api/fixtures/rides';
import { getInstantFromNow, getInstantOnDay } from '../fake-api/fixtures/time';
import { buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Scenario } from './types';

const user = buildUser('client');
const ambulanceForm: AppSetup = { user, route: ['AmbulanceRequest'] };
const rideForm: AppSetup = {
  user,
  route: ['RequestRide', { bookingId: 'appointment', purpose: 'outbound' }],
};
const recoveryActions: BookingAction[] = ['cancel', 'retry_ride'];

const failedAmbulance = buildAmbulanceRequest({
  ride: buildFailedRide('ambulance'),
  allowedActions: recoveryActions,
});
export const cancelledAmbulance = buildAmbulanceRequest({
  state: 'cancelled',
  ride: buildSearchingRide('ambulance', { state: 'cancelled' }),
  allowedActions: [],
});
const failedDelivery = buildOrder({
  ride: buildFailedRide('delivery'),
  allowedActions: [...recoveryActions, 'switch_to_pickup'],
});
export const sellerDelivery = buildOrder({
  state: 'in_progress',
  ride: buildFailedRide('delivery'),
  allowedActions: [],
});
const runningDelivery = buildOrder({ state: 'in_progress', ride: buildRide() });
const rideWithoutPosition = buildAssignedRide('ambulance', {
  driverPositionAt: getInstantFromNow(-4),
  allowedActions: ['replace_driver'],
});

export function createRideSetup(
  booking: Booking,
  routeName: 'RideTracking' | 'BookingDetail' = 'RideTracking',
): AppSetup {
  return {
    user,
    route: [routeName, { bookingId: booking.id }],
    prepare: api => {
      api.state.bookings = [{ ...booking }];
    },
  };
}

export const failedOperatorRequestSetup: AppSetup = {
  user: buildUser('provider', {
    provider: { id: 'fetan', name: 'Fetan Ambulance', category: 'ambulance', status: 'verified' },
  }),
  prepare({ state }) {
    state.bookings = [{ ...failedAmbulance, viewer: 'provider', allowedActions: ['reject'] }];
  },
};

export const rideScenarios: Scenario[] = [
  {
    name: 'ride/ambulance-form',
    ...ambulanceForm,
    hasNetworkStates: true,
    listPresses: t => [t('ride.ambulance.conditions.labour')],
    getForm: t => ({
      submitLabel: t('ride.ambulance.submit'),
      values: { [t('ride.ambulance.pickupAddress')]: 'Gerji, blue gate' },
    }),
  },
  {
    name: 'ride/ambulance-form-at-operator',
    user,
    route: ['AmbulanceRequest', { providerId: 'fetan' }],
    prepare: ({ state }) => state.ambulanceAvailability.items.splice(1),
  },
  {
    name: 'ride/ambulance-destination',
    ...ambulanceForm,
    listPresses: () => ['Entoto General Hospital'],
  },
  {
    name: 'ride/ambulance-location-denied',
    ...ambulanceForm,
    permissions: { location: 'blocked' },
    listPresses: t => [t('ride.ambulance.submit')],
  },
  {
    name: 'ride/ambulance-not-sent',
    ...ambulanceForm,
    prepare: api => api.failOnce('POST /bookings', 503, 'internal'),
    listPresses: t => [t('ride.ambulance.submit')],
  },
  {
    name: 'ride/emergency-call',
    ...ambulanceForm,
    listPresses: t => [t('ride.ambulance.lifeInDanger')],
  },
  { name: 'ride/location-sources', ...ambulanceForm, listPresses: t => [t('location.current')] },
  {
    name: 'ride/location-areas',
    ...ambulanceForm,
    listPresses: t => [t('location.current'), t('location.area')],
  },
  {
    name: 'ride/location-map',
    ...ambulanceForm,
    listPresses: t => [t('location.current'), t('location.map')],
  },
  { name: 'ride/ambulance-searching', ...createRideSetup(buildAmbulanceRequest()) },
  {
    name: 'ride/ambulance-cancel',
    ...createRideSetup(buildAmbulanceRequest()),
    listPresses: t => [t('ride.cancel.request')],
  },
  {
    name: 'ride/ambulance-failed',
    ...createRideSetup(failedAmbulance),
    getForm: t => ({ submitLabel: t('common.retry') }),
  },
  {
    name: 'ride/ambulance-failed-at-operator',
    ...createRideSetup({ ...failedAmbulance, providerId: 'fetan' }),
  },
  { name: 'ride/ambulance-cancelled', ...createRideSetup(cancelledAmbulance) },
  { name: 'ride/ambulance-detail', ...createRideSetup(failedAmbulance, 'BookingDetail') },
  {
    name: 'ride/ambulance-no-position',
    ...createRideSetup(buildAmbulanceRequest({ state: 'accepted', ride: rideWithoutPosition })),
  },
  { name: 'ride/tracking', ...createRideSetup(runningDelivery), hasNetworkStates: true },
  { name: 'ride/tracking-without-map', ...createRideSetup(runningDelivery), hasMap: false },
  { name: 'ride/home', ...createRideSetup(runningDelivery), route: undefined },
  {
    name: 'ride/delivered',
    ...createRideSetup(buildOrder({ state: 'completed', ride: buildRide({ state: 'delivered' }) })),
  },
  { name: 'ride/delivery-failed', ...createRideSetup(failedDelivery) },
  {
    name: 'ride/delivery-to-pickup',
    ...createRideSetup(failedDelivery),
    listPresses: t => [t('ride.switchToPickup.action')],
  },
  { name: 'ride/delivery-by-seller', ...createRideSetup(sellerDelivery) },
  { name: 'ride/operator-request-failed', ...failedOperatorRequestSetup },
  { name: 'ride/request', ...rideForm, hasNetworkStates: true },
  {
    name: 'ride/request-later',
    ...rideForm,
    listPresses: t => [
      `${t('ride.pickup')}: ${t('location.choose')}`,
      t('location.current'),
      t('ride.request.later'),
    ],
    getForm: t => ({
      submitLabel: t('ride.request.submit'),
      values: { [t('location.text')]: 'Gerji, blue gate' },
    }),
  },
  {
    name: 'ride/scheduled',
    ...createRideSetup(
      buildAppointment({
        ride: buildSearchingRide('outbound', {
          scheduledAt: getInstantOnDay(3, '09:15'),
          searchStartsAt: getInstantOnDay(3, '08:55'),
        }),
      }),
    ),
  },
  {
    name: 'ride/taxi-cancel',
    ...createRideSetup(buildAppointment({ ride: buildSearchingRide('outbound') })),
    listPresses: t => [t('ride.cancel.ride')],
  },
  { name: 'ride/choose-booking', user, route: ['ChooseRideBooking'], hasNetworkStates: true },
  {
    name: 'ride/choose-booking-empty',
    ...createRideSetup(runningDelivery),
    route: ['ChooseRideBooking'],
  },
];
