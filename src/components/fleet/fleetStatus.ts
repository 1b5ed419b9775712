import type { FleetDriver } from '../../services/api';
import type { Tone } from '../../styles/theme';

/** In the order of the operator's attention. */
const FLEET_STATUSES = ['requested', 'onJob', 'online', 'offline'] as const;

export type FleetStatus = (typeof FLEET_STATUSES)[number];

export const toneByFleetStatus: Record<FleetStatus, Tone> = {
  requested: 'waiting',
  onJob: 'accepted',
  online: 'done',
  offline: 'neutral',
};

export function getFleetStatus({ linkStatus, job, isOnline }: FleetDriver): FleetStatus {
  if (linkStatus === 'requested') {
    return 'requested';
  }
  if (job) {
    return 'onJob';
  }
  return isOnline ? 'online' : 'offline';
}

export function sortByStatus(drivers: FleetDriver[]): FleetDriver[] {
  return FLEET_STATUSES.flatMap(status => filterByStatus(drivers, status));
}

export function filterByStatus(drivers: FleetDriver[], status: FleetStatus): FleetDriver[] {
  return drivers.filter(driver => getFleetStatus(driver) === status);
}
