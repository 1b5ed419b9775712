import Power from 'lucide-react-native/icons/power';
import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { hasErrorCode, useListJobs } from '../../services/api';
import {
  AppText,
  Band,
  Button,
  CardSkeleton,
  ErrorState,
  IconTile,
  Row,
  TitleBlock,
} from '../common';
import { MapPanel } from '../ride/MapPanel';
import { useActiveJob, usePresence } from './driverQueries';
import { useIsJobChanging } from './useJobMutation';
import type { OnlineSwitch } from './useOnlineSwitch';

const tileByStatus = {
  offline: { icon: Power, tone: 'neutral' },
  online: { icon: Radar, tone: 'primary' },
  unreachable: { icon: WifiOff, tone: 'failed' },
  disconnected: { icon: WifiOff, tone: 'neutral' },
} as const;

interface IdlePanelProps {
  onlineSwitch: OnlineSwitch;
  notices: ReactNode;
}

/** The panel without an offer or a job. It says so only once the server has confirmed it. */
export function IdlePanel({ onlineSwitch, notices }: IdlePanelProps): ReactElement {
  const { t } = useTranslation();
  const { query: presenceQuery, status } = usePresence();
  const { query: jobQuery } = useActiveJob();
  const queries = [presenceQuery, jobQuery];
  const isLoading = useIsJobChanging() || queries.some(query => !query.data);
  const failedQuery = queries.find(query => query.isError);
  const refetchQueries = (): void => queries.forEach(query => query.refetch());
  if (hasErrorCode(failedQuery?.error, 'no_connection')) {
    return (
      <MapPanel
        footer={<Button variant="outline" label={t('common.retry')} onPress={refetchQueries} />}
      >
        <StatusRow status="disconnected" />
        <LastFare />
      </MapPanel>
    );
  }
  if (failedQuery || isLoading) {
    return (
      <MapPanel>
        {failedQuery ? (
          <ErrorState error={failedQuery.error} onRetry={refetchQueries} />
        ) : (
          <CardSkeleton cardCount={1} />
        )}
      </MapPanel>
    );
  }
  const goOnlineButton = (
    <Button
      label={t('driver.goOnline')}
      isBusy={onlineSwitch.isPending}
      onPress={() => onlineSwitch.setOnline(true)}
    />
  );
  return (
    <MapPanel footer={status === 'offline' && goOnlineButton}>
      <StatusRow status={status} />
      {notices}
      <LastFare />
    </MapPanel>
  );
}

function StatusRow({ status }: { status: keyof typeof tileByStatus }): ReactElement {
  const { t } = useTranslation();
  const title = t(`driver.idle.${status}.title`);
  useAnnouncement(title);
  return (
    <Row>
      <IconTile size={48} {...tileByStatus[status]} />
      <TitleBlock title={title} subtitle={t(`driver.idle.${status}.message`)} />
    </Row>
  );
}

/** The driver of an ambulance without a destination pin first sees the fare here, after Delivered. */
function LastFare(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const job = useListJobs({ tab: 'past', limit: 1 }).data?.items[0];
  if (job?.state !== 'delivered' || !job.fare) {
    return null;
  }
  return (
    <Band accessible>
      <TitleBlock
        preset="label"
        title={t('driver.lastFare')}
        subtitle={formatDateTime(job.updatedAt)}
      />
      <AppText preset="title" color="primary">
        {formatMoney(job.fare)}
      </AppText>
    </Band>
  );
}
