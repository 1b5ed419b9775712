import type { FleetLinkStatus, Job, JobOffer } from '../../src/services/api';
import type { FakeApi } from '../fake-api/FakeApi';
import {
  buildActiveJob,
  buildAmbulanceJob,
  buildFleetOwner,
  buildOffer,
} from '../fake-api/fixtures/drivers';
import { getInstantFromNow } from '../fake-api/fixtures/time';
import { buildPharmacist, buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Scenario } from './types';

const user = buildUser('driver');
const ambulanceDriver = buildUser('driver', {
  driver: { id: 'driver', type: 'ambulance', status: 'verified' },
});

export const onlineDriverSetup = {
  user,
  prepare({ state }: FakeApi): void {
    state.presence = { isOnline: true, onlineUntil: getInstantFromNow(1.5) };
  },
};

export function createOfferSetup(overrides?: Partial<JobOffer>): AppSetup {
  return {
    user,
    prepare(api) {
      onlineDriverSetup.prepare(api);
      api.state.offers = [buildOffer(overrides)];
    },
  };
}

export function createJobSetup(job: Job): AppSetup {
  return {
    user,
    prepare(api) {
      onlineDriverSetup.prepare(api);
      api.state.activeJobs = [job];
    },
  };
}

export function createFleetLinkSetup(status?: FleetLinkStatus): AppSetup {
  return {
    user,
    route: ['FleetLink'],
    prepare({ state }) {
      state.ownDriver.fleetLink = status && {
        providerId: 'fleet',
        providerName: 'Sheger Taxi',
        status,
      };
    },
  };
}

export const unverifiedOperatorSetup: AppSetup = {
  user: ambulanceDriver,
  prepare(api) {
    onlineDriverSetup.prepare(api);
    api.state.ownDriver.type = 'ambulance';
    api.state.ownDriver.fleetLink = {
      providerId: 'fetan',
      providerName: 'Fetan Ambulance',
      status: 'confirmed',
      isProviderUnverified: true,
    };
  },
};

const history: AppSetup = { user, route: ['DriverTabs', { screen: 'History' }] };
const pickedUpJob = createJobSetup(buildActiveJob({ state: 'picked_up' }));
const fleetRide: AppSetup = { user: buildFleetOwner(), route: ['FleetRide', { rideId: 'ride' }] };

export const driverScenarios: Scenario[] = [
  { name: 'driver/jobs-offline', user, hasNetworkStates: true },
  { name: 'driver/jobs-online', ...onlineDriverSetup },
  { name: 'driver/jobs-online-no-map', ...onlineDriverSetup, hasMap: false },
  {
    name: 'driver/jobs-unreachable',
    user,
    prepare(api) {
      api.state.presence = { isOnline: true, onlineUntil: getInstantFromNow(-1) };
      api.failOnce('PUT /me/driver/presence', 503, 'internal');
    },
  },
  {
    name: 'driver/jobs-switch-failed',
    user,
    prepare: api => api.failOnce('PUT /me/driver/presence', 503, 'internal'),
    listPresses: t => [t('driver.goOnline')],
  },
  {
    name: 'driver/jobs-location-denied',
    user,
    permissions: { location: 'blocked' },
    listPresses: t => [t('driver.goOnline')],
  },
  {
    name: 'driver/jobs-notifications-denied',
    ...onlineDriverSetup,
    permissions: { notifications: 'denied' },
  },
  { name: 'driver/jobs-operator-unverified', ...unverifiedOperatorSetup },
  {
    name: 'driver/offer',
    ...createOfferSetup(),
    getForm: t => ({ submitLabel: t('driver.offer.accept') }),
  },
  {
    name: 'driver/offer-ambulance-no-map',
    ...createOfferSetup({
      purpose: 'ambulance',
      dropArea: '',
      distanceKm: undefined,
      fare: undefined,
      amountToCollect: undefined,
    }),
    user: ambulanceDriver,
    hasMap: false,
  },
  {
    name: 'driver/job',
    ...createJobSetup(buildActiveJob()),
    getForm: t => ({ submitLabel: t('driver.job.step.arrived') }),
  },
  { name: 'driver/job-picked-up-no-map', ...pickedUpJob, hasMap: false },
  { name: 'driver/job-ambulance', ...createJobSetup(buildAmbulanceJob()), user: ambulanceDriver },
  {
    name: 'driver/job-withdraw',
    ...createJobSetup(buildActiveJob()),
    listPresses: t => [t('driver.job.withdraw')],
  },
  { name: 'driver/job-finish', ...pickedUpJob, listPresses: t => [t('driver.job.step.delivered')] },
  {
    name: 'driver/job-failure',
    ...pickedUpJob,
    listPresses: t => [t('driver.failure.title')],
    getForm: t => ({
      submitLabel: t('driver.failure.submit'),
      values: { [t('common.reason')]: 'A tire burst near Megenagna' },
    }),
  },
  { name: 'driver/history', ...history, hasNetworkStates: true },
  { name: 'driver/history-empty', ...history, prepare: ({ state }) => (state.pastJobs = []) },
  { name: 'driver/link', ...createFleetLinkSetup(), hasNetworkStates: true },
  {
    name: 'driver/link-picker',
    ...createFleetLinkSetup(),
    listPresses: t => [t('driver.link.none.action')],
  },
  { name: 'driver/link-requested', ...createFleetLinkSetup('requested') },
  { name: 'driver/link-confirmed', ...createFleetLinkSetup('confirmed') },
  {
    name: 'driver/link-leave',
    ...createFleetLinkSetup('confirmed'),
    listPresses: t => [t('driver.link.confirmed.action')],
  },
  {
    name: 'driver/fleet-remove',
    user: buildFleetOwner(),
    listPresses: t => [t('driver.fleet.remove.label', { name: 'Dawit Girma' })],
  },
  { name: 'driver/fleet', user: buildFleetOwner(), hasNetworkStates: true },
  {
    name: 'driver/fleet-empty',
    user: buildPharmacist(),
    route: ['Fleet'],
    prepare: ({ state }) => (state.fleetDrivers = []),
  },
  { name: 'driver/fleet-ride', ...fleetRide, hasNetworkStates: true },
  { name: 'driver/fleet-ride-ended', ...fleetRide, route: ['FleetRide', { rideId: 'ended' }] },
];
