import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../services/api';
import { getBookingStatus, toneByStatus } from '../../utils/bookingStatus';
import { Tag } from '../common';

export function StatusTag({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const status = getBookingStatus(booking);
  return <Tag label={t(`booking.status.${status}`)} tone={toneByStatus[status]} />;
}
