import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  CardSkeleton,
  CategoryTile,
  Divider,
  Field,
  Notice,
  type QueryState,
  Row,
  TitleBlock,
} from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import type { AmbulanceAvailability } from '../../services/api';

interface NearbyAmbulancesProps {
  query: QueryState<AmbulanceAvailability>;
  /** Present while the request is limited to one operator. */
  onClearOperator?(): void;
}

/** Informs only: a request is sent whatever this list holds, and also when it fails to load. */
export function NearbyAmbulances({ query, onClearOperator }: NearbyAmbulancesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  if (!query.data) {
    return query.isError ? (
      <Notice
        tone="waiting"
        message={t('ride.ambulance.listFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    ) : (
      <CardSkeleton cardCount={1} bodyHeight={0} />
    );
  }
  const anyOperatorAction = onClearOperator && {
    label: t('ride.ambulance.askAnyOperator'),
    onPress: onClearOperator,
  };
  if (query.data.items.length === 0) {
    const message = t(
      onClearOperator ? 'ride.ambulance.noneAtOperator' : 'ride.ambulance.noneAvailable',
    );
    return <Notice tone="waiting" message={message} action={anyOperatorAction} />;
  }
  return (
    <Field label={t('ride.ambulance.available')}>
      <Card>
        {query.data.items.map(({ providerId, name, distanceKm }, index) => (
          <Fragment key={providerId}>
            {index > 0 && <Divider />}
            <Row accessible>
              <CategoryTile category="ambulance" size={40} />
              <TitleBlock preset="label" title={name} />
              <AppText color="textSecondary">{formatDistance(distanceKm)}</AppText>
            </Row>
          </Fragment>
        ))}
      </Card>
      {anyOperatorAction && (
        <Notice message={t('ride.ambulance.oneOperator')} action={anyOperatorAction} />
      )}
    </Field>
  );
}
