import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { type PositionStatus, useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { usePermission } from '../../hooks/usePermission';
import { savePresence } from '../../services/api';
import {
  JOB_PATHS,
  storeDevicePosition,
  storePresence,
  useOffer,
  usePresence,
} from './driverQueries';

export interface OnlineSwitch {
  setOnline(isOnline: boolean): void;
  isPending: boolean;
  error: unknown;
  /** The result of locating for the last attempt to go online. */
  positionStatus: PositionStatus;
}

/** Going online needs a position. Without one the switch stays off, and DriverNotices says why. */
export function useOnlineSwitch(): OnlineSwitch {
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  const presence = usePresence().query.data;
  const { status: positionStatus, requestPosition } = useCurrentPosition();
  const { requestPermission: requestNotifications } = usePermission('notifications');

  async function goOnline(): Promise<void> {
    const position = await requestPosition();
    await queryClient.invalidateQueries({ queryKey: ['permission'] });
    if (position) {
      storeDevicePosition(queryClient, position);
      storePresence(queryClient, await savePresence({ isOnline: true, ...position }));
      requestNotifications();
    }
  }

  async function goOffline(): Promise<void> {
    storePresence(queryClient, await savePresence({ isOnline: false }));
    void invalidatePaths(JOB_PATHS);
  }

  const { mutate, isPending, error, variables, reset } = useMutation({
    mutationFn: (isOnline: boolean) => (isOnline ? goOnline() : goOffline()),
    onError() {
      // The server may have stored a request whose response was lost.
      void invalidatePaths(['/me/driver/']);
    },
  });

  const isErrorObsolete = error !== null && variables === presence?.isOnline;
  useEffect(() => {
    if (isErrorObsolete) {
      reset();
    }
  }, [isErrorObsolete, reset]);

  // On a small phone an earlier error would take half of the panel's height for the whole job.
  const offeredRideId = useOffer().offer?.rideId;
  const clearError = useEffectEvent(() => {
    if (error) {
      reset();
    }
  });
  useEffect(() => {
    if (offeredRideId) {
      clearError();
    }
  }, [offeredRideId]);

  return { setOnline: mutate, isPending, error, positionStatus };
}
