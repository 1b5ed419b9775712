import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingText } from '../../hooks/useBookingText';
import { useFormatter } from '../../hooks/useFormatter';
import type { Booking } from '../../services/api';
import { Band, Card, DetailRow, Divider, Stack } from '../common';
import { BookingHeading } from './BookingHeading';
import { IconLabel } from './IconLabel';
import { UnreadMessagesLabel } from './UnreadMessagesLabel';

interface BookingCardProps {
  booking: Booking;
  /** Shows one band instead of the rows, for Home and the dashboard. */
  isCompact?: boolean;
}

/** A booking of any kind in a list. It opens the booking's detail. */
export function BookingCard({ booking, isCompact }: BookingCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <BookingHeading booking={booking} />
      {isCompact ? <FactBand booking={booking} /> : <FactRows booking={booking} />}
      <UnreadMessagesLabel booking={booking} />
    </Card>
  );
}

function FactRows({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { when, patient, price } = useBookingText(booking);
  const isForFamilyMember = booking.viewer === 'client' && booking.patientId !== null;
  const whenLabel = t(booking.kind === 'order' ? 'booking.field.ordered' : 'booking.field.when');
  return (
    <>
      <Divider />
      <Stack $gap={8}>
        <DetailRow icon={CalendarDays} label={whenLabel} value={when} />
        {isForFamilyMember && (
          <DetailRow icon={UserRound} label={t('booking.field.patient')} value={patient} />
        )}
        {booking.viewer === 'provider' && (
          <DetailRow icon={Hash} label={t('booking.field.reference')} value={booking.reference} />
        )}
        {price ? (
          <DetailRow icon={Banknote} label={t('booking.field.total')} value={price} />
        ) : null}
      </Stack>
    </>
  );
}

function FactBand({ booking }: { booking: Booking }): ReactElement {
  const { formatRelativeDate, formatTime } = useFormatter();
  const { when, price } = useBookingText(booking);
  const { slotStart } = booking;
  // A client collects an order by its reference.
  const showsReference = booking.viewer === 'provider' && booking.kind === 'order';
  return (
    <Band $spread $wrap $gap={6}>
      {showsReference ? (
        <IconLabel icon={Hash} text={booking.reference} />
      ) : (
        <IconLabel icon={CalendarDays} text={slotStart ? formatRelativeDate(slotStart) : when} />
      )}
      {slotStart ? <IconLabel icon={Clock} text={formatTime(slotStart)} /> : null}
      {!slotStart && price ? <IconLabel icon={Banknote} text={price} /> : null}
    </Band>
  );
}
