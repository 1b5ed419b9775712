import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingTabsScreen } from '../../components/booking/BookingTabsScreen';
import type { BookingTab } from '../../services/api';

export function ProviderBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<BookingTab>('upcoming');
  return (
    <BookingTabsScreen
      title={t('booking.allBookings')}
      party="provider"
      tab={tab}
      onTabChange={setTab}
    />
  );
}
