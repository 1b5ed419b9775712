import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { RuntimeContext } from '../../contexts/RuntimeContext';
import { UserContext } from '../../contexts/UserContext';
import { CACHE_MAX_AGE_MS, shouldPersistQuery } from '../../services/api/queryClient';
import type { PlatformServices } from '../../services/platform/types';
import { createRuntime } from '../../services/runtime';
import { useAppSelector } from '../../store';

/** Creates the runtime, and renders its children once the stored state and the tokens are loaded. */
export function RuntimeProvider({
  services,
  children,
}: {
  services: PlatformServices;
  children: ReactNode;
}): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  const persistOptions = {
    persister: runtime.queryPersister,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <PersistGate persistor={runtime.storePersistor} onBeforeLift={runtime.restoreSession}>
          <PersistQueryClientProvider client={runtime.queryClient} persistOptions={persistOptions}>
            <StoredUserProvider>{children}</StoredUserProvider>
          </PersistQueryClientProvider>
        </PersistGate>
      </StoreProvider>
    </RuntimeContext>
  );
}

function StoredUserProvider({ children }: { children: ReactNode }): ReactElement {
  const user = useAppSelector(state => state.auth.user);
  return <UserContext value={user}>{children}</UserContext>;
}
