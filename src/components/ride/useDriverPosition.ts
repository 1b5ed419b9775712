import { useState } from 'react';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import type { RideUpdatedEvent } from '../../services/api';

export type DriverPosition = Pick<
  RideUpdatedEvent,
  'driverLat' | 'driverLng' | 'driverPositionAt' | 'driverDistanceKm'
>;

function getReportTime({ driverPositionAt }: DriverPosition): number {
  return driverPositionAt ? Date.parse(driverPositionAt) : 0;
}

/**
 * Returns the later of loadedPosition and the last one that `ride:updated` carried. Positions bypass
 * the query cache, so no other view renders.
 */
export function useDriverPosition(rideId: string, loadedPosition: DriverPosition): DriverPosition {
  const [lastEvent, setLastEvent] = useState<RideUpdatedEvent>();
  useRealtimeEvent('ride:updated', event => {
    if (event.rideId === rideId) {
      setLastEvent(event);
    }
  });
  return lastEvent?.rideId === rideId && getReportTime(lastEvent) > getReportTime(loadedPosition)
    ? lastEvent
    : loadedPosition;
}
