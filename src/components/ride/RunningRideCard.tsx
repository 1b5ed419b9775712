import type { ReactElement } from 'react';
import { useBookingList } from '../../hooks/useBookingList';
import { canRetryRide, hasRide, isRideOpen } from '../../utils/rideStatus';
import { RideStatusCard } from './RideStatusCard';

/** Shows each running ride, and each failed one that waits for the client's decision. */
export function RunningRideCard(): ReactElement[] {
  const active = useBookingList('active', 'client').data?.pages[0].items ?? [];
  const upcoming = useBookingList('upcoming', 'client').data?.pages[0].items ?? [];
  // The two lists refetch separately, so for a moment both can hold one booking.
  const failed = upcoming.filter(
    booking => canRetryRide(booking) && !active.some(({ id }) => id === booking.id),
  );
  return [...failed, ...active]
    .filter(hasRide)
    .filter(booking => isRideOpen(booking.ride) || canRetryRide(booking))
    .map(booking => <RideStatusCard key={booking.id} booking={booking} />);
}
