import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';
import { type ApiError, type Booking, hasErrorStatus } from '../services/api';
import { BOOKING_PATHS } from '../services/realtime/invalidation';
import { formatStatus } from '../utils/bookingText';
import { useInvalidatePaths } from './useInvalidatePaths';
import { useStoreBooking } from './useStoreBooking';

/** A write that changes a booking's status. A conflict means that the shown booking is outdated, so it refetches. */
export function useBookingWrite<Input = void>(
  sendRequest: (input: Input) => Promise<Booking>,
): UseMutationResult<Booking, ApiError, Input> {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const storeBooking = useStoreBooking();
  const invalidatePaths = useInvalidatePaths();
  return useMutation({
    mutationFn: input => sendRequest(input),
    onSuccess(booking) {
      storeBooking(booking);
      const status = formatStatus(t, booking);
      showToast(t('booking.changed', { reference: booking.reference, status }));
    },
    onError(error) {
      if (hasErrorStatus(error, 409)) {
        void invalidatePaths(BOOKING_PATHS);
      }
    },
  });
}
