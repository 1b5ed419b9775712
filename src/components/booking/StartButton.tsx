import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../../contexts/AlertContext';
import { useFormatter } from '../../hooks/useFormatter';
import { type Booking, changeBookingState } from '../../services/api';
import { hasOpenRide } from '../../utils/bookingStatus';
import { getToday, toLocalDate } from '../../utils/calendar';
import { BookingWriteButton } from './BookingWriteButton';

const actionByFulfilment = {
  visit: 'startVisit',
  home: 'startVisit',
  pickup: 'markReady',
  delivery: 'deliver',
} as const;

/** Moves a booking to in_progress, under the name that this step has for its kind. */
export function StartButton({ booking, flex }: { booking: Booking; flex: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { kind, fulfilment, slotStart } = booking;
  const label = t(
    `booking.action.${kind === 'tourism' ? 'startTrip' : actionByFulfilment[fulfilment]}`,
  );
  const replacesDriver = fulfilment === 'delivery' && hasOpenRide(booking);

  function getConfirmation(): Confirmation | undefined {
    if (replacesDriver) {
      return {
        title: t('booking.confirm.deliverTitle'),
        message: t('booking.confirm.deliverMessage'),
        confirmLabel: label,
      };
    }
    if (slotStart && toLocalDate(slotStart) > getToday()) {
      const message = t('booking.confirm.earlyMessage', { time: formatDateTime(slotStart) });
      return { title: t('booking.confirm.earlyTitle'), message, confirmLabel: label };
    }
    return undefined;
  }

  return (
    <BookingWriteButton
      flex={flex}
      variant={replacesDriver ? 'outline' : 'primary'}
      label={label}
      confirmation={getConfirmation()}
      sendRequest={() => changeBookingState(booking.id, { state: 'in_progress' })}
    />
  );
}
