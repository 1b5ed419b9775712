import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Booking, rescheduleBooking } from '../services/api';
import {
  type FreeSlotsQuery,
  isSlotConflict,
  SLOT_PATHS,
  useFreeSlots,
  useResetSlots,
} from './useFreeSlots';
import { useInvalidatePaths } from './useInvalidatePaths';
import { useStoreBooking } from './useStoreBooking';

export interface Reschedule {
  slotStart?: string;
  /** True while slotStart is the slot of an earlier-slot alert, which needs no picker. */
  isOffer: boolean;
  slotsQuery: FreeSlotsQuery;
  /** The slot of the last submission. */
  submittedSlotStart?: string;
  error: unknown;
  isSubmitting: boolean;
  selectSlot(slotStart: string | undefined): void;
  submit(): void;
}

/** An alert stays in the inbox after its slot has passed or the appointment has moved. */
function isStillEarlier(slotStart: string | undefined, booking: Booking): boolean {
  if (!slotStart || !booking.slotStart) {
    return false;
  }
  return (
    Date.now() < Date.parse(slotStart) && Date.parse(slotStart) < Date.parse(booking.slotStart)
  );
}

export function useReschedule(
  booking: Booking,
  providerId: string,
  offeredSlotStart: string | undefined,
  onRescheduled: () => void,
): Reschedule {
  const [isOffer, setIsOffer] = useState(() => isStillEarlier(offeredSlotStart, booking));
  const [slotStart, setSlotStart] = useState(isOffer ? offeredSlotStart : undefined);
  const slotsQuery = useFreeSlots(providerId, booking.scheduleId, !isOffer);
  const resetSlots = useResetSlots(providerId);
  const invalidatePaths = useInvalidatePaths();
  const storeBooking = useStoreBooking();

  function showPicker(selectedStart?: string): void {
    setIsOffer(false);
    setSlotStart(selectedStart);
  }

  const mutation = useMutation({
    mutationFn: (newStart: string) => rescheduleBooking(booking.id, { slotStart: newStart }),
    onSuccess: rescheduledBooking => {
      storeBooking(rescheduledBooking);
      void invalidatePaths(SLOT_PATHS);
    },
    onError: error => {
      if (isSlotConflict(error)) {
        resetSlots();
        showPicker();
      }
    },
  });

  return {
    slotStart,
    isOffer,
    slotsQuery,
    submittedSlotStart: mutation.variables,
    error: mutation.error,
    isSubmitting: mutation.isPending || mutation.isSuccess,
    selectSlot(selectedStart) {
      showPicker(selectedStart);
      if (mutation.isError) {
        mutation.reset();
      }
    },
    submit: () => slotStart && mutation.mutate(slotStart, { onSuccess: onRescheduled }),
  };
}
