import { type QueryClient, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  getGetPresenceQueryKey,
  type Job,
  type JobOffer,
  type JobPage,
  type Presence,
  useGetPresence,
  useListJobs,
  useListOffers,
} from '../../services/api';
import type { Coordinates } from '../../services/platform/types';
import type { QueryState } from '../common';

export const JOB_PATHS = ['/me/driver/offers', '/me/driver/jobs'];
export const OFFER_DURATION_MS = 60_000;

const DEVICE_POSITION_KEY = ['devicePosition'];
const RETRY_INTERVAL_MS = 5_000;

/** A driver must not miss an offer or a job because one request failed. */
const retryUntilLoaded = {
  query: {
    refetchInterval: ({ state }: { state: { error: unknown } }) =>
      state.error ? RETRY_INTERVAL_MS : false,
  },
};

/** Converts a server instant to this phone's clock, which may be wrong. */
function toDeviceTime(instant: string, serverTime: string, receivedAt: number): number {
  return receivedAt + Date.parse(instant) - Date.parse(serverTime);
}

/** Returns whether deadline is in the future, and renders again when it passes. */
function useIsBefore(deadline: number): boolean {
  const [passedDeadline, setPassedDeadline] = useState(0);
  useEffect(() => {
    if (deadline > 0) {
      const timer = setTimeout(() => setPassedDeadline(deadline), deadline - Date.now());
      return () => clearTimeout(timer);
    }
  }, [deadline]);
  return deadline !== passedDeadline && Date.now() < deadline;
}

interface DriverPresence {
  query: QueryState<Presence>;
  /** `unreachable`: the switch is on, but the server's last position is too old for offers. */
  status: 'offline' | 'online' | 'unreachable';
  /** On this phone's clock; 0 while the switch is off. */
  onlineUntil: number;
}

export function usePresence(): DriverPresence {
  const query = useGetPresence(retryUntilLoaded);
  const { data, dataUpdatedAt } = query;
  const onlineUntil = data?.onlineUntil
    ? toDeviceTime(data.onlineUntil, data.serverTime, dataUpdatedAt)
    : 0;
  const switchedOnStatus = useIsBefore(onlineUntil) ? 'online' : 'unreachable';
  return { query, onlineUntil, status: data?.isOnline ? switchedOnStatus : 'offline' };
}

/** Keeps the later of two answers, so that a slow position response cannot undo the switch. */
export function storePresence(queryClient: QueryClient, presence: Presence): void {
  queryClient.setQueryData<Presence>(getGetPresenceQueryKey(), stored =>
    stored && Date.parse(stored.serverTime) > Date.parse(presence.serverTime)
      ? undefined
      : presence,
  );
}

export interface OpenOffer extends JobOffer {
  /** expiresAt on this phone's clock. */
  deadline: number;
}

export function useOffer(): { offer?: OpenOffer; loadedAt: number } {
  const { data, dataUpdatedAt } = useListOffers(retryUntilLoaded);
  const offer = data?.items[0];
  const deadline = offer ? toDeviceTime(offer.expiresAt, data.serverTime, dataUpdatedAt) : 0;
  const isOpen = useIsBefore(deadline);
  return { offer: offer && isOpen ? { ...offer, deadline } : undefined, loadedAt: dataUpdatedAt };
}

export function useActiveJob(): { job?: Job; query: QueryState<JobPage> } {
  const query = useListJobs({ tab: 'active' }, retryUntilLoaded);
  return { job: query.data?.items[0], query };
}

/** Returns the last position that DriverListener received, or null after the phone failed to find one. */
export function useDevicePosition(): Coordinates | null | undefined {
  return useQuery<Coordinates | null>({ queryKey: DEVICE_POSITION_KEY, queryFn: skipToken }).data;
}

export function storeDevicePosition(queryClient: QueryClient, position: Coordinates | null): void {
  queryClient.setQueryData(DEVICE_POSITION_KEY, position);
}
