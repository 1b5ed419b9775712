import type { LocalNotification, NotificationService } from '../../src/services/platform/types';

export interface MemoryNotifications extends NotificationService {
  shown: Map<string, LocalNotification>;
  scheduled: Map<string, LocalNotification & { timestamp: number }>;
  /** Acts as the user pressing a notification that has data. */
  press(data: Record<string, string>): void;
}

export function createMemoryNotifications(): MemoryNotifications {
  const shown: MemoryNotifications['shown'] = new Map();
  const scheduled: MemoryNotifications['scheduled'] = new Map();
  const pressListeners = new Set<(data: Record<string, string>) => void>();
  return {
    shown,
    scheduled,
    press: data => pressListeners.forEach(listener => listener(data)),
    async show(notification) {
      shown.set(notification.id, notification);
    },
    async schedule(notification, timestamp) {
      scheduled.set(notification.id, { ...notification, timestamp });
    },
    listScheduledIds: async () => [...scheduled.keys()],
    async cancel(id) {
      shown.delete(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      shown.clear();
      scheduled.clear();
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
