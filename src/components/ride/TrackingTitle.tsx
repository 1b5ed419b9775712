import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { AppText, Stack } from '../common';
import type { DriverPosition } from './useDriverPosition';

const POSITION_AGE_REFRESH_MS = 15_000;

interface TrackingTitleProps {
  title: string;
  position: DriverPosition;
}

/** A running ride's heading, with the driver's distance and the age of the position. */
export function TrackingTitle({ title, position }: TrackingTitleProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElapsed } = useFormatter();
  const now = useNow(POSITION_AGE_REFRESH_MS);
  const { driverDistanceKm, driverPositionAt } = position;

  function describePosition(reportedAt: string): string {
    const elapsed = formatElapsed(reportedAt, now);
    return driverDistanceKm === undefined
      ? t('ride.tracking.age', { elapsed })
      : t('ride.tracking.distanceAndAge', { distance: formatDistance(driverDistanceKm), elapsed });
  }

  return (
    <Stack $gap={0}>
      <AppText role="heading" preset="title">
        {title}
      </AppText>
      {driverPositionAt ? (
        <AppText color="textSecondary">{describePosition(driverPositionAt)}</AppText>
      ) : null}
    </Stack>
  );
}
