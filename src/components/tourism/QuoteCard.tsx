import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Booking } from '../../services/api';
import { getBookingStatus } from '../../utils/bookingStatus';
import { ValueBand } from '../booking/ValueBand';
import { AppText, Card, DetailRow, Notice } from '../common';

/** The latest quote of a tourism request. Renders nothing without one. */
export function QuoteCard({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatFullDate, otherCalendar } = useFormatter();
  if (!booking.tourism?.quote) {
    return null;
  }
  const { revision, amount, details, validUntil, isConfirmed } = booking.tourism.quote;
  const isOpen = !isConfirmed && booking.state === 'accepted';
  const status = getBookingStatus(booking);
  return (
    <Card>
      <AppText role="heading" preset="heading">
        {revision > 1 ? t('tourism.quote.revisedTitle', { revision }) : t('tourism.quote.title')}
      </AppText>
      <ValueBand label={t('booking.field.total')} value={formatMoney(amount)} />
      <AppText selectable>{details}</AppText>
      {isOpen && (
        <DetailRow
          icon={Hourglass}
          label={t('tourism.quote.validUntil')}
          value={formatFullDate(validUntil)}
          note={formatFullDate(validUntil, otherCalendar)}
        />
      )}
      {status === 'quoteSent' && <Notice tone="waiting" message={t('tourism.quote.waiting')} />}
      {status === 'quoteExpired' && (
        <Notice tone="waiting" message={t(`tourism.quote.expired.${booking.viewer}`)} />
      )}
    </Card>
  );
}
