import type { User } from '../../src/services/api';
import type {
  PermissionName,
  PermissionStatus,
  PlatformServices,
} from '../../src/services/platform/types';
import type { RootState } from '../../src/store';
import { createMemoryNotifications, type MemoryNotifications } from '../stand-ins/notifications';
import { sampleDocumentUri } from '../stand-ins/sampleDocument';
import type { FakeApi, NetworkMode } from './FakeApi';

export interface DeviceSetup {
  /** The signed-in user. The app starts signed out without one. */
  user?: User;
  /** What an earlier run left in the persisted store. */
  storedState?: { [Slice in keyof RootState]?: Partial<RootState[Slice]> };
  /** A permission that is not listed is granted. */
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
}

type FakedService =
  | 'config'
  | 'httpAdapter'
  | 'storage'
  | 'secureStorage'
  | 'connectivity'
  | 'permissions'
  | 'location'
  | 'pickers'
  | 'files';

interface FakeDevice {
  services: Pick<PlatformServices, FakedService> & { notifications: MemoryNotifications };
  setNetworkMode(mode: NetworkMode): void;
}

export const fakePosition = { lat: 8.99, lng: 38.8 };

/** Returns the part of a device that screen tests and the fake preview share: it talks only to api. */
export function createFakeDevice(
  api: FakeApi,
  { user, storedState, permissions }: DeviceSetup,
): FakeDevice {
  const values = new Map<string, string>();
  const slices = Object.entries({ auth: { user: user ?? null }, ...storedState });
  values.set(
    'persist:root',
    JSON.stringify(
      Object.fromEntries(slices.map(([name, slice]) => [name, JSON.stringify(slice)])),
    ),
  );
  if (user) {
    api.state.user = { ...user };
    values.set(
      'tokens',
      JSON.stringify({ accessToken: 'access-token', refreshToken: 'refresh-token' }),
    );
  }
  const storage: PlatformServices['storage'] = {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const getPermission = async (name: PermissionName): Promise<PermissionStatus> =>
    permissions?.[name] ?? 'granted';

  return {
    setNetworkMode(mode) {
      api.networkMode = mode;
      connectivityListeners.forEach(listener => listener(mode !== 'offline'));
    },
    services: {
      config: { apiUrl: '' },
      httpAdapter: api.httpAdapter,
      storage,
      secureStorage: {
        read: () => storage.getItem('tokens'),
        write: value => storage.setItem('tokens', value),
        clear: () => storage.removeItem('tokens'),
      },
      connectivity: {
        subscribe(listener) {
          connectivityListeners.add(listener);
          listener(api.networkMode !== 'offline');
          return () => connectivityListeners.delete(listener);
        },
      },
      permissions: {
        check: getPermission,
        request: getPermission,
        openSettings: () => Promise.resolve(),
      },
      location: {
        getCurrentPosition: async () => fakePosition,
        watchPosition(onPosition) {
          const timer = setTimeout(() => onPosition(fakePosition), 0);
          return () => clearTimeout(timer);
        },
      },
      pickers: {
        pickPhoto: async () => ({
          uri: sampleDocumentUri,
          name: 'photo.jpg',
          contentType: 'image/jpeg',
        }),
        pickDocument: async kind =>
          kind === 'pdf'
            ? { uri: sampleDocumentUri, name: 'result.pdf', contentType: 'application/pdf' }
            : { uri: sampleDocumentUri, name: 'stock.csv', contentType: 'text/csv' },
      },
      files: {
        ...api.transfers,
        exists: async () => true,
        open: () => Promise.resolve(),
        clearCache: () => Promise.resolve(),
      },
      notifications: createMemoryNotifications(),
    },
  };
}
