import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';
import {
  type BookingConflict,
  getListSchedulesQueryKey,
  type HoursResult,
  type OpeningHours,
  saveHours,
  type Schedule,
  type SchedulePage,
} from '../services/api';
import { useInvalidatePaths } from './useInvalidatePaths';

/** The paths whose responses change with a provider's schedules, hours or blocked times. */
export const SCHEDULE_PATHS = [
  '/me/provider/schedules',
  '/me/provider/blocked-times',
  '/me/provider/dashboard',
];

/** Returns a function that caches the schedule that a write returned, so that the next edit starts from it. */
export function useStoreSchedule(): (schedule: Schedule) => void {
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  return saved => {
    queryClient.setQueryData<SchedulePage>(getListSchedulesQueryKey(), page => {
      const schedulesById = new Map(page?.items.map(schedule => [schedule.id, schedule]));
      return { items: [...schedulesById.set(saved.id, saved).values()], nextCursor: null };
    });
    void invalidatePaths(SCHEDULE_PATHS);
  };
}

export function useHoursMutation(
  scheduleId: string,
  onSaved: (conflicts: BookingConflict[]) => void,
): UseMutationResult<HoursResult, unknown, OpeningHours[]> {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const storeSchedule = useStoreSchedule();
  return useMutation({
    mutationFn: hours => saveHours({ scheduleId, hours }),
    onSuccess: ({ schedule, conflicts }) => {
      storeSchedule(schedule);
      showToast(t('common.saved'));
      onSaved(conflicts);
    },
  });
}
