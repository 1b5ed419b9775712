import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { type Persistor, persistStore } from 'redux-persist';
import { type AppStore, createStore } from '../store';
import { sessionRevoked, signedOut, userLoaded } from '../store/authSlice';
import { applyLanguage } from '../translations';
import { getGetMeQueryOptions, logout, refreshSession, type Session } from './api';
import { serializeCache } from './api/cacheSerializer';
import { createFileTransfer, type FileTransfer } from './api/fileTransfer';
import { configureHttpClient } from './api/httpClient';
import { createQueryClient } from './api/queryClient';
import { TokenManager } from './api/TokenManager';
import type { PlatformServices } from './platform/types';
import { RealtimeClient } from './realtime/RealtimeClient';

/** The objects that live as long as the app. */
export interface Runtime {
  services: PlatformServices;
  store: AppStore;
  storePersistor: Persistor;
  queryClient: QueryClient;
  queryPersister: Persister;
  realtime: RealtimeClient;
  fileTransfer: FileTransfer;
  /** Loads the tokens. Call it once the store is rehydrated. */
  restoreSession(): Promise<void>;
  signIn(session: Session): Promise<void>;
  /** Works offline too, and leaves none of the user's data on the device. */
  signOut(): Promise<void>;
}

export function createRuntime(services: PlatformServices): Runtime {
  const store = createStore(services.storage);
  store.subscribe(() => applyLanguage(store.getState().preferences.language));
  const storePersistor = persistStore(store);
  const queryClient = createQueryClient();
  const queryPersister = createAsyncStoragePersister({
    storage: services.storage,
    key: 'queries',
    serialize: serializeCache,
  });
  const tokens = new TokenManager({
    secureStorage: services.secureStorage,
    requestTokens: (refreshToken, idempotencyKey) =>
      refreshSession({ refreshToken }, { idempotencyKey }),
    onRevoked() {
      void purgeUserData();
      store.dispatch(sessionRevoked());
    },
  });
  configureHttpClient(services, tokens);

  async function purgeUserData(): Promise<void> {
    store.dispatch(signedOut());
    queryClient.clear();
    await Promise.allSettled([
      tokens.clear(),
      storePersistor.flush(),
      queryPersister.removeClient(),
      services.foregroundService.stop(),
      services.notifications.cancelAll(),
      services.files.clearCache(),
    ]);
  }

  /** A refused handshake exposes no status, so an HTTP request refreshes an expired token first. */
  async function getAcceptedAccessToken(): Promise<string> {
    await queryClient.fetchQuery(getGetMeQueryOptions());
    return tokens.getTokens()?.accessToken ?? '';
  }

  return {
    services,
    store,
    storePersistor,
    queryClient,
    queryPersister,
    fileTransfer: createFileTransfer(services, tokens),
    realtime: new RealtimeClient({
      url: `${services.config.apiUrl.replace(/^http/, 'ws')}/ws`,
      openSocket: services.openSocket,
      getAccessToken: getAcceptedAccessToken,
    }),
    async restoreSession() {
      await tokens.restore().catch(services.crashReporter.reportError);
      // The iOS keychain survives a reinstall, and the Android keystore can lose its key.
      if (Boolean(tokens.getTokens()) !== Boolean(store.getState().auth.user)) {
        await purgeUserData();
      }
    },
    async signIn(session) {
      queryClient.clear();
      await tokens.save(session);
      store.dispatch(userLoaded(session.user));
    },
    async signOut() {
      const refreshToken = tokens.getTokens()?.refreshToken;
      await purgeUserData();
      if (refreshToken) {
        // Offline, the server's session expires by itself.
        await logout({ refreshToken }).catch(() => undefined);
      }
    },
  };
}
