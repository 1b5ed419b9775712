import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyCallButton, Notice, Screen } from '../../components/common';
import { MapPanel } from '../../components/ride/MapPanel';
import { RideStepper } from '../../components/ride/RideStepper';
import { TrackingTitle } from '../../components/ride/TrackingTitle';
import { useDriverPosition } from '../../components/ride/useDriverPosition';
import { useRideSummary } from '../../components/ride/useRideSummary';
import { VehicleMap } from '../../components/ride/VehicleMap';
import { useAlerts } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useChangeRideState } from '../../services/api';
import { BOOKING_PATHS } from '../../services/realtime/invalidation';
import { isClientOfAmbulance } from '../../utils/rideStatus';
import { CancelRideButton } from './CancelRideButton';
import { AmountDue, DriverRow, RideRoute } from './RideDetails';
import { RideHeader, type RideViewProps } from './RideHeader';
import { useRidePins } from './useRidePins';

const REFETCH_INTERVAL_MS = 30_000;

/** A ride that is assigned, arrived or picked up. */
export function TrackingView({ booking, query }: RideViewProps): ReactElement {
  const { ride } = booking;
  const hasMap = useServices().MapView !== null;
  const isOnline = useIsOnline();
  const position = useDriverPosition(ride.id, ride);
  const pins = useRidePins(ride, position);
  const { title } = useRideSummary(booking);
  useAnnouncement(title);

  // No event reports a change of replace_driver, or repeats a state change whose refetch failed.
  const { refetch } = query;
  useEffect(() => {
    const timer = setInterval(() => refetch(), REFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refetch]);

  const hasNewerPosition = position.driverPositionAt !== ride.driverPositionAt;
  const canReplaceDriver = ride.allowedActions.includes('replace_driver') && !hasNewerPosition;
  const isTrackingLost = !isOnline || query.isError || canReplaceDriver;
  return (
    <Screen
      isScrollable={false}
      header={<RideHeader booking={booking} />}
      query={query}
      footer={isTrackingLost && isClientOfAmbulance(booking) && <EmergencyCallButton />}
    >
      <VehicleMap vehicleType={ride.type} pins={pins} />
      <MapPanel>
        <TrackingTitle title={title} position={position} />
        {canReplaceDriver && <ReplaceDriverNotice rideId={ride.id} />}
        <RideStepper state={ride.state} />
        <DriverRow ride={ride} />
        {!hasMap && <RideRoute ride={ride} />}
        <AmountDue booking={booking} />
        <CancelRideButton booking={booking} />
      </MapPanel>
    </Screen>
  );
}

function ReplaceDriverNotice({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  const replacement = useChangeRideState({
    mutation: { onError: showError, onSettled: () => invalidatePaths(BOOKING_PATHS) },
  });
  const action = {
    label: t('ride.tracking.replaceDriver'),
    isBusy: replacement.isPending,
    onPress: () => replacement.mutate({ id: rideId, data: { state: 'searching' } }),
  };
  return <Notice tone="waiting" message={t('ride.tracking.noPosition')} action={action} />;
}
