import type { Unsubscribe } from '../types';
import { POSITION_INTERVAL_MS, type PositionObserver } from './positionObserver';
import LocationWatcher from './specs/NativeLocationWatcher';

/**
 * Reports positions on iOS. The geolocation library is not used here: version 3.4 ignores its
 * enableBackgroundLocationUpdates option, and lets iOS pause the updates of a parked vehicle.
 */
export function startPositionUpdates(observer: PositionObserver): Unsubscribe {
  const subscriptions = [
    LocationWatcher.onPosition(observer.onPosition),
    LocationWatcher.onFailure(observer.onFailure),
  ];
  LocationWatcher.startUpdates(POSITION_INTERVAL_MS);
  return () => {
    LocationWatcher.stopUpdates();
    subscriptions.forEach(subscription => subscription.remove());
  };
}
