import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingList } from '../../hooks/useBookingList';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Booking, BookingPage } from '../../services/api';
import { hasOpenRide, isOverdue } from '../../utils/bookingStatus';
import { BookingCard } from '../booking/BookingCard';
import {
  Card,
  CardSkeleton,
  ErrorNotice,
  IconTile,
  Row,
  SectionHeader,
  TitleBlock,
} from '../common';

const MAX_BOOKING_COUNT = 3;

/** Active bookings come first, except those that RunningRideCard shows. Overdue ones would hide the next visit. */
function selectBookings(active: Booking[], upcoming: Booking[]): Booking[] {
  // The two lists refetch separately, so for a moment both can hold one booking.
  const started = active.filter(
    booking => !hasOpenRide(booking) && !upcoming.some(({ id }) => id === booking.id),
  );
  return [...started, ...upcoming]
    .filter(booking => !isOverdue(booking))
    .slice(0, MAX_BOOKING_COUNT);
}

export function UpcomingBookings({ query }: { query: PagedQuery<BookingPage> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('booking.myBookings')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('ClientTabs', { screen: 'Bookings' }),
        }}
      />
      <BookingCards query={query} />
    </>
  );
}

function BookingCards({ query }: { query: PagedQuery<BookingPage> }): ReactNode {
  const { t } = useTranslation();
  const active = useBookingList('active', 'client').data?.pages[0].items ?? [];
  if (!query.data) {
    return query.isError ? (
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    ) : (
      <CardSkeleton cardCount={1} />
    );
  }
  const bookings = selectBookings(active, query.data.pages[0].items);
  if (bookings.length === 0) {
    return (
      <Card>
        <Row>
          <IconTile icon={CalendarPlus} size={48} />
          <TitleBlock
            title={t('booking.empty.upcoming.title')}
            subtitle={t('search.home.noBookingsHint')}
          />
        </Row>
      </Card>
    );
  }
  return bookings.map(booking => <BookingCard key={booking.id} isCompact booking={booking} />);
}
