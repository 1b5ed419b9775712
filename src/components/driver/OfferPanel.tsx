import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { changeRideState, declineOffer } from '../../services/api';
import { AppText, Button, ErrorNotice, Row, Stack } from '../common';
import { MapPanel } from '../ride/MapPanel';
import { RouteStops } from '../ride/RouteStops';
import { CollectBand } from './CollectBand';
import { CountdownRing } from './CountdownRing';
import type { OpenOffer } from './driverQueries';
import { useAreaLabels } from './useAreaLabels';
import { useJobMutation } from './useJobMutation';

export function OfferPanel({
  offer,
  notices,
}: {
  offer: OpenOffer;
  notices: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDistance } = useFormatter();
  const { pickupArea, dropArea } = useAreaLabels(offer);
  const title = t(`driver.offer.title.${offer.purpose}`);
  useAnnouncement(title);
  return (
    <MapPanel footer={<OfferActions rideId={offer.rideId} />}>
      <Row>
        <Stack $fill $gap={0}>
          <AppText
            role="heading"
            preset="label"
            color={offer.purpose === 'ambulance' ? 'danger' : 'textSecondary'}
          >
            {offer.distanceKm === undefined
              ? title
              : `${title} · ${formatDistance(offer.distanceKm)}`}
          </AppText>
          <AppText preset={offer.fare ? 'display' : 'title'}>
            {offer.fare ? formatMoney(offer.fare) : t('driver.offer.fareByDistance')}
          </AppText>
        </Stack>
        <CountdownRing deadline={offer.deadline} />
      </Row>
      <RouteStops
        pickup={{
          title: pickupArea,
          subtitle: t('driver.offer.fromYou', { distance: formatDistance(offer.pickupDistanceKm) }),
        }}
        drop={{ title: dropArea, subtitle: t('driver.offer.addressAfterAccept') }}
      />
      <CollectBand fare={offer.fare} amountToCollect={offer.amountToCollect} />
      {notices}
    </MapPanel>
  );
}

function OfferActions({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables, error } = useJobMutation((answer: 'accept' | 'decline') =>
    answer === 'accept' ? changeRideState(rideId, { state: 'assigned' }) : declineOffer(rideId),
  );
  const pendingAnswer = isPending ? variables : undefined;
  return (
    <>
      <ErrorNotice error={error} onRetry={variables && (() => mutate(variables))} />
      <Row $gap={8}>
        <Button
          flex={1}
          variant="outline"
          label={t('driver.offer.decline')}
          isBusy={pendingAnswer === 'decline'}
          isDisabled={pendingAnswer === 'accept'}
          onPress={() => mutate('decline')}
        />
        <Button
          flex={2}
          label={t('driver.offer.accept')}
          isBusy={pendingAnswer === 'accept'}
          isDisabled={pendingAnswer === 'decline'}
          onPress={() => mutate('accept')}
        />
      </Row>
    </>
  );
}
