import { useEffect } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { useUser } from '../../contexts/UserContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useGetMe, useUpdateMe } from '../../services/api';
import { useAppDispatch } from '../../store';
import { userLoaded } from '../../store/authSlice';

/** Keeps the stored user, the profile's language and the crash reporter's user current. */
export function AccountListener(): null {
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const { id, role, language: profileLanguage } = useUser();
  const language = useLanguage();
  const isOnline = useIsOnline();
  // Opening the socket fetches this query.
  const userQuery = useGetMe({ query: { refetchOnMount: false } });
  const { data: loadedUser, dataUpdatedAt, isFetchedAfterMount, isSuccess, refetch } = userQuery;
  const { mutate: updateMe } = useUpdateMe({ mutation: { onSuccess: () => refetch() } });

  useEffect(() => {
    if (isFetchedAfterMount && isSuccess) {
      dispatch(userLoaded(loadedUser));
    }
  }, [dispatch, isFetchedAfterMount, isSuccess, loadedUser, dataUpdatedAt]);

  useEffect(() => {
    if (isOnline && language !== profileLanguage) {
      updateMe({ data: { language } });
    }
  }, [isOnline, language, profileLanguage, updateMe]);

  useEffect(() => {
    crashReporter.setUser({ id, role });
    return () => crashReporter.setUser(null);
  }, [crashReporter, id, role]);
  return null;
}
