import { useTranslation } from 'react-i18next';
import type { DriverPosition } from '../../components/ride/useDriverPosition';
import type { Ride } from '../../services/api';
import type { MapPin } from '../../services/platform/types';

/** Returns a pin for each of the pickup, the destination and the driver that has a position. */
export function useRidePins(ride: Ride, { driverLat, driverLng }: DriverPosition): MapPin[] {
  const { t } = useTranslation();
  const candidates = [
    { kind: 'pickup', label: t('ride.pickup'), lat: ride.pickupLat, lng: ride.pickupLng },
    { kind: 'destination', label: t('ride.destination'), lat: ride.dropLat, lng: ride.dropLng },
    { kind: ride.type, label: t('ride.tracking.driver'), lat: driverLat, lng: driverLng },
  ] as const;
  return candidates.flatMap(({ kind, label, lat, lng }) =>
    lat === null || lng === null ? [] : { id: kind, kind, label, lat, lng },
  );
}
