import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingTabsScreen } from '../../components/booking/BookingTabsScreen';
import type { ClientTabParams } from '../../routes/types';

/** The user's bookings as a client, which for a provider are its purchases. */
export function BookingsScreen({
  navigation,
  route,
}: BottomTabScreenProps<ClientTabParams, 'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const stackNavigation = useNavigation();
  return (
    <BookingTabsScreen
      title={t('booking.myBookings')}
      party="client"
      tab={route.params?.tab ?? 'upcoming'}
      onTabChange={tab => navigation.setParams({ tab })}
      emptyAction={{
        label: t('booking.findProvider'),
        onPress: () => stackNavigation.navigate('Search'),
      }}
    />
  );
}
