import { StackActions, useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreBooking } from '../../hooks/useStoreBooking';
import { type Booking, retryRide, useSwitchToPickup } from '../../services/api';
import { formatPhone } from '../../utils/phone';
import type { BookingWithRide } from '../../utils/rideStatus';
import { Band, Button, EmergencyCallButton, ErrorNotice, Row, Stack, TitleBlock } from '../common';
import { AnyOperatorButton } from './AnyOperatorButton';
import { CallButton } from './CallButton';
import { useOpenBookingDetail } from './useOpenBookingDetail';

/** Every way forward after a ride has failed. Render it while the booking allows retry_ride. */
export function RideRecovery({ booking }: { booking: BookingWithRide }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeBooking = useStoreBooking();
  const { purpose, providerName, providerPhone } = booking.ride;
  const canAskAnyOperator = purpose === 'ambulance' && booking.providerId !== null;
  const retry = useCreateMutation(retryRide, {
    onSuccess: retried => {
      storeBooking(retried);
      if (retried.id !== booking.id) {
        navigation.dispatch(StackActions.replace('RideTracking', { bookingId: retried.id }));
      }
    },
  });
  return (
    <Stack $gap={8}>
      {booking.viewer === 'client' && providerName && providerPhone ? (
        <Band>
          <TitleBlock title={providerName} subtitle={formatPhone(providerPhone)} />
          <CallButton isPrimary name={providerName} phone={providerPhone} />
        </Band>
      ) : null}
      {purpose === 'ambulance' && <EmergencyCallButton />}
      <ErrorNotice error={retry.error} />
      <Row $gap={8}>
        <Button
          flex={1}
          variant="outline"
          icon={canAskAnyOperator ? undefined : RotateCw}
          label={t('common.retry')}
          isBusy={retry.isPending}
          onPress={() => retry.mutate(booking.id)}
        />
        {canAskAnyOperator && <AnyOperatorButton booking={booking} />}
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
