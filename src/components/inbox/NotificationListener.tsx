import { type ReactElement, useEffect } from 'react';
import { useUser } from '../../contexts/UserContext';
import { usePermission } from '../../hooks/usePermission';
import { useAutomaticReadMarks } from './useAutomaticReadMarks';
import { useCurrentRoute } from './useCurrentRoute';
import { useNotificationAlerts } from './useNotificationAlerts';
import { useNotificationPresses } from './useNotificationPresses';
import { useOnDutyService } from './useOnDutyService';
import { useReminders } from './useReminders';

/** Asks for the permission when the user has just booked, and so has an answer to wait for. */
function usePermissionPrompt(): void {
  const hasJustBooked = useCurrentRoute().name === 'BookingSuccess';
  const { requestPermission } = usePermission('notifications');
  useEffect(() => {
    if (hasJustBooked) {
      requestPermission();
    }
  }, [hasJustBooked, requestPermission]);
}

function ReminderScheduler(): null {
  useReminders();
  return null;
}

/** Connects the inbox and the bookings to the phone's notifications. */
export function NotificationListener(): ReactElement | null {
  const { role } = useUser();
  useNotificationAlerts();
  useNotificationPresses();
  useAutomaticReadMarks();
  useOnDutyService();
  usePermissionPrompt();
  return role === 'client' || role === 'provider' ? <ReminderScheduler /> : null;
}
