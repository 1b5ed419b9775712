import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '../../contexts/UserContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { listOfflineQueries, prefetchOutdatedQueries } from '../../services/api/offlineQueries';

/** Leaves a slow connection to the requests of the first screen. */
export const PREFETCH_DELAY_MS = 3_000;

/** Makes the screens of the Profile menu readable offline without an earlier visit. */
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

  return null;
}
