import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';
import { ApiError, type Booking, type BookingInput, createBooking } from '../services/api';
import { matchesBookingInput } from '../utils/bookingInput';
import { type CreateMutationOptions, useCreateMutation } from './useCreateMutation';
import { useStoreBooking } from './useStoreBooking';

/**
 * Submits a booking form. When an unanswered attempt was stored without the user's later edits, it offers
 * that booking and fails, so that the form keeps the edits. The next submit then creates a second booking.
 */
export function useSubmitBooking<Input extends BookingInput = BookingInput>(
  options: Omit<CreateMutationOptions<Input, Booking>, 'reconcile'>,
): UseMutationResult<Booking, ApiError, Input> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useAlerts();
  const storeBooking = useStoreBooking();

  async function offerBooking({ id: bookingId, kind, reference }: Booking): Promise<void> {
    const isConfirmed = await confirm({
      title: t('booking.alreadySent.title'),
      message: t('booking.alreadySent.message', { reference }),
      confirmLabel: t('booking.alreadySent.view'),
      cancelLabel: t('common.close'),
    });
    if (isConfirmed) {
      navigation.navigate(kind === 'ambulance' ? 'RideTracking' : 'BookingDetail', { bookingId });
    }
  }

  return useCreateMutation<Input, Booking>(createBooking, {
    ...options,
    async reconcile(booking, input) {
      if (matchesBookingInput(booking, input)) {
        return booking;
      }
      storeBooking(booking);
      void offerBooking(booking);
      const { reference } = booking;
      throw new ApiError(409, 'already_created', `booking ${reference} has an earlier input`, {
        reference,
      });
    },
  });
}
