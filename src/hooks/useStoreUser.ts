import { useQueryClient } from '@tanstack/react-query';
import { getGetMeQueryKey, type User } from '../services/api';
import { useAppDispatch } from '../store';
import { userLoaded } from '../store/authSlice';

/** Returns a function that replaces the signed-in user with the one that a write returned. */
export function useStoreUser(): (user: User) => Promise<void> {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  return async user => {
    // A slower GET /me from before the write would restore the previous values.
    await queryClient.cancelQueries({ queryKey: getGetMeQueryKey() });
    queryClient.setQueryData(getGetMeQueryKey(), user);
    dispatch(userLoaded(user));
  };
}
