import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { usePermission } from '../../hooks/usePermission';
import { savePresence } from '../../services/api';
import { JOB_PATHS, storeDevicePosition, storePresence } from './driverQueries';

export interface OnlineSwitch {
  setOnline(isOnline: boolean): void;
  isPending: boolean;
  error: unknown;
}

/** Going online needs a position. Without one the switch stays off, and DriverNotices says why. */
export function useOnlineSwitch(): OnlineSwitch {
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  const { requestPosition } = useCurrentPosition();
  const { requestPermission: requestNotifications } = usePermission('notifications');

  async function goOnline(): Promise<void> {
    const position = await requestPosition();
    await queryClient.invalidateQueries({ queryKey: ['permission'] });
    storeDevicePosition(queryClient, position);
    if (position) {
      storePresence(queryClient, await savePresence({ isOnline: true, ...position }));
      requestNotifications();
    }
  }

  async function goOffline(): Promise<void> {
    storePresence(queryClient, await savePresence({ isOnline: false }));
    void invalidatePaths(JOB_PATHS);
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: (isOnline: boolean) => (isOnline ? goOnline() : goOffline()),
  });
  return { setOnline: mutate, isPending, error };
}
