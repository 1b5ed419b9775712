import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../types';

interface PermissionHandler {
  check(): Promise<SystemStatus>;
  request(): Promise<SystemStatus>;
}

const statusBySystemStatus: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** The handler requests all of the platform's permissions, and reports the status of the first. */
function createHandler(byPlatform: Record<'android' | 'ios', Permission[]>): PermissionHandler {
  const listPermissions = (): Permission[] => byPlatform[Platform.OS === 'ios' ? 'ios' : 'android'];
  return {
    check: () => check(listPermissions()[0]),
    async request() {
      const requested = listPermissions();
      return (await requestMultiple(requested))[requested[0]];
    },
  };
}

const { ANDROID, IOS } = PERMISSIONS;

const handlers: Record<PermissionName, PermissionHandler> = {
  // Android requires both in one request. The coarse one alone is too imprecise for a pickup.
  location: createHandler({
    android: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    ios: [IOS.LOCATION_WHEN_IN_USE],
  }),
  camera: createHandler({ android: [ANDROID.CAMERA], ios: [IOS.CAMERA] }),
  // The system photo pickers run in another process and need no permission.
  photos: { check: async () => 'granted', request: async () => 'granted' },
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () => (await requestNotifications(['alert', 'sound'])).status,
  },
};

export const permissions: Permissions = {
  check: async name => statusBySystemStatus[await handlers[name].check()],
  request: async name => statusBySystemStatus[await handlers[name].request()],
  openSettings: () => openSettings('application'),
};
