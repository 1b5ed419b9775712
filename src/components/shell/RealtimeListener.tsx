import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { createStalePathResolver, LIVE_PATHS } from '../../services/realtime/invalidation';

const POLL_INTERVAL_MS = 12_000;

/** Keeps the socket open and refetches what its events change. It polls while events do not arrive. */
export function RealtimeListener(): null {
  const { realtime } = useRuntime();
  const invalidatePaths = useInvalidatePaths();
  const isLive = useSyncExternalStore(realtime.subscribeToStatus, realtime.getIsLive);

  useEffect(() => {
    const listStalePaths = createStalePathResolver();
    const skipBackoff = (isAvailable: boolean): void => {
      if (isAvailable && !realtime.getIsLive()) {
        realtime.reconnect();
      }
    };
    const subscriptions = [
      realtime.subscribeToEvents(event => invalidatePaths(listStalePaths(event))),
      realtime.subscribeToGaps(() => invalidatePaths(LIVE_PATHS)),
      onlineManager.subscribe(skipBackoff),
      focusManager.subscribe(skipBackoff),
    ];
    realtime.start();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      realtime.stop();
    };
  }, [realtime, invalidatePaths]);

  useEffect(() => {
    if (isLive) {
      return;
    }
    const timer = setInterval(
      () => onlineManager.isOnline() && invalidatePaths(LIVE_PATHS),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isLive, invalidatePaths]);
  return null;
}
