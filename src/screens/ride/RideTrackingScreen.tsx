import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardSkeleton,
  EmergencyCallButton,
  ErrorState,
  Header,
  Screen,
  StateView,
} from '../../components/common';
import { useBooking } from '../../hooks/useBooking';
import type { ScreenProps } from '../../routes/types';
import { hasErrorCode } from '../../services/api';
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

export function RideTrackingScreen({
  navigation,
  route,
}: ScreenProps<'RideTracking'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const booking = query.data;
  const header = <Header title={t('ride.purpose.outbound')} />;
  // An operator loses access to the booking when its driver withdraws, and its cached copy is then wrong.
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={header}>
        <StateView
          icon={Flag}
          title={t('driver.fleet.rideEnded')}
          action={{ label: t('common.close'), onPress: navigation.popToTop }}
        />
      </Screen>
    );
  }
  if (booking && hasRide(booking)) {
    const RideView = viewByRideState[booking.ride.state];
    return <RideView booking={booking} query={query} />;
  }
  // A cached copy from before the ride was requested counts as not loaded.
  return (
    <Screen header={header} footer={query.isError && <EmergencyCallButton />}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <CardSkeleton cardCount={1} bodyHeight={320} />
      )}
    </Screen>
  );
}
