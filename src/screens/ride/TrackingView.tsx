import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  contentStyle,
  Divider,
  EmergencyCallButton,
  Illustration,
  Notice,
  Screen,
  Stack,
} from '../../components/common';
import { RideStepper } from '../../components/driver/RideStepper';
import { useRideSummary } from '../../components/ride/useRideSummary';
import { useAlerts } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { type Ride, useChangeRideState } from '../../services/api';
import { BOOKING_PATHS } from '../../services/realtime/invalidation';
import { colors, radii, shadows } from '../../styles/theme';
import { CancelRideButton } from './CancelRideButton';
import { AmountDue, DriverRow, RideRoute } from './RideFacts';
import { RideHeader, type RideViewProps } from './RideHeader';
import { RideMap } from './RideMap';
import { useLiveRide } from './useLiveRide';

const POSITION_AGE_REFRESH_MS = 15_000;
const NO_POSITION_REFETCH_MS = 30_000;

/** A ride whose driver is on the road. */
export function TrackingView({ booking, query }: RideViewProps): ReactElement {
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const ride = useLiveRide(booking.ride);
  const { icon, title } = useRideSummary(booking);
  useAnnouncement(title);

  // No event tells that the client may replace a silent driver, so the view asks while no position arrives.
  const { refetch } = query;
  useEffect(() => {
    const timer = setInterval(() => refetch(), NO_POSITION_REFETCH_MS);
    return () => clearInterval(timer);
  }, [refetch, ride.driverPositionAt]);

  return (
    <Screen
      isScrollable={false}
      header={<RideHeader booking={booking} />}
      query={query}
      footer={!isOnline && ride.purpose === 'ambulance' && <EmergencyCallButton />}
    >
      <View style={styles.map}>
        {MapView ? (
          <RideMap MapView={MapView} loadedRide={booking.ride} liveRide={ride} />
        ) : (
          <Illustration icon={icon} />
        )}
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={contentStyle}>
        <Stack $gap={0}>
          <AppText role="heading" preset="title">
            {title}
          </AppText>
          <DriverPosition ride={ride} />
        </Stack>
        {ride.allowedActions.includes('replace_driver') && <ReplaceDriverNotice rideId={ride.id} />}
        <Stack $gap={0}>
          <RideStepper state={ride.state} />
          <Divider />
        </Stack>
        <DriverRow ride={ride} />
        {!MapView && <RideRoute ride={ride} />}
        <AmountDue booking={booking} />
        <CancelRideButton booking={booking} />
      </ScrollView>
    </Screen>
  );
}

function DriverPosition({
  ride: { driverDistanceKm, driverPositionAt },
}: {
  ride: Ride;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElapsed } = useFormatter();
  const now = useNow(POSITION_AGE_REFRESH_MS);
  const parts = [
    driverDistanceKm !== undefined &&
      t('ride.tracking.away', { distance: formatDistance(driverDistanceKm) }),
    driverPositionAt &&
      t('ride.tracking.updated', { elapsed: formatElapsed(driverPositionAt, now) }),
  ];
  return <AppText color="textSecondary">{parts.filter(Boolean).join(' · ')}</AppText>;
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

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 168, justifyContent: 'center', marginBottom: -radii.sheet },
  panel: {
    ...shadows.floating,
    flexGrow: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
