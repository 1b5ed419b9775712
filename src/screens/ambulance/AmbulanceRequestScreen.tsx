import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmergencyCallButton,
  ErrorNotice,
  FormTextField,
  Header,
  Screen,
} from '../../components/common';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import type { ScreenProps } from '../../routes/types';
import { AmbulanceRouteFields } from './AmbulanceRouteFields';
import { ConditionField } from './ConditionField';
import { EmergencyCallBanner } from './EmergencyCallBanner';
import { NearbyAmbulances } from './NearbyAmbulances';
import { useAmbulanceRequest } from './useAmbulanceRequest';

export function AmbulanceRequestScreen({
  navigation,
  route,
}: ScreenProps<'AmbulanceRequest'>): ReactElement {
  const providerId = route.params?.providerId;
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const request = useAmbulanceRequest(providerId, booking => {
    replaceScreen('RideTracking', { bookingId: booking.id });
  });
  const { control, availability, isWaitingForPosition } = request;
  // On a small phone the error's actions and the keyboard together would cover every field.
  const error = useIsKeyboardOpen() ? null : request.error;
  const clearOperator = (): void => navigation.setParams({ providerId: undefined });

  return (
    <Screen
      header={<Header title={t('ride.purpose.ambulance')} />}
      footer={
        <>
          <ErrorNotice error={error} onRetry={request.submit} />
          {error ? <EmergencyCallButton variant="dangerOutline" /> : null}
          <Button
            variant="danger"
            label={t(isWaitingForPosition ? 'location.locating' : 'ride.ambulance.submit')}
            isBusy={isWaitingForPosition || request.isSending}
            onPress={request.submit}
          />
        </>
      }
    >
      <EmergencyCallBanner />
      <AmbulanceRouteFields
        control={control}
        positionStatus={request.positionStatus}
        hospitals={availability?.data?.hospitals ?? []}
        destination={request.destination}
        onDestinationChange={request.setDestination}
      />
      <ConditionField control={control} />
      <FormTextField
        control={control}
        name="contactPhone"
        kind="phone"
        label={t('ride.ambulance.contactPhone')}
      />
      {availability && (
        <NearbyAmbulances
          query={availability}
          onClearOperator={providerId ? clearOperator : undefined}
        />
      )}
    </Screen>
  );
}
