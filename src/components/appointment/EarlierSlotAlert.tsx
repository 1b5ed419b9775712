import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useStoreBooking } from '../../hooks/useStoreBooking';
import { type Booking, disableEarlierSlotAlert, enableEarlierSlotAlert } from '../../services/api';
import { Card, IconTile, SwitchRow } from '../common';

/** Renders nothing unless the booking can still move to an earlier slot. */
export function EarlierSlotAlert({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const { showError } = useAlerts();
  const storeBooking = useStoreBooking();
  const mutation = useMutation({
    mutationFn: (isOn: boolean) =>
      isOn ? enableEarlierSlotAlert(booking.id) : disableEarlierSlotAlert(booking.id),
    onSuccess: storeBooking,
    onError: showError,
  });
  if (!booking.allowedActions.includes('alert_earlier_slot')) {
    return null;
  }
  return (
    <Card>
      <SwitchRow
        leading={<IconTile icon={BellRing} />}
        title={t('appointment.alert.title')}
        subtitle={t('appointment.alert.hint')}
        isOn={mutation.isPending ? mutation.variables : booking.hasEarlierSlotAlert}
        isDisabled={mutation.isPending}
        onChange={mutation.mutate}
      />
    </Card>
  );
}
