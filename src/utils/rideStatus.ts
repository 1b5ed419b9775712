import type { Booking, Ride, RideState } from '../services/api';

/** A searching ride whose pickup time is still ahead reads as `scheduled`. */
export type RideStatus = RideState | 'scheduled';

export type BookingWithRide = Booking & { ride: Ride };

export function hasRide(booking: Booking): booking is BookingWithRide {
  return booking.ride !== undefined;
}

export function hasDriver(ride: Ride): boolean {
  return ride.state === 'assigned' || ride.state === 'arrived' || ride.state === 'picked_up';
}

export function isRideOpen(ride: Ride): boolean {
  return ride.state === 'searching' || hasDriver(ride);
}

/** True while the user must act to get a driver, also when an operator has cancelled the ambulance. */
export function canRetryRide(booking: Booking): boolean {
  return booking.allowedActions.includes('retry_ride');
}

export function getRideStatus(ride: Ride, now: number): RideStatus {
  const isPickupAhead = ride.scheduledAt !== undefined && Date.parse(ride.scheduledAt) > now;
  return ride.state === 'searching' && isPickupAhead ? 'scheduled' : ride.state;
}
