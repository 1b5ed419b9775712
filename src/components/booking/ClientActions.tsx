import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useFormatter } from '../../hooks/useFormatter';
import { type Booking, changeBookingState } from '../../services/api';
import { hasOpenRide, isUpcoming } from '../../utils/bookingStatus';
import { nounByKind } from '../../utils/bookingText';
import { formatPhone } from '../../utils/phone';
import { AppText, Button } from '../common';
import { ConfirmQuoteButton } from '../tourism/ConfirmQuoteButton';
import { BookingWriteButton } from './BookingWriteButton';

/** True also after the cancellation deadline, when Cancel stays visible and is disabled. */
export function hasClientActions(booking: Booking): boolean {
  return isUpcoming(booking) || booking.allowedActions.includes('cancel');
}

export function ClientActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { allowedActions, cancelDeadline } = booking;
  const isCancellable = allowedActions.includes('cancel');
  const isSecondary = allowedActions.includes('confirm_quote');
  const label = t(`booking.cancel.${nounByKind[booking.kind]}`);
  return (
    <>
      <ConfirmQuoteButton booking={booking} />
      <BookingWriteButton
        isCompact={isSecondary}
        variant={isSecondary ? 'dangerText' : 'dangerOutline'}
        label={label}
        isDisabled={!isCancellable}
        sendRequest={() => changeBookingState(booking.id, { state: 'cancelled' })}
        confirmation={{
          title: t('booking.cancel.title', { reference: booking.reference }),
          message: t(
            hasOpenRide(booking) ? 'booking.cancel.rideMessage' : 'booking.cancel.message',
          ),
          confirmLabel: label,
          cancelLabel: t('booking.cancel.keep'),
          isDestructive: true,
        }}
      />
      {!isCancellable && <DeadlineNotice phone={booking.provider?.phone} />}
      {isCancellable && isUpcoming(booking) && cancelDeadline ? (
        <AppText preset="caption" color="textSecondary" align="center">
          {t('booking.cancel.until', { time: formatDateTime(cancelDeadline) })}
        </AppText>
      ) : null}
    </>
  );
}

function DeadlineNotice({ phone }: { phone?: string }): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <>
      <AppText preset="caption" color="textSecondary" align="center">
        {t('booking.cancel.tooLate')}
      </AppText>
      {phone ? (
        <Button
          isCompact
          variant="text"
          icon={Phone}
          label={t('booking.cancel.call', { phone: formatPhone(phone) })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </>
  );
}
