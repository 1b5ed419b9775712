import { useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { savePresence } from '../../services/api';
import { invalidatePaths } from '../../services/api/queryClient';
import type { Coordinates } from '../../services/platform/types';
import { JOB_PATHS, storeDevicePosition, storePresence } from './driverQueries';

const IDLE_REPORT_INTERVAL_MS = 20_000;
const JOB_REPORT_INTERVAL_MS = 4_000;

/** Sends positions while isEnabled. The location callbacks drive it, since timers stall in the background. */
export function usePositionReports(isEnabled: boolean, hasJob: boolean): void {
  const { services, queryClient, realtime } = useRuntime();
  const lastReportAt = useRef(0);
  const isSending = useRef(false);

  const handlePosition = useEffectEvent(async ({ lat, lng }: Coordinates) => {
    storeDevicePosition(queryClient, { lat, lng });
    const now = Date.now();
    const intervalMs = hasJob ? JOB_REPORT_INTERVAL_MS : IDLE_REPORT_INTERVAL_MS;
    // The absolute value keeps reports going after the phone's clock is set back.
    if (isSending.current || Math.abs(now - lastReportAt.current) < intervalMs) {
      return;
    }
    isSending.current = true;
    // The next position is the retry, and a lasting failure shows as the `unreachable` status.
    const presence = await savePresence({ isOnline: true, isPositionOnly: true, lat, lng }).catch(
      () => null,
    );
    isSending.current = false;
    if (!presence) {
      return;
    }
    lastReportAt.current = now;
    storePresence(queryClient, presence);
    if (!realtime.getIsLive()) {
      await invalidatePaths(queryClient, JOB_PATHS);
    }
  });

  useEffect(() => {
    if (isEnabled) {
      return services.location.watchPosition(
        position => handlePosition(position),
        () => storeDevicePosition(queryClient, null),
      );
    }
  }, [isEnabled, services, queryClient]);
}
