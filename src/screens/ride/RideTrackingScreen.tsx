import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardSkeleton,
  EmergencyCallButton,
  ErrorState,
  Header,
  Screen,
} from '../../components/common';
import { useBooking } from '../../hooks/useBooking';
import type { ScreenProps } from '../../routes/types';
import { hasRide } from '../../utils/rideStatus';
import { EndedRideView } from './EndedRideView';
import { SearchingView } from './SearchingView';
import { TrackingView } from './TrackingView';

const viewByRideState = {
  searching: SearchingView,
  assigned: TrackingView,
  arrived: TrackingView,
  picked_up: TrackingView,
  delivered: EndedRideView,
  cancelled: EndedRideView,
  failed: EndedRideView,
};

export function RideTrackingScreen({ route }: ScreenProps<'RideTracking'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const booking = query.data;
  if (booking && hasRide(booking)) {
    const RideView = viewByRideState[booking.ride.state];
    return <RideView booking={booking} query={query} />;
  }
  // A cached copy from before the ride was requested counts as not loaded.
  return (
    <Screen
      header={<Header title={t('ride.purpose.outbound')} />}
      footer={query.isError && <EmergencyCallButton />}
    >
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <CardSkeleton cardCount={1} bodyHeight={320} />
      )}
    </Screen>
  );
}
