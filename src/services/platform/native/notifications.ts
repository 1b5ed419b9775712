import notifee, { AlarmType, type Notification, TriggerType } from 'react-native-notify-kit';
import type { LocalNotification, NotificationService } from '../types';
import { prepareChannel } from './notificationChannels';
import { registerPressHandlers } from './notificationPresses';
import { createSerialQueue } from './serialQueue';

async function buildNotification({
  channel,
  ...content
}: LocalNotification): Promise<Notification> {
  return {
    ...content,
    // A looping sound stops when the notification is cancelled or the user opens the shade.
    android: { ...(await prepareChannel(channel)), loopSound: channel === 'urgent' },
    ios: { sound: 'default' },
  };
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await notifee.displayNotification(await buildNotification(notification));
}

async function scheduleNotification(
  notification: LocalNotification,
  timestamp: number,
): Promise<void> {
  await notifee.createTriggerNotification(await buildNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    // The app lacks the exact alarm permission of Android 12 and later. There the library sets
    // an inexact alarm, which also fires in Doze. It restores both kinds after a reboot.
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
}

export function createNotificationService(): NotificationService {
  // Building a notification is asynchronous, so without the queue a later cancel could overtake it.
  const enqueue = createSerialQueue();
  return {
    show: notification => enqueue(() => showNotification(notification)),
    schedule: (notification, timestamp) =>
      enqueue(() => scheduleNotification(notification, timestamp)),
    listScheduledIds: () => enqueue(() => notifee.getTriggerNotificationIds()),
    cancel: id => enqueue(() => notifee.cancelNotification(id)),
    cancelAll: () => enqueue(() => notifee.cancelAllNotifications()),
    subscribeToPresses: registerPressHandlers(),
  };
}
