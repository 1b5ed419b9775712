import Ambulance from 'lucide-react-native/icons/ambulance';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Job, RideState } from '../../services/api';
import type { Tone } from '../../styles/theme';
import { AppText, Band, Card, IconTile, Row, Tag, TaggedTitle } from '../common';
import { AreaStops } from './AreaStops';

const iconByPurpose = {
  ambulance: Ambulance,
  delivery: Package,
  outbound: CarTaxiFront,
  return: CarTaxiFront,
};
const toneByState: Partial<Record<RideState, Tone>> = { delivered: 'done', failed: 'failed' };

export function PastJobCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDistance, formatDateTime } = useFormatter();
  const earnedFare = job.state === 'delivered' ? job.fare : undefined;
  return (
    <Card>
      <Row>
        <IconTile icon={iconByPurpose[job.purpose]} />
        <TaggedTitle
          title={t(`driver.purpose.${job.purpose}`)}
          subtitle={formatDateTime(job.updatedAt)}
        >
          <Tag label={t(`driver.state.${job.state}`)} tone={toneByState[job.state] ?? 'neutral'} />
        </TaggedTitle>
      </Row>
      <AreaStops job={job} />
      <Band accessible $spread>
        <AppText color="textSecondary">
          {job.distanceKm === undefined
            ? job.reference
            : `${job.reference} · ${formatDistance(job.distanceKm)}`}
        </AppText>
        <AppText
          preset={earnedFare ? 'heading' : 'label'}
          color={earnedFare ? 'primary' : 'textSecondary'}
        >
          {earnedFare ? formatMoney(earnedFare) : t('driver.history.noFare')}
        </AppText>
      </Band>
    </Card>
  );
}
