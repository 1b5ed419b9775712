import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListBookings } from '../../services/api';
import { MenuRow } from '../common';

/** Leads a provider that awaits approval again to the bookings that it took before. Hidden without any. */
export function OpenBookingsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upcoming = useListBookings({ tab: 'upcoming', limit: 1 });
  const active = useListBookings({ tab: 'active', limit: 1 });
  if (!upcoming.data?.items.length && !active.data?.items.length) {
    return null;
  }
  return (
    <MenuRow
      icon={CalendarClock}
      title={t('auth.menu.openBookings')}
      subtitle={t('auth.menu.openBookingsHint')}
      onPress={() => navigation.navigate('ProviderBookings')}
    />
  );
}
