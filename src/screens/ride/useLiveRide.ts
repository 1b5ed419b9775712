import { useState } from 'react';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import type { Ride, RideUpdatedEvent } from '../../services/api';

function getPositionTime({ driverPositionAt }: Ride | RideUpdatedEvent): number {
  return driverPositionAt ? Date.parse(driverPositionAt) : 0;
}

/** Returns ride with the driver's newest position. Positions bypass the query cache, so no other view renders. */
export function useLiveRide(ride: Ride): Ride {
  const [event, setEvent] = useState<RideUpdatedEvent | null>(null);
  useRealtimeEvent('ride:updated', received => {
    if (received.rideId === ride.id) {
      setEvent(received);
    }
  });
  if (event?.rideId !== ride.id || getPositionTime(event) <= getPositionTime(ride)) {
    return ride;
  }
  const { driverLat, driverLng, driverPositionAt, driverDistanceKm } = event;
  return { ...ride, driverLat, driverLng, driverPositionAt, driverDistanceKm };
}
