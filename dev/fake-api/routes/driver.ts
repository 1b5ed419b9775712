import { getFleetStatus } from '../../../src/components/fleet/fleetStatus';
import type {
  Driver,
  DriverInput,
  FleetCounts,
  FleetDriver,
  FleetDriverPage,
  FleetLinkRequest,
  Job,
  JobOffer,
  JobOfferPage,
  Presence,
  PresenceInput,
  RideStateChange,
  RideUpdatedEvent,
} from '../../../src/services/api';
import {
  buildActiveJob,
  buildDriver,
  buildFleet,
  buildPastJob,
  nextStatesByState,
} from '../fixtures/drivers';
import { getInstantFromNow, getInstantOnDay } from '../fixtures/time';
import { deleteRecord, getRecord, toPage, updateRecord } from '../records';
import type { FakeState } from '../state';
import type { FakeRequest, FakeRoutes } from '../types';

export interface DriverState {
  ownDriver: Driver;
  presence: Omit<Presence, 'serverTime'>;
  offers: JobOffer[];
  activeJobs: Job[];
  pastJobs: Job[];
  fleetDrivers: FleetDriver[];
}

export function createDriverState(): DriverState {
  const updatedAt = getInstantOnDay(-1, '16:20');
  return {
    ownDriver: buildDriver(),
    presence: { isOnline: false },
    offers: [],
    activeJobs: [],
    pastJobs: [
      buildPastJob({ rideId: 'past-delivery' }),
      buildPastJob({
        rideId: 'past-passenger',
        reference: 'W-3HX9TA',
        purpose: 'outbound',
        pickupArea: 'Yeka, Addis Ababa',
        distanceKm: 7.4,
        fare: '161',
        amountToCollect: '161',
        updatedAt,
      }),
      buildPastJob({ rideId: 'cancelled', reference: 'W-B48RNE', state: 'cancelled', updatedAt }),
    ],
    fleetDrivers: buildFleet(),
  };
}

function getPresence({ presence }: FakeState): Presence {
  return { ...presence, serverTime: getInstantFromNow(0) };
}

/** Stores the state in the driver's job, or in the ride of the client's booking. */
function storeRideState(
  { id, body }: FakeRequest<RideStateChange>,
  state: FakeState,
): RideUpdatedEvent {
  const booking = state.bookings.find(candidate => candidate.ride?.id === id);
  if (state.user.role === 'driver') {
    const nextStates = nextStatesByState[body.state];
    const job = state.activeJobs[0] ?? buildActiveJob({ rideId: id });
    state.offers = [];
    state.activeJobs = nextStates ? [{ ...job, state: body.state, nextStates }] : [];
  } else if (booking?.ride) {
    booking.ride.state = body.state;
  }
  const bookingId = booking?.id ?? 'booking';
  return { rideId: id, bookingId, state: body.state, driverLat: null, driverLng: null };
}

function listFleetDrivers({ query }: FakeRequest, { fleetDrivers }: FakeState): FleetDriverPage {
  const countDrivers = (status: keyof FleetCounts): number =>
    fleetDrivers.filter(driver => getFleetStatus(driver) === status).length;
  return {
    ...toPage(fleetDrivers.filter(({ job }) => !query.rideId || job?.rideId === query.rideId)),
    counts: {
      onJob: countDrivers('onJob'),
      online: countDrivers('online'),
      offline: countDrivers('offline'),
    },
  };
}

export const driverRoutes: FakeRoutes = {
  'GET /me/driver': (_, state): Driver => ({ ...state.ownDriver, ...state.user.driver }),
  'PUT /me/driver': ({ body }: FakeRequest<DriverInput>, state): Driver => {
    const status = state.user.driver?.status === 'verified' ? 'verified' : 'pending';
    state.user.driver = { id: state.ownDriver.id, type: body.type, status };
    return Object.assign(state.ownDriver, body, state.user.driver);
  },
  'PUT /me/driver/fleet-link': ({ body }: FakeRequest<FleetLinkRequest>, state): Driver => {
    const providerName = getRecord(state.providers, body.providerId).name;
    state.ownDriver.fleetLink = { ...body, providerName, status: 'requested' };
    return state.ownDriver;
  },
  'DELETE /me/driver/fleet-link': (_, state): Driver => {
    delete state.ownDriver.fleetLink;
    return state.ownDriver;
  },
  'GET /me/driver/presence': (_, state) => getPresence(state),
  'PUT /me/driver/presence': ({ body }: FakeRequest<PresenceInput>, state) => {
    const isOnline = body.isPositionOnly ? state.presence.isOnline : body.isOnline;
    state.presence = { isOnline, onlineUntil: isOnline ? getInstantFromNow(1.5) : undefined };
    return getPresence(state);
  },
  'GET /me/driver/offers': (_, state): JobOfferPage => ({
    ...toPage(state.offers),
    serverTime: getInstantFromNow(0),
  }),
  'POST /rides/{id}/decline': (_, state) => {
    state.offers = [];
  },
  'PATCH /rides/{id}/state': storeRideState,
  'GET /me/driver/jobs': ({ query }, state) =>
    toPage(query.tab === 'active' ? state.activeJobs : state.pastJobs),
  'GET /me/provider/drivers': listFleetDrivers,
  'POST /me/provider/drivers/{id}/confirm': ({ id }, state) => {
    updateRecord(state.fleetDrivers, id, { linkStatus: 'confirmed' });
  },
  'DELETE /me/provider/drivers/{id}': ({ id }, state) => deleteRecord(state.fleetDrivers, id),
};
