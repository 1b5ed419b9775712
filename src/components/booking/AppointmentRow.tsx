import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBookingText } from '../../hooks/useBookingText';
import { useFormatter } from '../../hooks/useFormatter';
import type { Booking } from '../../services/api';
import { colors, spacing } from '../../styles/theme';
import { AppText, Band, Card, Stack } from '../common';
import { StatusTag } from './StatusTag';
import { UnreadMessagesLabel } from './UnreadMessagesLabel';

/** One appointment in a provider's day. It opens the booking's detail. */
export function AppointmentRow({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patient, subject } = useBookingText(booking);
  const details = [
    subject,
    booking.scheduleName,
    booking.fulfilment === 'home' && t('booking.location.home'),
  ];
  return (
    <Card
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={styles.row}
    >
      <TimeTile start={booking.slotStart ?? booking.createdAt} />
      <Stack $fill $gap={2} $align="flex-start">
        <AppText preset="heading">{patient}</AppText>
        <AppText color="textSecondary">{details.filter(Boolean).join(' · ')}</AppText>
        {booking.state !== 'accepted' && <StatusTag booking={booking} />}
        <UnreadMessagesLabel booking={booking} />
      </Stack>
      <ChevronRight size={20} color={colors.textSecondary} />
    </Card>
  );
}

function TimeTile({ start }: { start: string }): ReactElement {
  const { clock, format24HourTime, formatEthiopianHour } = useFormatter();
  const isEthiopian = clock === 'ethiopian';
  return (
    <Band>
      <Stack $gap={0} $align="center">
        <AppText preset="heading" color="primary">
          {isEthiopian ? formatEthiopianHour(start) : format24HourTime(start)}
        </AppText>
        {isEthiopian && (
          <AppText preset="caption" color="textSecondary">
            ({format24HourTime(start)})
          </AppText>
        )}
      </Stack>
    </Band>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
});
