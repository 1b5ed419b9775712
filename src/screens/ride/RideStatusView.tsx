import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmergencyCallButton, Screen, StateView } from '../../components/common';
import { ReportSheet } from '../../components/report/ReportSheet';
import { RideRecovery } from '../../components/ride/RideRecovery';
import { useRideSummary } from '../../components/ride/useRideSummary';
import type { StackParams } from '../../routes/types';
import { type BookingWithRide, canRetryRide, getRideStatus } from '../../utils/rideStatus';
import { CancelRideButton } from './CancelRideButton';
import { AmountDue, DriverRow, RideRoute } from './RideFacts';
import { RideHeader, type RideViewProps } from './RideHeader';

/** A ride that has no driver on the road: scheduled, searching, failed, cancelled or delivered. */
export function RideStatusView({ booking, query }: RideViewProps): ReactElement {
  const summary = useRideSummary(booking);
  const { ride } = booking;
  const isClient = booking.viewer === 'client';
  const isSearching = ride.state === 'searching';
  return (
    <Screen header={<RideHeader booking={booking} />} query={query} footer={renderActions(booking)}>
      <StateView {...summary} isInProgress={getRideStatus(ride) === 'searching'} />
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

function renderActions(booking: BookingWithRide): ReactElement | null {
  const { purpose, state } = booking.ride;
  if (canRetryRide(booking)) {
    return <RideRecovery booking={booking} />;
  }
  if (booking.viewer !== 'client' || purpose === 'delivery' || state === 'delivered') {
    return null;
  }
  if (purpose === 'ambulance') {
    return (
      <>
        <EmergencyCallButton />
        {state === 'searching' ? <CancelRideButton booking={booking} /> : <NewAmbulanceButton />}
      </>
    );
  }
  if (state === 'searching') {
    return <CancelRideButton booking={booking} />;
  }
  const action = purpose === 'outbound' ? 'request_ride' : 'request_return_ride';
  return booking.allowedActions.includes(action) ? (
    <NewRideButton bookingId={booking.id} purpose={purpose} />
  ) : null;
}

function NewAmbulanceButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      label={t('ride.ambulance.requestAgain')}
      onPress={() => navigation.dispatch(StackActions.replace('AmbulanceRequest'))}
    />
  );
}

function NewRideButton(params: StackParams['RequestRide']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t(`ride.request.${params.purpose}`)}
      onPress={() => navigation.dispatch(StackActions.replace('RequestRide', params))}
    />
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
