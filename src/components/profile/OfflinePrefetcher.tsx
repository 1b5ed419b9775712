import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '../../contexts/UserContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import {
  listOfflineQueries,
  prefetchFirstPage,
  prefetchOutdatedQueries,
} from '../../services/api/offlineQueries';
import { createBookingsRequest } from '../../services/api/pagedRequests';

/** Leaves a slow connection to the requests of the first screen. */
export const PREFETCH_DELAY_MS = 3_000;

/** Makes a provider's tabs and the screens of the Profile menu readable offline without an earlier visit. */
export function OfflinePrefetcher(): null {
  const queryClient = useQueryClient();
  const { role, provider } = useUser();
  const providerId = provider?.id;
  const isRestoring = useIsRestoring();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isRestoring || !isOnline || !isForeground) {
      return;
    }
    const controller = new AbortController();
    const timer = setTimeout(() => {
      const queries = listOfflineQueries(role, providerId);
      void prefetchOutdatedQueries(queryClient, queries, controller.signal);
    }, PREFETCH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [queryClient, role, providerId, isRestoring, isOnline, isForeground]);

  // The dashboard holds only today's accepted bookings.
  useRealtimeEvent('booking:updated', () => {
    if (role === 'provider') {
      void prefetchFirstPage(queryClient, createBookingsRequest('upcoming', 'provider'));
    }
  });

  return null;
}
