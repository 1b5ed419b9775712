import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import { navigationRef } from '../../routes/navigationRef';
import { OFFER_DURATION_MS, useOffer } from './driverQueries';

/** A press on a notification with this data opens the Jobs tab. */
export const JOBS_TAB_LINK = { source: 'jobs' };

/** Stacks the tabs above an open screen, so that a half-filled form is still there afterwards. */
function openJobsTab(): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate('DriverTabs', { screen: 'Jobs' });
  }
}

/** Returns the offered ride's id from the moment of `job:offered`, before the offer itself has loaded. */
function useOfferedRideId(): string | undefined {
  const { offer, loadedAt } = useOffer();
  const [announcedRideId, setAnnouncedRideId] = useState<string>();
  useRealtimeEvent('job:offered', ({ rideId }) => setAnnouncedRideId(rideId));
  useRealtimeEvent('job:updated', ({ rideId }) =>
    setAnnouncedRideId(current => (current === rideId ? undefined : current)),
  );
  useEffect(() => setAnnouncedRideId(undefined), [loadedAt]);
  useEffect(() => {
    if (announcedRideId) {
      const timer = setTimeout(() => setAnnouncedRideId(undefined), OFFER_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [announcedRideId]);
  return announcedRideId ?? offer?.rideId;
}

/** Rings and brings the Jobs tab forward for each offer, and stops ringing when the offer ends. */
export function useOfferAlert(): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useServices();
  const rideId = useOfferedRideId();
  const showAlert = useEffectEvent((id: string) =>
    notifications.show({
      id,
      channel: 'urgent',
      title: t('driver.offer.alertTitle'),
      body: t('driver.offer.alertBody'),
      data: JOBS_TAB_LINK,
    }),
  );

  useEffect(() => {
    if (!rideId) {
      return;
    }
    const id = `job-offer:${rideId}`;
    const shown = showAlert(id).catch(crashReporter.reportError);
    openJobsTab();
    return () => {
      shown.then(() => notifications.cancel(id)).catch(crashReporter.reportError);
    };
  }, [rideId, notifications, crashReporter]);

  useEffect(
    () =>
      notifications.subscribeToPresses(
        data => data.source === JOBS_TAB_LINK.source && openJobsTab(),
      ),
    [notifications],
  );
}
