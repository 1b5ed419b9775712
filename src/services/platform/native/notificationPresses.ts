import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit';
import type { NotificationService } from '../types';

type PressListener = (data: Record<string, string>) => void;

/** Starts receiving presses, and returns the function that subscribes to them. A press waits for a subscriber. */
export function registerPressHandlers(): NotificationService['subscribeToPresses'] {
  const listeners = new Set<PressListener>();
  let pendingPress: Notification | undefined;
  let launchPressLoaded: Promise<void> | undefined;

  function deliverPendingPress(): void {
    if (pendingPress && listeners.size > 0) {
      const data = (pendingPress.data ?? {}) as Record<string, string>;
      pendingPress = undefined;
      listeners.forEach(listener => listener(data));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pendingPress = detail.notification;
      await launchPressLoaded;
      deliverPendingPress();
    }
  }

  /** A cold start can report its press both here and as an event; pendingPress merges the two. */
  async function loadLaunchPress(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    pendingPress ??= launch?.notification;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    launchPressLoaded ??= loadLaunchPress();
    // Delivery is asynchronous, so every listener that mounts in the same commit gets the press.
    void launchPressLoaded.then(deliverPendingPress);
    return () => {
      listeners.delete(listener);
    };
  };
}
