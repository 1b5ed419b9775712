import Activity from 'lucide-react-native/icons/activity';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import type { AmbulanceDetails, Booking } from '../../services/api';
import { translateAreaName } from '../../utils/areas';
import { isFinished } from '../../utils/bookingStatus';
import { formatPhone } from '../../utils/phone';
import { type BookingWithRide, canRetryRide, hasRide, isRideOpen } from '../../utils/rideStatus';
import { Card, DetailRow } from '../common';
import { RideRecovery } from './RideRecovery';
import { RideStatusCard } from './RideStatusCard';

/** An ended delivery ride says less than its order's state, and a finished booking needs no missed ride. */
function isRideRelevant(booking: BookingWithRide): boolean {
  const { purpose, state } = booking.ride;
  if (purpose === 'ambulance' || isRideOpen(booking.ride) || canRetryRide(booking)) {
    return true;
  }
  return purpose !== 'delivery' && (state === 'delivered' || !isFinished(booking));
}

/** The part of a booking's detail that concerns its ride. */
export function RideSection({ booking }: { booking: Booking }): ReactElement {
  return (
    <>
      {hasRide(booking) && isRideRelevant(booking) && <RideStatusCard booking={booking} />}
      {hasRide(booking) && canRetryRide(booking) && <RideRecovery booking={booking} />}
      {booking.ambulance && <AmbulanceDetailsCard details={booking.ambulance} />}
    </>
  );
}

function AmbulanceDetailsCard({ details }: { details: AmbulanceDetails }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { pickup, destination, patientCondition, contactPhone } = details;
  const pickupText =
    pickup.text || translateAreaName(pickup.area ?? '', language) || t('location.pin');
  return (
    <Card>
      <DetailRow icon={MapPin} label={t('ride.pickup')} value={pickupText} />
      <DetailRow
        icon={Hospital}
        label={t('ride.destination')}
        value={destination?.text || t('ride.ambulance.nearestHospital')}
      />
      {patientCondition ? (
        <DetailRow icon={Activity} label={t('ride.ambulance.condition')} value={patientCondition} />
      ) : null}
      <DetailRow
        icon={Phone}
        label={t('ride.ambulance.contactPhone')}
        value={formatPhone(contactPhone)}
      />
    </Card>
  );
}
