import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingTabsScreen } from '../../components/booking/BookingTabsScreen';
import type { ScreenProps } from '../../routes/types';

export function ProviderBookingsScreen({
  navigation,
  route,
}: ScreenProps<'ProviderBookings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <BookingTabsScreen
      title={t('booking.allBookings')}
      party="provider"
      tab={route.params?.tab ?? 'upcoming'}
      onTabChange={tab => navigation.setParams({ tab })}
    />
  );
}
