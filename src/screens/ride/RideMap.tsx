import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '../../services/api';
import type { MapPin, MapViewProps } from '../../services/platform/types';
import { radii } from '../../styles/theme';

interface RideMapProps {
  MapView: ComponentType<MapViewProps>;
  /** Frames the camera, which therefore does not move with each position. */
  loadedRide: Ride;
  liveRide: Ride;
}

export function RideMap({ MapView, loadedRide, liveRide }: RideMapProps): ReactElement {
  const { t } = useTranslation();

  function listPins(ride: Ride): MapPin[] {
    const candidates = [
      { kind: 'pickup', label: t('ride.pickup'), lat: ride.pickupLat, lng: ride.pickupLng },
      { kind: 'destination', label: t('ride.destination'), lat: ride.dropLat, lng: ride.dropLng },
      {
        kind: ride.type,
        label: t('ride.tracking.driver'),
        lat: ride.driverLat,
        lng: ride.driverLng,
      },
    ] as const;
    return candidates.flatMap(({ kind, label, lat, lng }) =>
      lat === null || lng === null ? [] : { id: kind, kind, label, lat, lng },
    );
  }

  return (
    <MapView
      pins={listPins(liveRide)}
      focusPoints={listPins(loadedRide)}
      bottomInset={radii.sheet}
    />
  );
}
