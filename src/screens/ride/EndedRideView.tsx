import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmergencyCallButton, Screen, StateView } from '../../components/common';
import { ReportSheet } from '../../components/report/ReportSheet';
import { ProviderContact } from '../../components/ride/ProviderContact';
import { RideRecovery } from '../../components/ride/RideRecovery';
import { useOpenBookingDetail } from '../../components/ride/useOpenBookingDetail';
import { useRideSummary } from '../../components/ride/useRideSummary';
import type { StackParams } from '../../routes/types';
import { type BookingWithRide, canRetryRide, isDeliveryRideObsolete } from '../../utils/rideStatus';
import { AmountDue, DriverRow, RideRoute } from './RideDetails';
import { RideHeader, type RideViewProps } from './RideHeader';

/** A ride that has failed, was cancelled or was delivered. */
export function EndedRideView({ booking, query }: RideViewProps): ReactElement {
  const summary = useRideSummary(booking);
  const { ride } = booking;
  const isClient = booking.viewer === 'client';
  return (
    <Screen
      header={<RideHeader booking={booking} />}
      query={query}
      footer={<NextActions booking={booking} />}
    >
      <StateView {...summary} />
      {ride.state === 'delivered' && (
        <Card>
          <AmountDue booking={booking} />
          <DriverRow ride={ride} />
          <RideRoute ride={ride} />
        </Card>
      )}
      {isClient && ride.driverId && ride.driver ? (
        <ReportDriverButton driverId={ride.driverId} name={ride.driver.name} />
      ) : null}
    </Screen>
  );
}

function NextActions({ booking }: { booking: BookingWithRide }): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenBookingDetail(booking.id);
  const { purpose, state } = booking.ride;
  if (canRetryRide(booking)) {
    return <RideRecovery booking={booking} />;
  }
  if (booking.viewer === 'client' && purpose !== 'delivery' && state !== 'delivered') {
    if (purpose === 'ambulance') {
      return (
        <>
          <EmergencyCallButton />
          <NewAmbulanceButton />
        </>
      );
    }
    const action = purpose === 'outbound' ? 'request_ride' : 'request_return_ride';
    if (booking.allowedActions.includes(action)) {
      return <NewRideButton bookingId={booking.id} purpose={purpose} />;
    }
  }
  return (
    <>
      {isDeliveryRideObsolete(booking) && <ProviderContact booking={booking} />}
      <Button label={t('ride.viewBooking')} onPress={openDetail} />
    </>
  );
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
