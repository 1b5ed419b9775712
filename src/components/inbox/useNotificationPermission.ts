import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/RuntimeContext';
import type { PermissionStatus } from '../../services/platform/types';

interface NotificationPermission {
  /** Undefined until it is known. It is read again when the user returns from the system settings. */
  status?: PermissionStatus;
  requestPermission(): void;
}

export function useNotificationPermission(): NotificationPermission {
  const { permissions } = useServices();
  const { data: checkedStatus, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => permissions.check('notifications'),
  });
  const { data: requestedStatus, mutate: requestPermission } = useMutation({
    mutationFn: () => permissions.request('notifications'),
    onSuccess: () => refetch(),
  });
  // Android reports `blocked` only as the result of a request.
  const isBlocked = checkedStatus === 'denied' && requestedStatus === 'blocked';
  return { status: isBlocked ? 'blocked' : checkedStatus, requestPermission };
}
