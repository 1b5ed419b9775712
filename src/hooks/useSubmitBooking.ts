import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useAlerts } from '../contexts/AlertContext';
import { ApiError, type Booking, type BookingInput, createBooking } from '../services/api';
import type { RootState } from '../store';
import { bookingKeyRemoved, bookingKeySet } from '../store/bookingKeysSlice';
import { matchesBookingInput } from '../utils/bookingInput';
import { isFinished } from '../utils/bookingStatus';
import { createRandomId } from '../utils/randomId';
import { useStoreBooking } from './useStoreBooking';

/** Each provider has its own form, except that all ambulance operators share one. */
function getFormId({ kind, providerId }: BookingInput): string {
  return kind === 'ambulance' ? kind : `${kind}:${providerId}`;
}

/** An old idempotencyKey can name a finished booking, whose id then serves as the key of the new one. */
async function createOpenBooking(input: BookingInput, idempotencyKey: string): Promise<Booking> {
  const booking = await createBooking(input, { idempotencyKey });
  return isFinished(booking) ? createOpenBooking(input, booking.id) : booking;
}

/**
 * Submits a booking form, whose Idempotency-Key outlives the screen and a restart until a booking is returned.
 * When an unanswered attempt was stored without the user's later edits, it offers that booking and fails,
 * so that the form keeps the edits. The next submit then creates a second booking.
 */
export function useSubmitBooking<Input extends BookingInput = BookingInput>(
  options: Omit<UseMutationOptions<Booking, ApiError, Input>, 'mutationFn'>,
): UseMutationResult<Booking, ApiError, Input> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useAlerts();
  const store = useStore<RootState>();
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

  async function sendAttempt(input: Input): Promise<Booking> {
    const formId = getFormId(input);
    const earlierKey = store.getState().bookingKeys[formId];
    const idempotencyKey = earlierKey ?? createRandomId();
    store.dispatch(bookingKeySet({ formId, idempotencyKey }));
    const booking = await createOpenBooking(input, idempotencyKey);
    store.dispatch(bookingKeyRemoved(formId));
    storeBooking(booking);
    if (!earlierKey || matchesBookingInput(booking, input)) {
      return booking;
    }
    void offerBooking(booking);
    const { reference } = booking;
    throw new ApiError(409, 'already_created', `booking ${reference} has an earlier input`, {
      reference,
    });
  }

  return useMutation({ ...options, mutationFn: sendAttempt });
}
