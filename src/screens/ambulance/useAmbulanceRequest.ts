import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import type { QueryState } from '../../components/common';
import { createLocationChoice } from '../../components/location/locationChoice';
import { useUser } from '../../contexts/UserContext';
import { type PositionStatus, useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { usePermission } from '../../hooks/usePermission';
import { useSubmitBooking } from '../../hooks/useSubmitBooking';
import { useZodForm } from '../../hooks/useZodForm';
import {
  type AmbulanceAvailability,
  type Booking,
  type Destination,
  type Place,
  useGetAmbulanceAvailability,
} from '../../services/api';
import { formatPhone } from '../../utils/phone';
import {
  type AmbulanceFormControl,
  createAmbulanceFormSchema,
  toDestination,
} from './ambulanceForm';

interface AmbulanceRequest {
  control: AmbulanceFormControl;
  positionStatus: PositionStatus;
  /** Undefined until there is a pickup. */
  availability?: QueryState<AmbulanceAvailability>;
  destination?: Destination;
  setDestination(destination: Destination): void;
  /** Sends the request, or defers it while the phone is still finding the pickup. */
  submit(): void;
  isWaitingForPosition: boolean;
  isSending: boolean;
  error: unknown;
}

export function useAmbulanceRequest(
  providerId: string | undefined,
  onSuccess: (booking: Booking) => void,
): AmbulanceRequest {
  const { status: positionStatus, requestPosition } = useCurrentPosition();
  const schema = createAmbulanceFormSchema(positionStatus === 'denied');
  const { control, getValues, setValue, watch, handleSubmit } = useZodForm(schema, {
    patientCondition: '',
    contactPhone: formatPhone(useUser().phone),
  });
  const place: Place | undefined = watch('pickup')?.place;
  useDiscardConfirmation(Boolean(watch('patientCondition') || place?.text));

  // Runs when the form opens, and again when the user allows location in the system settings.
  const isLocationGranted = usePermission('location').status === 'granted';
  const locatePickup = useEffectEvent(async () => {
    if (positionStatus === 'idle' || (positionStatus === 'denied' && isLocationGranted)) {
      const position = await requestPosition();
      if (position && !getValues('pickup')) {
        setValue('pickup', createLocationChoice('device', position), { shouldValidate: true });
      }
    }
  });
  useEffect(() => {
    void locatePickup();
  }, [isLocationGranted]);

  const availability = useGetAmbulanceAvailability(
    { lat: place?.lat, lng: place?.lng, providerId },
    { query: { enabled: place !== undefined, gcTime: 0 } },
  );
  const request = useSubmitBooking({ onSuccess, onError: () => Keyboard.dismiss() });

  // A default that loads between two attempts would count as an edit that the first one lacks.
  const wasSentWithoutDestination = !request.isIdle && !request.variables.destination;
  const nearestHospital = availability.data?.hospitals.map(toDestination).at(0);
  const [chosenDestination, setDestination] = useState<Destination>();
  const destination =
    chosenDestination ?? (wasSentWithoutDestination ? undefined : nearestHospital);

  const sendRequest = handleSubmit(({ pickup, ...details }) =>
    request.mutate({
      kind: 'ambulance',
      providerId,
      pickup: pickup.place,
      destination,
      ...details,
    }),
  );

  const isLocating = !place && positionStatus !== 'denied' && positionStatus !== 'unavailable';
  const [isWaitingForPosition, setIsWaitingForPosition] = useState(false);
  const sendDeferredRequest = useEffectEvent(() => {
    setIsWaitingForPosition(false);
    void sendRequest();
  });
  useEffect(() => {
    if (isWaitingForPosition && !isLocating) {
      sendDeferredRequest();
    }
  }, [isWaitingForPosition, isLocating]);

  return {
    control,
    positionStatus,
    availability: place && availability,
    destination,
    setDestination,
    submit: isLocating ? () => setIsWaitingForPosition(true) : sendRequest,
    isWaitingForPosition,
    isSending: request.isPending,
    error: request.error,
  };
}
