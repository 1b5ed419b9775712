import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingTabsScreen } from '../../components/booking/BookingTabsScreen';

export function ProviderBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <BookingTabsScreen title={t('booking.allBookings')} party="provider" />;
}
