import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { type Booking, confirmQuote } from '../../services/api';
import { BookingWriteButton } from '../booking/BookingWriteButton';

/** Renders nothing unless the booking has a quote that its viewer can confirm. */
export function ConfirmQuoteButton({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const quote = booking.tourism?.quote;
  if (!quote || !booking.allowedActions.includes('confirm_quote')) {
    return null;
  }
  return (
    <BookingWriteButton
      label={t('tourism.quote.confirm')}
      sendRequest={() => confirmQuote(booking.id, { revision: quote.revision })}
      confirmation={{
        title: t('tourism.quote.confirmTitle', { amount: formatMoney(quote.amount) }),
        message: t('tourism.quote.confirmMessage'),
        confirmLabel: t('common.confirm'),
      }}
    />
  );
}
