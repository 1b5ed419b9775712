import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Booking, changeBookingState } from '../../services/api';
import { Row } from '../common';
import { QuoteButton } from '../tourism/QuoteButton';
import { BookingWriteButton } from './BookingWriteButton';
import { RefusalButton } from './RefusalButton';

/** A provider's answers to a request: Reject, and Accept or Send quote. */
export function AnswerButtons({
  booking,
  isCompact,
}: {
  booking: Booking;
  isCompact?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { allowedActions } = booking;
  if (!allowedActions.includes('reject')) {
    return null;
  }
  return (
    <Row $gap={8}>
      <RefusalButton
        booking={booking}
        state="rejected"
        flex={2}
        variant="outline"
        isCompact={isCompact}
        label={t('booking.action.reject')}
      />
      {allowedActions.includes('accept') && (
        <BookingWriteButton
          flex={3}
          isCompact={isCompact}
          label={t('booking.action.accept')}
          sendRequest={() => changeBookingState(booking.id, { state: 'accepted' })}
        />
      )}
      {allowedActions.includes('quote') && (
        <QuoteButton booking={booking} flex={3} isCompact={isCompact} />
      )}
    </Row>
  );
}
