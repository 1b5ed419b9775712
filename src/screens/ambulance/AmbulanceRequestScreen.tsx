import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, FormTextField, Header, Screen } from '../../components/common';
import { createLocationChoice } from '../../components/location/locationChoice';
import { useUser } from '../../contexts/UserContext';
import { useStoreBooking } from '../../hooks/useBooking';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/types';
import {
  createBooking,
  type Destination,
  type Place,
  useGetAmbulanceAvailability,
} from '../../services/api';
import { formatPhone } from '../../utils/phone';
import { ambulanceFormSchema } from './ambulanceForm';
import { AmbulanceRouteFields } from './AmbulanceRouteFields';
import { ConditionField } from './ConditionField';
import { toDestination } from './DestinationSheet';
import { EmergencyCallBanner } from './EmergencyCallBanner';
import { NearbyAmbulances } from './NearbyAmbulances';

export function AmbulanceRequestScreen({
  navigation,
  route,
}: ScreenProps<'AmbulanceRequest'>): ReactElement {
  const providerId = route.params?.providerId;
  const { t } = useTranslation();
  const storeBooking = useStoreBooking();
  const form = useZodForm(ambulanceFormSchema, {
    patientCondition: '',
    contactPhone: formatPhone(useUser().phone),
  });
  const { status: positionStatus, requestPosition } = useCurrentPosition();
  const { getValues, setValue } = form;

  useEffect(() => {
    void requestPosition().then(position => {
      if (position && !getValues('pickup')) {
        setValue('pickup', createLocationChoice('device', position), { shouldValidate: true });
      }
    });
  }, [requestPosition, getValues, setValue]);

  const place: Place | undefined = form.watch('pickup')?.place;
  const availability = useGetAmbulanceAvailability(
    { lat: place?.lat, lng: place?.lng, providerId },
    { query: { enabled: place !== undefined, gcTime: 0 } },
  );
  const hospitals = availability.data?.hospitals ?? [];
  const [chosenDestination, setChosenDestination] = useState<Destination>();
  const destination = chosenDestination ?? hospitals.map(toDestination).at(0);

  const request = useCreateMutation(createBooking, {
    onSuccess: booking => {
      storeBooking(booking);
      navigation.replace('RideTracking', { bookingId: booking.id });
    },
  });
  const submit = form.handleSubmit(({ pickup, ...details }) =>
    request.mutate({
      kind: 'ambulance',
      providerId,
      pickup: pickup.place,
      destination,
      ...details,
    }),
  );

  return (
    <Screen
      header={<Header title={t('ride.purpose.ambulance')} />}
      footer={
        <>
          <ErrorNotice error={request.error} />
          <Button
            variant="danger"
            label={t('ride.ambulance.submit')}
            isBusy={request.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <EmergencyCallBanner />
      <AmbulanceRouteFields
        control={form.control}
        positionStatus={positionStatus}
        hospitals={hospitals}
        destination={destination}
        onDestinationChange={setChosenDestination}
      />
      <ConditionField control={form.control} />
      <FormTextField
        control={form.control}
        name="contactPhone"
        kind="phone"
        label={t('ride.ambulance.contactPhone')}
      />
      {place && <NearbyAmbulances query={availability} />}
    </Screen>
  );
}
