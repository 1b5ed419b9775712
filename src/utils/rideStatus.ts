import type { Booking, Ride, RideState } from '../services/api';

/** A searching ride whose search has not started reads as `scheduled`. */
export type RideStatus = RideState | 'scheduled';

export type BookingWithRide = Booking & { ride: Ride };

export function hasRide(booking: Booking): booking is BookingWithRide {
  return booking.ride !== undefined;
}

function hasDriver(ride: Ride): boolean {
  return ride.state === 'assigned' || ride.state === 'arrived' || ride.state === 'picked_up';
}

export function isRideOpen(ride: Ride): boolean {
  return ride.state === 'searching' || hasDriver(ride);
}

/** True while the user must act to get a driver, also when an operator has cancelled the ambulance. */
export function canRetryRide(booking: Booking): boolean {
  return booking.allowedActions.includes('retry_ride');
}

/** True when a delivery's ride has failed or was cancelled, and its order needs no other. */
export function isDeliveryRideObsolete(booking: BookingWithRide): boolean {
  const { purpose, state } = booking.ride;
  return (
    purpose === 'delivery' &&
    (state === 'failed' || state === 'cancelled') &&
    !canRetryRide(booking)
  );
}

export function getRideStatus(ride: Ride): RideStatus {
  return ride.searchStartsAt ? 'scheduled' : ride.state;
}

export function isRideRunning(ride: Ride): boolean {
  return isRideOpen(ride) && getRideStatus(ride) !== 'scheduled';
}

export function isClientOfAmbulance({ kind, viewer }: Booking): boolean {
  return kind === 'ambulance' && viewer === 'client';
}

/** True when the client's ambulance request is bound to one operator's fleet. */
export function hasAmbulanceOperator(booking: Booking): boolean {
  return isClientOfAmbulance(booking) && booking.providerId !== null;
}

export function isWaitingForAmbulance({ ride }: Booking): boolean {
  return ride?.purpose === 'ambulance' && isRideOpen(ride) && ride.state !== 'picked_up';
}

/** True when the booking's ambulance had a driver who left this ride. */
export function hasDriverWithdrawn({ ride, timeline }: BookingWithRide): boolean {
  const lastEvent = timeline.at(-1);
  return (
    lastEvent?.reasonCode === 'driver_withdrew' &&
    Date.parse(lastEvent.createdAt) > Date.parse(ride.createdAt)
  );
}
