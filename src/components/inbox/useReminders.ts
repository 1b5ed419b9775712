import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useUser } from '../../contexts/UserContext';
import { type Formatter, useFormatter } from '../../hooks/useFormatter';
import { usePermission } from '../../hooks/usePermission';
import {
  type Booking,
  type BookingPage,
  getListBookingsQueryKey,
  listBookings,
  type ListBookingsParams,
} from '../../services/api';
import type { LocalNotification } from '../../services/platform/types';
import { useAppSelector } from '../../store';
import { isReminderId, listReminders, type Reminder } from '../../utils/reminders';

/** Selected by state, because an appointment leaves the Upcoming tab while its ride runs. */
const ACCEPTED_BOOKINGS: ListBookingsParams = { as: 'client', state: 'accepted', limit: 100 };

/** Joins all pages into one, the shape that findListedBooking reads under this query key. */
async function listAcceptedBookings(signal: AbortSignal): Promise<BookingPage> {
  const items: Booking[] = [];
  let cursor: string | undefined;
  do {
    const page = await listBookings({ ...ACCEPTED_BOOKINGS, cursor }, undefined, signal);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { items, nextCursor: null };
}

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
  const { role } = useUser();
  const leadMinutes = useAppSelector(state => state.preferences.reminderLeadMinutes);
  // Reminders are scheduled again once the permission is granted.
  const { status: permissionStatus } = usePermission('notifications');
  const bookings = useQuery({
    queryKey: [...getListBookingsQueryKey(ACCEPTED_BOOKINGS), 'reminders'],
    queryFn: ({ signal }) => listAcceptedBookings(signal),
    enabled: role === 'client' || role === 'provider',
  }).data?.items;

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
