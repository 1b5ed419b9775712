import { useQueryClient } from '@tanstack/react-query';
import { getGetMeQueryKey, type User } from '../services/api';

/** Returns a function that replaces the signed-in user with the one that a write returned. */
export function useStoreUser(): (user: User) => void {
  const queryClient = useQueryClient();
  return user => queryClient.setQueryData(getGetMeQueryKey(), user);
}
