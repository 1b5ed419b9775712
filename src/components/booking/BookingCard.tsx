import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingText } from '../../hooks/useBookingText';
import { useFormatter } from '../../hooks/useFormatter';
import type { Booking } from '../../services/api';
import { Band, Card, DetailRow, Divider, Stack } from '../common';
import { BookingHeading } from './BookingHeading';
import { IconLabel } from './IconLabel';

interface BookingCardProps {
  booking: Booking;
  /** Shows one band instead of the rows, for Home. */
  isCompact?: boolean;
}

/** A booking of any kind in a list. It opens the booking's detail. */
export function BookingCard({ booking, isCompact }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: bookingId, unreadMessageCount } = booking;
  return (
    <Card onPress={() => navigation.navigate('BookingDetail', { bookingId })}>
      <BookingHeading booking={booking} />
      {isCompact ? <FactBand booking={booking} /> : <FactRows booking={booking} />}
      {unreadMessageCount > 0 && (
        <IconLabel
          icon={MessageCircle}
          text={t('booking.unreadMessages', { count: unreadMessageCount })}
        />
      )}
    </Card>
  );
}

function FactRows({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { when, price } = useBookingText(booking);
  const whenLabel = t(booking.kind === 'order' ? 'booking.field.ordered' : 'booking.field.when');
  return (
    <>
      <Divider />
      <Stack $gap={8}>
        <DetailRow icon={CalendarDays} label={whenLabel} value={when} />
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
  return (
    <Band $spread $wrap $gap={6}>
      <IconLabel icon={CalendarDays} text={slotStart ? formatRelativeDate(slotStart) : when} />
      {slotStart ? <IconLabel icon={Clock} text={formatTime(slotStart)} /> : null}
      {!slotStart && price ? <IconLabel icon={Banknote} text={price} /> : null}
    </Band>
  );
}
