import type { ReactElement } from 'react';
import { useBookingList } from '../../hooks/useBookingList';
import { useListBookings } from '../../services/api';
import { canRetryRide, hasRide, isRideRunning } from '../../utils/rideStatus';
import { RideStatusCard } from './RideStatusCard';

/** Shows each running ride, and each failed one that waits for the client's decision. */
export function RunningRideCard(): ReactElement[] {
  const active = useBookingList('active', 'client').data?.pages[0].items ?? [];
  const upcoming = useBookingList('upcoming', 'client').data?.pages[0].items ?? [];
  // An ambulance request that has just expired, or that its operator ended, is in neither tab.
  const lastChanged = useListBookings({ as: 'client', limit: 1 }).data?.items ?? [];
  const lastAmbulance = lastChanged.filter(({ kind }) => kind === 'ambulance');
  return [...lastAmbulance, ...active, ...upcoming]
    .filter((booking, index, all) => all.findIndex(({ id }) => id === booking.id) === index)
    .filter(hasRide)
    .filter(booking => isRideRunning(booking.ride) || canRetryRide(booking))
    .map(booking => <RideStatusCard key={booking.id} booking={booking} />);
}
