import { openWebSocket } from '../../src/services/platform/openWebSocket';
import type { PlatformServices } from '../../src/services/platform/types';
import { BrowserCamera } from './BrowserCamera';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMap } from './BrowserMap';
import { browserFiles, browserPickers } from './files';
import { browserLocation, browserPermissions } from './location';
import { createMemoryNotifications } from './notifications';

/** Stand-ins for the native adapters, so that the app runs in a browser against the real server. */
export const browserServices: PlatformServices = {
  config: { apiUrl: `${window.location.origin}/api` },
  httpAdapter: 'xhr',
  openSocket: openWebSocket,
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  secureStorage: {
    read: async () => localStorage.getItem('tokens'),
    write: async value => localStorage.setItem('tokens', value),
    clear: async () => localStorage.removeItem('tokens'),
  },
  connectivity: {
    subscribe(listener) {
      const controller = new AbortController();
      for (const type of ['online', 'offline']) {
        window.addEventListener(type, () => listener(navigator.onLine), {
          signal: controller.signal,
        });
      }
      listener(navigator.onLine);
      return () => controller.abort();
    },
  },
  permissions: browserPermissions,
  location: browserLocation,
  pickers: browserPickers,
  files: browserFiles,
  notifications: createMemoryNotifications(),
  foregroundService: {
    isSupported: true,
    start: async task => console.info('foreground service started', task),
    stop: async () => console.info('foreground service stopped'),
  },
  externalApps: {
    callPhone: async phone => console.info('call', phone),
    openMap: async position => console.info('open map', position),
    shareText: async text => console.info('share', text),
  },
  crashReporter: {
    setUser: user => console.info('crash reporter user', user),
    reportError: console.error,
  },
  CameraView: BrowserCamera,
  DateTimePicker: BrowserDateTimePicker,
  MapView: BrowserMap,
};
