import { useSyncExternalStore } from 'react';
import { navigationRef } from '../../routes/navigationRef';

interface CurrentRoute {
  name?: string;
  bookingId?: string;
}

function subscribeToRoute(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function getCurrentRoute(): CurrentRoute {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const params: object = route?.params ?? {};
  return {
    name: route?.name,
    bookingId: 'bookingId' in params ? String(params.bookingId) : undefined,
  };
}

/** The focused route, for a listener outside the navigator. */
export function useCurrentRoute(): CurrentRoute {
  return {
    name: useSyncExternalStore(subscribeToRoute, () => getCurrentRoute().name),
    bookingId: useSyncExternalStore(subscribeToRoute, () => getCurrentRoute().bookingId),
  };
}
