import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, type QueryState } from '../../components/common';
import { useOpenBookingDetail } from '../../components/ride/useOpenBookingDetail';
import type { BookingWithRide } from '../../utils/rideStatus';

export interface RideViewProps {
  booking: BookingWithRide;
  query: QueryState;
}

export function RideHeader({ booking }: { booking: BookingWithRide }): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenBookingDetail(booking.id);
  return (
    <Header
      title={t(`ride.purpose.${booking.ride.purpose}`)}
      action={
        <IconButton icon={ClipboardList} label={t('ride.viewBooking')} onPress={openDetail} />
      }
    />
  );
}
