import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { BookingPage } from '../../services/api';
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

export function UpcomingBookings({ query }: { query: PagedQuery<BookingPage> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('search.home.myBookings')}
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
  const bookings = query.data?.pages[0].items.slice(0, MAX_BOOKING_COUNT);
  if (!bookings) {
    return query.isError ? (
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    ) : (
      <CardSkeleton cardCount={1} />
    );
  }
  if (bookings.length === 0) {
    return (
      <Card>
        <Row>
          <IconTile icon={CalendarPlus} size={48} />
          <TitleBlock
            title={t('search.home.noBookings')}
            subtitle={t('search.home.noBookingsHint')}
          />
        </Row>
      </Card>
    );
  }
  return bookings.map(booking => <BookingCard key={booking.id} isCompact booking={booking} />);
}
