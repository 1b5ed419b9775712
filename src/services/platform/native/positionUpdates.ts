import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import type { Unsubscribe } from '../types';
import { POSITION_INTERVAL_MS, type PositionObserver } from './positionObserver';

const MAX_POSITION_AGE_MS = 30_000;
const RESTART_DELAY_MS = 5_000;

/** Location that is switched off has the same error code as a lost signal, so only the message differs. */
const LOCATION_OFF_MESSAGE = /FusedLocationProvider\/settings|No location provider/;

/** Reports positions on Android. At most one observer may be active; iOS has positionUpdates.ios.ts. */
export function startPositionUpdates(observer: PositionObserver): Unsubscribe {
  let watchId: number;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function startWatch(): void {
    watchId = Geolocation.watchPosition(
      ({ coords }) => observer.onPosition({ lat: coords.latitude, lng: coords.longitude }),
      handleError,
      {
        enableHighAccuracy: true,
        // The default of 100 m would silence a parked vehicle.
        distanceFilter: 0,
        interval: POSITION_INTERVAL_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  }

  function stopWatch(): void {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  }

  function handleError(error: GeolocationError): void {
    const isDisabled =
      error.code === error.PERMISSION_DENIED || LOCATION_OFF_MESSAGE.test(error.message);
    if (isDisabled) {
      // A watch that failed to start does not recover when location is switched on.
      stopWatch();
      restartTimer = setTimeout(startWatch, RESTART_DELAY_MS);
    }
    observer.onFailure({ isDisabled });
  }

  // The library uses Android's LocationManager on a phone without Play services.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
  startWatch();
  return stopWatch;
}
