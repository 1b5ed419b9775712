import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { useBookingList } from '../../hooks/useBookingList';
import { useForegroundService } from '../../hooks/useForegroundService';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { usePermission } from '../../hooks/usePermission';
import { BOOKING_PATHS } from '../../services/realtime/invalidation';
import { isWaitingForAmbulance } from '../../utils/rideStatus';

const REFETCH_INTERVAL_MS = 30_000;

/**
 * Keeps a client reachable until the ambulance picks the patient up. Alerts travel over the socket,
 * which Android closes on a locked phone unless a foreground service runs.
 */
export function AmbulanceListener(): null {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const invalidatePaths = useInvalidatePaths();
  const { requestPermission } = usePermission('notifications');
  const activeBookings = useBookingList('active', 'client').data?.pages[0].items ?? [];
  const isWaiting = activeBookings.some(isWaitingForAmbulance);

  useForegroundService(
    isWaiting,
    { kind: 'connection', title: t('ride.service.title'), body: t('ride.service.body') },
    crashReporter.reportError,
  );

  useEffect(() => {
    if (isWaiting) {
      requestPermission();
    }
  }, [isWaiting, requestPermission]);

  // An event causes one refetch. If that fails, no later event corrects the cached state.
  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => invalidatePaths(BOOKING_PATHS), REFETCH_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isWaiting, invalidatePaths]);
  return null;
}
