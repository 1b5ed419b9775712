import type { RideState } from '../api';
import type { RealtimeEvent } from './events';

/** The paths whose responses change with any booking. */
export const BOOKING_PATHS = ['/bookings', '/me/provider/dashboard', '/me/records'];

/** The paths that events keep current, and that polling refetches while events do not arrive. */
export const LIVE_PATHS = ['/bookings', '/me', '/admin'];

/** Returns a function that lists the path prefixes that an event makes stale. */
export function createStalePathResolver(): (event: RealtimeEvent) => string[] {
  const stateByRideId = new Map<string, RideState>();
  return event => {
    switch (event.type) {
      case 'booking:updated':
      case 'message:new':
        return BOOKING_PATHS;
      case 'ride:updated': {
        // A position alone needs no request: the tracking view reads it from the event.
        const hasSameState = stateByRideId.get(event.data.rideId) === event.data.state;
        stateByRideId.set(event.data.rideId, event.data.state);
        return hasSameState ? [] : BOOKING_PATHS;
      }
      case 'job:offered':
      case 'job:updated':
        return ['/me/driver/offers', '/me/driver/jobs'];
      case 'notification:new':
        return ['/me/notifications', '/admin'];
      case 'fleet:updated':
        return ['/me/provider/drivers'];
      case 'account:updated':
        return ['/me'];
      default:
        return [];
    }
  };
}
