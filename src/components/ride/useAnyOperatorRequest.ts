import type { UseMutationResult } from '@tanstack/react-query';
import { useAlerts } from '../../contexts/AlertContext';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useStoreBooking } from '../../hooks/useStoreBooking';
import { type ApiError, type Booking, changeBookingState, createBooking } from '../../services/api';

/** Repeats a failed ambulance request without its chosen operator, whose fleet is all that Retry asks. */
export function useAnyOperatorRequest(
  booking: Booking,
): UseMutationResult<Booking, ApiError, void> {
  const replaceScreen = useReplaceScreen();
  const { showError } = useAlerts();
  const storeBooking = useStoreBooking();
  return useCreateMutation<void, Booking>(
    (_, options) => createBooking({ kind: 'ambulance', ...booking.ambulance }, options),
    {
      onError: showError,
      onSuccess: successor => {
        if (booking.allowedActions.includes('cancel')) {
          // If this fails, the replaced request expires by itself.
          changeBookingState(booking.id, { state: 'cancelled' }).catch(() => undefined);
        }
        storeBooking(successor);
        replaceScreen('RideTracking', { bookingId: successor.id });
      },
    },
  );
}
