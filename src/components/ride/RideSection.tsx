import type { ReactElement } from 'react';
import type { Booking } from '../../services/api';
import { isFinished } from '../../utils/bookingStatus';
import { type BookingWithRide, canRetryRide, hasRide, isRideOpen } from '../../utils/rideStatus';
import { RideRecovery } from './RideRecovery';
import { RideStatusCard } from './RideStatusCard';

/** An ended delivery ride says less than its order's state, and a finished booking needs no missed ride. */
function isRideRelevant(booking: BookingWithRide): boolean {
  const { purpose, state } = booking.ride;
  if (purpose === 'ambulance' || isRideOpen(booking.ride) || canRetryRide(booking)) {
    return true;
  }
  return purpose !== 'delivery' && (state === 'delivered' || !isFinished(booking));
}

/** The part of a booking's detail that concerns its ride. */
export function RideSection({ booking }: { booking: Booking }): ReactElement {
  return (
    <>
      {hasRide(booking) && isRideRelevant(booking) && <RideStatusCard booking={booking} />}
      {hasRide(booking) && canRetryRide(booking) && <RideRecovery booking={booking} />}
    </>
  );
}
