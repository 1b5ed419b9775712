import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardSkeleton,
  Header,
  MenuRow,
  QueryContent,
  Screen,
  SectionHeader,
  StateView,
} from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../routes/types';
import { type Booking, type BookingPage, MAX_PAGE_SIZE, useListBookings } from '../../services/api';

function selectBookingsWithoutRide(page: BookingPage): Booking[] {
  return page.items.filter(booking => booking.allowedActions.includes('request_ride'));
}

/** A taxi fleet takes no bookings of its own, so its button leads here. */
export function ChooseRideBookingScreen({
  navigation,
}: ScreenProps<'ChooseRideBooking'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const query = useListBookings(
    { as: 'client', state: 'accepted', limit: MAX_PAGE_SIZE },
    { query: { select: selectBookingsWithoutRide } },
  );

  function renderBookings(bookings: Booking[]): ReactElement {
    if (bookings.length === 0) {
      const action = {
        label: t('booking.findProvider'),
        onPress: () => navigation.replace('Search'),
      };
      return (
        <StateView
          icon={CarTaxiFront}
          title={t('ride.request.noBooking')}
          message={t('ride.request.noBookingHint')}
          action={action}
        />
      );
    }
    return (
      <>
        <SectionHeader title={t('ride.request.chooseBooking')} />
        {bookings.map(({ id, provider, reference, slotStart }) => (
          <MenuRow
            key={id}
            icon={CarTaxiFront}
            title={provider?.name ?? reference}
            subtitle={slotStart ? formatDateTime(slotStart) : reference}
            onPress={() =>
              navigation.replace('RequestRide', { bookingId: id, purpose: 'outbound' })
            }
          />
        ))}
      </>
    );
  }

  return (
    <Screen header={<Header title={t('ride.request.outbound')} />} query={query}>
      <QueryContent query={query} skeleton={<CardSkeleton bodyHeight={0} />}>
        {renderBookings}
      </QueryContent>
    </Screen>
  );
}
