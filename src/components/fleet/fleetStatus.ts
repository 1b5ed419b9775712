import type { FleetCounts, FleetDriver } from '../../services/api';
import type { Tone } from '../../styles/theme';

type FleetStatus = 'requested' | keyof FleetCounts;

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
