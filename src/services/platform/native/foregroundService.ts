import { AppState, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import type { ForegroundService, ForegroundTask } from '../types';
import { prepareChannel } from './notificationChannels';
import { createSerialQueue } from './serialQueue';
import WakeLock from './specs/NativeWakeLock';

const NOTIFICATION_ID = 'foreground-service';

/** AndroidManifest.xml declares both. Android 15 would stop a `dataSync` service after six hours. */
const serviceTypeByKind = {
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  connection: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
};

async function waitUntilForeground(): Promise<void> {
  if (AppState.currentState === 'active') {
    return;
  }
  await new Promise<void>(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

async function showServiceNotification({ kind, title, body }: ForegroundTask): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      ...(await prepareChannel('service')),
      asForegroundService: true,
      foregroundServiceTypes: [serviceTypeByKind[kind]],
      ongoing: true,
      autoCancel: false,
    },
  });
}

function createAndroidService(): ForegroundService {
  const enqueue = createSerialQueue();
  let latestRequestId = 0;
  let headlessTask = Promise.resolve();
  /** Defined while the service runs. */
  let finishHeadlessTask: (() => void) | undefined;

  // React Native runs JavaScript timers in the background only while a headless task is pending.
  notifee.registerForegroundService(() => headlessTask);

  async function startService(task: ForegroundTask): Promise<void> {
    if (!finishHeadlessTask) {
      headlessTask = new Promise(resolve => {
        finishHeadlessTask = resolve;
      });
    }
    await showServiceNotification(task);
    // A foreground service alone lets the CPU sleep, which stops the socket's heartbeat.
    WakeLock?.acquireLock();
  }

  async function stopService(): Promise<void> {
    if (finishHeadlessTask) {
      finishHeadlessTask();
      finishHeadlessTask = undefined;
      WakeLock?.releaseLock();
      await notifee.stopForegroundService();
    }
  }

  return {
    isSupported: true,
    async start(task) {
      const requestId = ++latestRequestId;
      // Android 12 and later refuse a start from the background, and can crash the app for it.
      await waitUntilForeground();
      if (requestId === latestRequestId) {
        await enqueue(() => startService(task));
      }
    },
    stop() {
      latestRequestId += 1;
      return enqueue(stopService);
    },
  };
}

export function createForegroundService(): ForegroundService {
  return Platform.OS === 'android'
    ? createAndroidService()
    : { isSupported: false, start: async () => {}, stop: async () => {} };
}
