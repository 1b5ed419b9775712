import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { useAlerts } from '../../contexts/AlertContext';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { changeBookingState, changeRideState } from '../../services/api';
import { BOOKING_PATHS } from '../../services/realtime/invalidation';
import type { BookingWithRide } from '../../utils/rideStatus';

/** Cancels a passenger ride, or an ambulance with its booking. A delivery is cancelled from its order. */
export function CancelRideButton({ booking }: { booking: BookingWithRide }): ReactElement | null {
  const { t } = useTranslation();
  const { confirm, showError } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  const isAmbulance = booking.kind === 'ambulance';
  const cancellation = useMutation<unknown>({
    mutationFn: () =>
      isAmbulance
        ? changeBookingState(booking.id, { state: 'cancelled' })
        : changeRideState(booking.ride.id, { state: 'cancelled' }),
    onError: showError,
    onSettled: () => invalidatePaths(BOOKING_PATHS),
  });
  const { allowedActions } = isAmbulance ? booking : booking.ride;
  if (booking.viewer !== 'client' || !allowedActions.includes('cancel')) {
    return null;
  }
  const subject = isAmbulance ? 'request' : 'ride';
  const label = t(`ride.cancel.${subject}`);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`ride.cancel.${subject}Question`),
      message: t(`ride.cancel.${subject}Message`),
      confirmLabel: label,
      cancelLabel: t('ride.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate();
    }
  }

  return (
    <Button
      variant="dangerText"
      label={label}
      isBusy={cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}
