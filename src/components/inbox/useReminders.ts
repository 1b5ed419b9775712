import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { type Formatter, useFormatter } from '../../hooks/useFormatter';
import { usePermission } from '../../hooks/usePermission';
import type { LocalNotification } from '../../services/platform/types';
import { useAppSelector } from '../../store';
import { isReminderId, listReminders, type Reminder } from '../../utils/reminders';
import { useOpenBookings } from './useOpenBookings';

/** The text is written days before it is shown, so it has no relative date. */
function toNotification(reminder: Reminder, t: TFunction, formatter: Formatter): LocalNotification {
  return {
    id: reminder.id,
    channel: 'reminders',
    title: t('inbox.reminder.title'),
    body: t('inbox.reminder.body', {
      date: formatter.formatDate(reminder.slotStart),
      time: formatter.formatTime(reminder.slotStart),
    }),
    data: { source: 'reminder', bookingId: reminder.bookingId },
  };
}

/** Keeps the phone's scheduled reminders equal to the last known bookings. Until they load, it changes nothing. */
export function useReminders(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { store, services } = useRuntime();
  const { notifications, crashReporter } = services;
  const leadMinutes = useAppSelector(state => state.preferences.reminderLeadMinutes);
  // Reminders are scheduled again once the permission is granted.
  const { status: permissionStatus } = usePermission('notifications');
  const bookings = useOpenBookings();

  useEffect(() => {
    if (!bookings) {
      return;
    }
    const reminders = listReminders(bookings, leadMinutes, Date.now());
    let isCurrent = true;
    async function reconcileReminders(): Promise<void> {
      const obsoleteIds = (await notifications.listScheduledIds()).filter(
        id => isReminderId(id) && !reminders.some(reminder => reminder.id === id),
      );
      if (isCurrent) {
        await Promise.all([
          ...obsoleteIds.map(id => notifications.cancel(id)),
          ...reminders.map(reminder =>
            notifications.schedule(toNotification(reminder, t, formatter), reminder.timestamp),
          ),
        ]);
      }
    }
    reconcileReminders().catch(crashReporter.reportError);
    return () => {
      isCurrent = false;
    };
  }, [bookings, leadMinutes, permissionStatus, t, formatter, notifications, crashReporter]);

  // A suspension cancels the user's bookings, and unmounts this hook before it can read them again.
  useEffect(
    () => () => {
      if (store.getState().auth.user?.status === 'suspended') {
        notifications.cancelAll().catch(crashReporter.reportError);
      }
    },
    [store, notifications, crashReporter],
  );
}
