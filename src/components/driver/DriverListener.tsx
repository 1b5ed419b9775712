import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useForegroundService } from '../../hooks/useForegroundService';
import { usePermission } from '../../hooks/usePermission';
import { useActiveJob, usePresence } from './driverQueries';
import { JOBS_TAB_LINK, useOfferAlert } from './useOfferAlert';
import { usePositionReports } from './usePositionReports';

const UNREACHABLE_NOTIFICATION_ID = 'driver-unreachable';

function useLocationService(isEnabled: boolean): void {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  useForegroundService(
    isEnabled,
    { kind: 'location', title: t('driver.service.title'), body: t('driver.service.body') },
    () => showToast(t('driver.service.failed'), 'error'),
  );
}

/** Each accepted position postpones this notification, so it fires even after the system has killed the app. */
function useUnreachableWarning(onlineUntil: number, isSwitchOff: boolean): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useServices();
  useEffect(() => {
    if (isSwitchOff) {
      notifications.cancel(UNREACHABLE_NOTIFICATION_ID).catch(crashReporter.reportError);
    } else if (onlineUntil > Date.now()) {
      const text = { title: t('driver.status.unreachable'), body: t('driver.unreachableHint') };
      notifications
        .schedule(
          { id: UNREACHABLE_NOTIFICATION_ID, channel: 'updates', data: JOBS_TAB_LINK, ...text },
          onlineUntil,
        )
        .catch(crashReporter.reportError);
    }
  }, [onlineUntil, isSwitchOff, notifications, crashReporter, t]);
}

/** Keeps a verified driver reachable on every screen. The server holds the switch, so it survives a restart. */
export function DriverListener(): null {
  const { query, status, onlineUntil } = usePresence();
  const hasJob = useActiveJob().job !== undefined;
  const canLocate = usePermission('location').status === 'granted';
  const isTracking = canLocate && (status !== 'offline' || hasJob);
  useLocationService(isTracking);
  usePositionReports(isTracking, hasJob);
  useUnreachableWarning(onlineUntil, query.data?.isOnline === false);
  useOfferAlert();
  return null;
}
