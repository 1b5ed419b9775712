import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { type ApiError, getListSlotsQueryKey, hasErrorCode, useListSlots } from '../services/api';
import { addDays, getToday } from '../utils/calendar';
import { BOOKABLE_DAY_COUNT, groupSlotStartsByDate, type SlotStartsByDate } from '../utils/slots';
import { useInvalidatePaths } from './useInvalidatePaths';

const SLOT_CACHE_MAX_AGE_MS = 60_000;

/** The paths whose responses hold free slots. */
export const SLOT_PATHS = ['/providers', '/me/favorites'];

export type FreeSlotsQuery = UseQueryResult<SlotStartsByDate, ApiError>;

/** Reads all bookable days of a schedule in one request, so that changing the day needs no network. */
export function useFreeSlots(
  providerId: string,
  scheduleId: string | undefined,
  isEnabled: boolean,
): FreeSlotsQuery {
  const fromDate = getToday();
  return useListSlots<SlotStartsByDate, ApiError>(
    providerId,
    { scheduleId, fromDate, toDate: addDays(fromDate, BOOKABLE_DAY_COUNT) },
    {
      query: {
        enabled: isEnabled && scheduleId !== undefined,
        gcTime: SLOT_CACHE_MAX_AGE_MS,
        select: groupSlotStartsByDate,
      },
    },
  );
}

/** Returns a function that discards a provider's cached slots, so that a lost slot is not offered again. */
export function useResetSlots(providerId: string): () => void {
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  return () => {
    void queryClient.resetQueries({ queryKey: getListSlotsQueryKey(providerId) });
    void invalidatePaths(SLOT_PATHS);
  };
}

export function isSlotConflict(error: unknown): boolean {
  return hasErrorCode(error, 'slot_taken') || hasErrorCode(error, 'slot_unavailable');
}
