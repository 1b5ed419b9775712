import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../services/api';
import { IconLabel } from './IconLabel';

/** Renders nothing when booking has no unread message. */
export function UnreadMessagesLabel({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const count = booking.unreadMessageCount;
  return count === 0 ? null : (
    <IconLabel icon={MessageCircle} text={t('booking.unreadMessages', { count })} />
  );
}
