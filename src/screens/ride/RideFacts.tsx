import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Band, IconButton, IconTile, Row, TitleBlock } from '../../components/common';
import { RouteStops } from '../../components/driver/RouteStops';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useFormatter } from '../../hooks/useFormatter';
import type { Ride } from '../../services/api';
import type { BookingWithRide } from '../../utils/rideStatus';

export function DriverRow({ ride: { driver } }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  if (!driver) {
    return null;
  }
  const { name, phone, vehicleDescription, plateNumber } = driver;
  return (
    <Row>
      <IconTile icon={UserRound} size={48} />
      <TitleBlock title={name} subtitle={`${vehicleDescription} · ${plateNumber}`} />
      {phone ? (
        <IconButton
          icon={Phone}
          color="onPrimary"
          fill="primary"
          label={t('ride.callName', { name })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </Row>
  );
}

export function RideRoute({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const unnamedDrop = t(ride.dropLat === null ? 'ride.ambulance.nearestHospital' : 'location.pin');
  return (
    <RouteStops
      pickup={{ title: t('ride.pickup'), subtitle: ride.pickupText || t('location.pin') }}
      drop={{ title: t('ride.destination'), subtitle: ride.dropText || unnamedDrop }}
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
