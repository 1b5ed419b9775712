import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmergencyCallButton, Screen, StateView } from '../../components/common';
import { ReportSheet } from '../../components/report/ReportSheet';
import { RideRecovery } from '../../components/ride/RideRecovery';
import { useRideSummary } from '../../components/ride/useRideSummary';
import { canRetryRide } from '../../utils/rideStatus';
import { CancelRideButton } from './CancelRideButton';
import { AmountDue, DriverRow, RideRoute } from './RideFacts';
import { RideHeader, type RideViewProps } from './RideHeader';

/** A ride that has no driver on the road: scheduled, searching, failed, cancelled or delivered. */
export function RideStatusView({ booking, query }: RideViewProps): ReactElement {
  const summary = useRideSummary(booking);
  const { ride } = booking;
  const isClient = booking.viewer === 'client';
  const isSearching = ride.state === 'searching';
  const searchActions = isSearching && isClient && (
    <>
      {ride.purpose === 'ambulance' && <EmergencyCallButton />}
      <CancelRideButton booking={booking} />
    </>
  );
  const footer = canRetryRide(booking) ? (
    <RideRecovery booking={booking} />
  ) : (
    ride.purpose !== 'delivery' && searchActions
  );
  return (
    <Screen header={<RideHeader booking={booking} />} query={query} footer={footer}>
      <StateView {...summary} isInProgress={isSearching && !ride.scheduledAt} />
      {(isSearching || ride.state === 'delivered') && (
        <Card>
          <DriverRow ride={ride} />
          <RideRoute ride={ride} />
          <AmountDue booking={booking} />
        </Card>
      )}
      {isClient && ride.driverId && ride.driver ? (
        <ReportDriverButton driverId={ride.driverId} name={ride.driver.name} />
      ) : null}
    </Screen>
  );
}

function ReportDriverButton({ driverId, name }: { driverId: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="text"
        icon={Flag}
        label={t('ride.reportDriver')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSheet driverId={driverId} subjectName={name} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
