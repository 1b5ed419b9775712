import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useBookingText } from '../../hooks/useBookingText';
import { useFormatter } from '../../hooks/useFormatter';
import type { Booking } from '../../services/api';
import { formatReference, formatStatus } from '../../utils/bookingText';
import { formatPhone } from '../../utils/phone';
import { IconButton } from '../common';

/** Shares a booking's summary. The text leaves out the patient and the notes. */
export function ShareButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const { showError } = useAlerts();
  const { formatDate, formatTime } = useFormatter();
  const { subject, when, alternateWhen, addressLines, price } = useBookingText(booking);
  const start = booking.slotStart ?? booking.createdAt;
  const lines = [
    `${t('common.appName')} · ${formatReference(t, booking)}`,
    formatStatus(t, booking),
    booking.provider?.name,
    subject,
    // "Tomorrow" would be wrong by the time that the message is read.
    booking.tourism ? when : `${formatDate(start)} · ${formatTime(start)}`,
    alternateWhen,
    addressLines.join(', '),
    price,
    booking.provider && formatPhone(booking.provider.phone),
  ];
  return (
    <IconButton
      icon={Share2}
      label={t('booking.share')}
      onPress={() => externalApps.shareText(lines.filter(Boolean).join('\n')).catch(showError)}
    />
  );
}
