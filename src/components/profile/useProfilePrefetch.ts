import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getListAddressesQueryOptions, getListFamilyMembersQueryOptions } from '../../services/api';

/** Caches family members and addresses, so that they are readable offline without an earlier visit. */
export function useProfilePrefetch(): void {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline && !isRestoring) {
      // `static` sends no request for a list that is already cached.
      void queryClient.prefetchQuery({
        ...getListFamilyMembersQueryOptions(),
        staleTime: 'static',
      });
      void queryClient.prefetchQuery({ ...getListAddressesQueryOptions(), staleTime: 'static' });
    }
  }, [queryClient, isOnline, isRestoring]);
}
