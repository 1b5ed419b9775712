import Ambulance from 'lucide-react-native/icons/ambulance';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../styles/theme';
import {
  type BookingWithRide,
  canRetryRide,
  getRideStatus,
  hasAmbulanceOperator,
  hasDriverWithdrawn,
  isDeliveryRideObsolete,
  type RideStatus,
} from '../../utils/rideStatus';
import type { Icon } from '../common';

const toneByStatus: Partial<Record<RideStatus, Tone>> = {
  delivered: 'done',
  cancelled: 'neutral',
  failed: 'failed',
};

interface RideSummary {
  icon: Icon;
  tone: Tone;
  title: string;
  message?: string;
}

/** Describes the state of a booking's latest ride. */
export function useRideSummary(booking: BookingWithRide): RideSummary {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { purpose, type, failure, scheduledAt } = booking.ride;
  const status = getRideStatus(booking.ride);
  const subject = purpose === 'outbound' || purpose === 'return' ? 'passenger' : purpose;
  const appearance = {
    icon: type === 'ambulance' ? Ambulance : CarTaxiFront,
    tone: canRetryRide(booking) ? 'failed' : (toneByStatus[status] ?? 'primary'),
  };

  if (status === 'scheduled') {
    const title = t('ride.status.scheduled', { time: formatDateTime(scheduledAt ?? '') });
    return { ...appearance, title, message: t('ride.status.scheduledHint') };
  }
  if (isDeliveryRideObsolete(booking)) {
    return booking.state === 'in_progress' && booking.fulfilment === 'delivery'
      ? { icon: Store, tone: 'primary', title: t('ride.status.sellerDelivers') }
      : { ...appearance, tone: 'neutral', title: t('ride.status.delivery.cancelled') };
  }
  const isInterrupted = failure === 'driver_reported' || failure === 'driver_unavailable';
  const hasFailedAtOperator = failure === 'no_driver' && hasAmbulanceOperator(booking);
  const sentences = [
    status === 'searching' && hasDriverWithdrawn(booking) && t('ride.failure.driver_unavailable'),
    status === 'searching' && t('ride.status.searchingHint'),
    failure && t(hasFailedAtOperator ? 'ride.ambulance.noneAtOperator' : `ride.failure.${failure}`),
    canRetryRide(booking) && purpose === 'ambulance' && t('ride.failure.nextStep'),
  ];
  return {
    ...appearance,
    title: isInterrupted ? t('ride.status.interrupted') : t(`ride.status.${subject}.${status}`),
    message: sentences.filter(Boolean).join(' '),
  };
}
