import { createContext, useContext } from 'react';
import type { User, UserProvider } from '../services/api';

/** Provided above the root gate, so a signed-in screen unmounts before it could read null. */
export const UserContext = createContext<User | null>(null);

export function useOptionalUser(): User | null {
  return useContext(UserContext);
}

export function useUser(): User {
  const user = useOptionalUser();
  if (!user) {
    throw new Error('useUser must be called in a signed-in screen');
  }
  return user;
}

export function useOwnProvider(): UserProvider {
  const { provider } = useUser();
  if (!provider) {
    throw new Error("useOwnProvider must be called in a provider's screen");
  }
  return provider;
}
