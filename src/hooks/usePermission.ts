import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/RuntimeContext';
import type { PermissionName, PermissionStatus } from '../services/platform/types';

interface Permission {
  /** Undefined until it is known. It is read again when the user returns from the system settings. */
  status?: PermissionStatus;
  requestPermission(): void;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const { data: checkedStatus, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.check(name),
  });
  const { data: requestedStatus, mutate: requestPermission } = useMutation({
    mutationFn: () => permissions.request(name),
    onSuccess: () => refetch(),
  });
  // Android reports `blocked` only as the result of a request.
  const isBlocked = checkedStatus === 'denied' && requestedStatus === 'blocked';
  return { status: isBlocked ? 'blocked' : checkedStatus, requestPermission };
}
