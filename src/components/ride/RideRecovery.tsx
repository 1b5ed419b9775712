import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useFormatter } from '../../hooks/useFormatter';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useStoreBooking } from '../../hooks/useStoreBooking';
import { type Booking, retryRide, useSwitchToPickup } from '../../services/api';
import { type BookingWithRide, hasAmbulanceOperator } from '../../utils/rideStatus';
import { Button, EmergencyCallButton, ErrorNotice, Row, Stack } from '../common';
import { ProviderContact } from './ProviderContact';
import { useAnyOperatorRequest } from './useAnyOperatorRequest';
import { useOpenBookingDetail } from './useOpenBookingDetail';

/** The actions for a failed ride. Render it while the booking allows retry_ride. */
export function RideRecovery({ booking }: { booking: BookingWithRide }): ReactElement {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const storeBooking = useStoreBooking();
  const { showToast } = useAlerts();
  const canAskAnyOperator = hasAmbulanceOperator(booking);
  const anyOperatorRequest = useAnyOperatorRequest(booking);
  const retry = useCreateMutation(retryRide, {
    onSuccess: retried => {
      storeBooking(retried);
      // A search without candidates fails at once, which leaves the screen unchanged.
      if (retried.ride?.state === 'failed') {
        showToast(t('ride.failure.repeated'), 'error');
      }
      if (retried.id !== booking.id) {
        replaceScreen('RideTracking', { bookingId: retried.id });
      }
    },
  });
  return (
    <Stack $gap={8}>
      <ProviderContact booking={booking} />
      {booking.ride.purpose === 'ambulance' && <EmergencyCallButton />}
      <ErrorNotice error={retry.error} />
      <Row $gap={8}>
        <Button
          flex={1}
          variant="outline"
          icon={canAskAnyOperator ? undefined : RotateCw}
          label={t('common.retry')}
          isBusy={retry.isPending}
          isDisabled={anyOperatorRequest.isPending}
          onPress={() => retry.mutate(booking.id)}
        />
        {canAskAnyOperator && (
          <Button
            flex={1}
            label={t('ride.ambulance.askAnyOperator')}
            isBusy={anyOperatorRequest.isPending}
            isDisabled={retry.isPending}
            onPress={anyOperatorRequest.mutate}
          />
        )}
      </Row>
      {booking.allowedActions.includes('switch_to_pickup') && (
        <SwitchToPickupButton order={booking} />
      )}
    </Stack>
  );
}

function SwitchToPickupButton({ order }: { order: Booking }): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenBookingDetail(order.id);
  const { formatMoney } = useFormatter();
  const { confirm, showError } = useAlerts();
  const storeBooking = useStoreBooking();
  const switchToPickup = useSwitchToPickup({
    mutation: {
      onError: showError,
      onSuccess: switched => {
        storeBooking(switched);
        openDetail();
      },
    },
  });
  const label = t('ride.switchToPickup.action');

  async function confirmSwitch(): Promise<void> {
    const message = t('ride.switchToPickup.message', { total: formatMoney(order.subtotal) });
    if (await confirm({ title: t('ride.switchToPickup.question'), message, confirmLabel: label })) {
      switchToPickup.mutate({ id: order.id });
    }
  }

  return (
    <Button
      variant="outline"
      icon={Store}
      label={label}
      isBusy={switchToPickup.isPending}
      onPress={confirmSwitch}
    />
  );
}
