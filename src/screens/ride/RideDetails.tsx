import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Band, IconTile, Row, Stack, Tag } from '../../components/common';
import { CallButton } from '../../components/ride/CallButton';
import { RouteStops } from '../../components/ride/RouteStops';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import type { Ride } from '../../services/api';
import { findNearestArea } from '../../utils/areas';
import type { BookingWithRide } from '../../utils/rideStatus';

export function DriverRow({ ride: { driver } }: { ride: Ride }): ReactElement | null {
  if (!driver) {
    return null;
  }
  const { name, phone, vehicleDescription, plateNumber } = driver;
  return (
    <Row>
      <IconTile icon={UserRound} size={48} />
      <Stack $fill $gap={0}>
        <AppText preset="heading">{name}</AppText>
        <Row $wrap $gap={6}>
          <AppText color="textSecondary">{vehicleDescription}</AppText>
          <Tag label={plateNumber} tone="neutral" />
        </Row>
      </Stack>
      {phone ? <CallButton isPrimary name={name} phone={phone} /> : null}
    </Row>
  );
}

export function RideRoute({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  function describePosition(lat: number | null, lng: number | null): string {
    return lat === null || lng === null
      ? t('ride.ambulance.nearestHospital')
      : (findNearestArea({ lat, lng })?.[language] ?? t('location.pin'));
  }

  const pickupText = ride.pickupText || describePosition(ride.pickupLat, ride.pickupLng);
  const dropText = ride.dropText || describePosition(ride.dropLat, ride.dropLng);
  return (
    <RouteStops
      pickup={{ title: t('ride.pickup'), subtitle: pickupText }}
      drop={{ title: t('ride.destination'), subtitle: dropText }}
    />
  );
}

export function AmountDue({
  booking: { ride, viewer },
}: {
  booking: BookingWithRide;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Band accessible $spread>
      <AppText preset="label">
        {t(viewer === 'client' ? 'ride.payDriver' : 'ride.driverCollects')}
      </AppText>
      <AppText preset="heading" color="primary" align="right">
        {ride.amountDue ? formatMoney(ride.amountDue) : t('ride.fareOnArrival')}
      </AppText>
    </Band>
  );
}
