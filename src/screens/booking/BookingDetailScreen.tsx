import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EarlierSlotAlert } from '../../components/appointment/EarlierSlotAlert';
import { BookingSummary } from '../../components/booking/BookingSummary';
import { ClientActions, hasClientActions } from '../../components/booking/ClientActions';
import { NotesCard } from '../../components/booking/NotesCard';
import { hasProviderActions, ProviderActions } from '../../components/booking/ProviderActions';
import { RemoveButton } from '../../components/booking/RemoveButton';
import { ShareButton } from '../../components/booking/ShareButton';
import { ShortcutTiles } from '../../components/booking/ShortcutTiles';
import { Timeline } from '../../components/booking/Timeline';
import { CardSkeleton, Header, QueryContent, Screen } from '../../components/common';
import { MessagesRow } from '../../components/message/MessagesRow';
import { OrderSection } from '../../components/order/OrderSection';
import { ReviewSection } from '../../components/review/ReviewSection';
import { RideSection } from '../../components/ride/RideSection';
import { QuoteCard } from '../../components/tourism/QuoteCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBooking } from '../../hooks/useBooking';
import type { ScreenProps } from '../../routes/types';
import { type Booking, hasErrorCode } from '../../services/api';
import { formatReference, formatStatus } from '../../utils/bookingText';
import { preventLineBreaks } from '../../utils/lineBreaks';

function renderActions(booking: Booking): ReactNode {
  return booking.viewer === 'client'
    ? hasClientActions(booking) && <ClientActions booking={booking} />
    : hasProviderActions(booking) && <ProviderActions booking={booking} />;
}

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  const result = useBooking(route.params.bookingId);
  // An ambulance operator loses a booking when its driver withdraws; the cached copy must not stay on screen.
  const booking = hasErrorCode(result.error, 'not_found') ? undefined : result.data;
  const query = { ...result, data: booking };
  useAnnouncement(booking && formatStatus(t, booking));
  const title = booking
    ? formatReference(t, { ...booking, reference: preventLineBreaks(booking.reference) })
    : t('booking.title.appointment', { reference: '' });
  return (
    <Screen
      header={<Header title={title} action={booking && <ShareButton booking={booking} />} />}
      query={query}
      footer={booking && renderActions(booking)}
    >
      <QueryContent query={query} skeleton={<CardSkeleton cardCount={2} bodyHeight={140} />}>
        {loaded => <BookingSections booking={loaded} />}
      </QueryContent>
    </Screen>
  );
}

/** Each section renders nothing for a booking that it does not apply to. */
function BookingSections({ booking }: { booking: Booking }): ReactElement {
  // On a small phone the summary would push an ambulance's status and Emergency call out of view.
  const isRideFirst = booking.kind === 'ambulance';
  return (
    <>
      {isRideFirst && <RideSection booking={booking} />}
      <BookingSummary
        booking={booking}
        hasPrice={booking.kind !== 'order' && !booking.quoteAmount}
      />
      <QuoteCard booking={booking} />
      {!isRideFirst && <RideSection booking={booking} />}
      <ShortcutTiles booking={booking} />
      <ReviewSection booking={booking} />
      <MessagesRow booking={booking} />
      <OrderSection booking={booking} />
      <NotesCard booking={booking} />
      <Timeline booking={booking} />
      <EarlierSlotAlert booking={booking} />
      {booking.allowedActions.includes('remove') && <RemoveButton bookingId={booking.id} />}
    </>
  );
}
