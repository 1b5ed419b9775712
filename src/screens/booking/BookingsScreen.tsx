import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingTabsScreen } from '../../components/booking/BookingTabsScreen';

/** The user's bookings as a client, which for a provider are its purchases. */
export function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BookingTabsScreen
      title={t('booking.myBookings')}
      party="client"
      emptyAction={{
        label: t('booking.findProvider'),
        onPress: () => navigation.navigate('Search'),
      }}
    />
  );
}
