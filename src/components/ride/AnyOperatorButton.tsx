import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useStoreBooking } from '../../hooks/useStoreBooking';
import { type Booking, changeBookingState, createBooking } from '../../services/api';
import { Button } from '../common';

/** Repeats a failed ambulance request without its chosen operator, whose fleet is all that Retry asks. */
export function AnyOperatorButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useAlerts();
  const storeBooking = useStoreBooking();
  const request = useCreateMutation(createBooking, {
    onError: showError,
    onSuccess: successor => {
      if (booking.allowedActions.includes('cancel')) {
        // If this fails, the replaced request expires by itself.
        changeBookingState(booking.id, { state: 'cancelled' }).catch(() => undefined);
      }
      storeBooking(successor);
      navigation.dispatch(StackActions.replace('RideTracking', { bookingId: successor.id }));
    },
  });
  return (
    <Button
      flex={1}
      label={t('ride.ambulance.askAnyOperator')}
      isBusy={request.isPending}
      onPress={() => request.mutate({ kind: 'ambulance', ...booking.ambulance })}
    />
  );
}
