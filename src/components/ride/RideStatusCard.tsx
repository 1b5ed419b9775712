import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { colors } from '../../styles/theme';
import type { BookingWithRide } from '../../utils/rideStatus';
import { Card, IconTile, Row, TitleBlock } from '../common';
import { formatVehicle } from './formatVehicle';
import { useRideSummary } from './useRideSummary';

/** A ride's state, which opens its tracking screen. */
export function RideStatusCard({ booking }: { booking: BookingWithRide }): ReactElement {
  const navigation = useNavigation();
  const { icon, tone, title, message } = useRideSummary(booking);
  const { driver } = booking.ride;
  const vehicle = driver && formatVehicle(driver);
  return (
    <Card
      onPress={() => navigation.navigate('RideTracking', { bookingId: booking.id }, { pop: true })}
    >
      <Row>
        <IconTile icon={icon} tone={tone} />
        <TitleBlock title={title} subtitle={message || vehicle} />
        <ChevronRight size={20} color={colors.textSecondary} />
      </Row>
    </Card>
  );
}
