import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookAgain } from '../../hooks/useBookAgain';
import { useBookingList } from '../../hooks/useBookingList';
import type { Booking, BookingProvider } from '../../services/api';
import { hasDeletedProvider } from '../../utils/bookingStatus';
import { MenuRow, SectionHeader, Stack } from '../common';

const MAX_VISIT_COUNT = 3;

type Visit = Booking & { provider: BookingProvider };

/** Returns the latest completed appointment with each provider. bookings are newest first. */
function listLatestVisits(bookings: Booking[]): Visit[] {
  return bookings
    .filter(
      (booking): booking is Visit =>
        booking.kind === 'appointment' &&
        booking.state === 'completed' &&
        booking.provider !== undefined &&
        !hasDeletedProvider(booking),
    )
    .filter(
      (visit, index, visits) =>
        visits.findIndex(other => other.providerId === visit.providerId) === index,
    )
    .slice(0, MAX_VISIT_COUNT);
}

/** Repeats a recent visit with the same service and patient. Renders nothing before the first visit. */
export function BookAgainSection(): ReactElement | null {
  const { t } = useTranslation();
  const bookAgain = useBookAgain();
  const visits = listLatestVisits(useBookingList('past', 'client').data?.pages[0].items ?? []);
  if (visits.length === 0) {
    return null;
  }
  return (
    <Stack>
      <SectionHeader title={t('search.home.bookAgain')} />
      {visits.map(visit => (
        <MenuRow
          key={visit.id}
          icon={RotateCcw}
          title={visit.provider.name}
          subtitle={visit.serviceName}
          onPress={() => bookAgain(visit.provider.id, visit)}
        />
      ))}
    </Stack>
  );
}
