import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import type { Notification, NotificationType } from '../../services/api';
import { useAppSelector } from '../../store';
import { describeEntry } from './describeEntry';
import { useInboxPreview } from './inboxQueries';
import { isNotificationTargetOpen } from './notificationTarget';

const REQUEST_TYPES: NotificationType[] = ['booking_requested', 'booking_confirmed'];

type AlertedEntry = Pick<Notification, 'id' | 'type' | 'bookingId' | 'bookingKind' | 'slotStart'>;

/** A conversation keeps one notification, however many messages arrive. */
function getNotificationId({ id, type, bookingId }: AlertedEntry): string {
  return `${type}:${bookingId ?? id}`;
}

function useShowAlert(): (entry: AlertedEntry) => void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useServices();
  const { showToast } = useAlerts();
  const isOnDuty = useAppSelector(state => state.preferences.isOnDuty);
  return entry => {
    const { id, type, bookingId, slotStart } = entry;
    const title = describeEntry(entry, t);
    const isUrgent = isOnDuty && REQUEST_TYPES.includes(type);
    if (isUrgent || !focusManager.isFocused()) {
      notifications
        .show({
          id: getNotificationId(entry),
          channel: isUrgent ? 'urgent' : 'updates',
          title,
          body: t('inbox.openForDetails'),
          data: {
            source: 'inbox',
            id,
            type,
            ...(bookingId && { bookingId }),
            ...(slotStart && { slotStart }),
          },
        })
        .catch(crashReporter.reportError);
    } else if (!isNotificationTargetOpen(entry)) {
      showToast(title, 'info');
    }
  };
}

/** Alerts once for each new inbox entry, whether an event reports it or a refetch finds it, until it is read. */
export function useNotificationAlerts(): void {
  const { notifications, crashReporter } = useServices();
  const showAlert = useShowAlert();
  const entries = useInboxPreview()?.items;
  const knownIds = useRef(new Set<string>());
  const alertedIds = useRef(new Set<string>());
  const hasLoadedInbox = useRef(false);

  function alertOnce(entry: AlertedEntry): void {
    if (!knownIds.current.has(entry.id)) {
      knownIds.current.add(entry.id);
      alertedIds.current.add(entry.id);
      showAlert(entry);
    }
  }

  /** An urgent notification rings until it is cancelled. */
  function cancelAlert(entry: AlertedEntry): void {
    if (alertedIds.current.delete(entry.id)) {
      notifications.cancel(getNotificationId(entry)).catch(crashReporter.reportError);
    }
  }

  useRealtimeEvent('notification:new', ({ notificationId, type, bookingId, bookingKind }) => {
    // The alert of an earlier slot needs slotStart, which comes with the refetch that this event starts.
    if (type !== 'earlier_slot') {
      alertOnce({ id: notificationId, type, bookingId, bookingKind });
    }
  });

  const handleEntries = useEffectEvent((loadedEntries: Notification[]) => {
    if (!hasLoadedInbox.current) {
      hasLoadedInbox.current = true;
      loadedEntries.forEach(entry => knownIds.current.add(entry.id));
    }
    loadedEntries.filter(entry => entry.readAt).forEach(cancelAlert);
    loadedEntries
      .filter(entry => !entry.readAt)
      .reverse()
      .forEach(alertOnce);
  });
  useEffect(() => {
    if (entries) {
      handleEntries(entries);
    }
  }, [entries]);
}
