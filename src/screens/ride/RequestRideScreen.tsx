import { skipToken, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Band,
  Button,
  Card,
  CardSkeleton,
  CategoryTile,
  ErrorNotice,
  Header,
  Notice,
  QueryContent,
  Row,
  Screen,
  Skeleton,
  SkeletonBlock,
  TitleBlock,
} from '../../components/common';
import type { LocationChoice } from '../../components/location/locationChoice';
import { LocationField } from '../../components/location/LocationField';
import { useBooking } from '../../hooks/useBooking';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormatter } from '../../hooks/useFormatter';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useStoreBooking } from '../../hooks/useStoreBooking';
import type { ScreenProps } from '../../routes/types';
import {
  type Booking,
  createRide,
  previewRide,
  type RideEstimate,
  type RideInput,
} from '../../services/api';
import { PickupTimeField } from './PickupTimeField';

export function RequestRideScreen({ route }: ScreenProps<'RequestRide'>): ReactElement {
  const { bookingId, purpose } = route.params;
  const { t } = useTranslation();
  const query = useBooking(bookingId);
  const replaceScreen = useReplaceScreen();
  const storeBooking = useStoreBooking();
  const [location, setLocation] = useState<LocationChoice>();
  const [scheduledAt, setScheduledAt] = useState<string>();
  const place = location?.place;
  useDiscardConfirmation(Boolean(place?.text));

  const estimate = useQuery({
    queryKey: ['rideEstimate', bookingId, place?.lat, place?.lng],
    queryFn: place ? () => previewRide(bookingId, { purpose, place }) : skipToken,
    gcTime: 0,
  });
  const request = useCreateMutation(
    (input: RideInput, options) => createRide(bookingId, input, options),
    {
      onSuccess: ride => {
        if (query.data) {
          storeBooking({ ...query.data, ride, allowedActions: [] });
        }
        replaceScreen('RideTracking', { bookingId });
      },
    },
  );
  const submitRequest = (): void => place && request.mutate({ purpose, place, scheduledAt });

  return (
    <Screen
      header={<Header title={t(`ride.request.${purpose}`)} />}
      footer={
        <>
          <ErrorNotice error={estimate.error} onRetry={estimate.refetch} />
          <ErrorNotice error={request.error} onRetry={submitRequest} />
          {estimate.isLoading && (
            <Skeleton>
              <SkeletonBlock $height={50} />
            </Skeleton>
          )}
          {estimate.data && <Fare estimate={estimate.data} />}
          <Button
            label={t('ride.request.submit')}
            isDisabled={!estimate.data}
            isBusy={request.isPending}
            onPress={submitRequest}
          />
        </>
      }
    >
      <QueryContent query={query} skeleton={<CardSkeleton cardCount={2} />}>
        {booking => (
          <>
            <VisitCard booking={booking} />
            <PickupTimeField
              slotStart={purpose === 'outbound' ? booking.slotStart : null}
              value={scheduledAt}
              onChange={setScheduledAt}
            />
            <LocationField
              label={t(purpose === 'outbound' ? 'ride.pickup' : 'ride.destination')}
              value={location}
              onChange={setLocation}
            />
            <Notice message={t(place ? 'ride.request.payment' : 'ride.request.choosePlace')} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function VisitCard({
  booking: { provider, slotStart },
}: {
  booking: Booking;
}): ReactElement | null {
  const { formatDateTime } = useFormatter();
  if (!provider) {
    return null;
  }
  return (
    <Card>
      <Row>
        <CategoryTile category={provider.category} photoUrl={provider.photoUrl} />
        <TitleBlock
          title={provider.name}
          subtitle={slotStart ? formatDateTime(slotStart) : provider.addressText}
        />
      </Row>
    </Card>
  );
}

function Fare({ estimate }: { estimate: RideEstimate }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatMoney } = useFormatter();
  return (
    <Band accessible $spread>
      <AppText preset="label">
        {t('ride.fareWithDistance', { distance: formatDistance(estimate.distanceKm) })}
      </AppText>
      <AppText preset="title" color="primary">
        {formatMoney(estimate.fare)}
      </AppText>
    </Band>
  );
}
