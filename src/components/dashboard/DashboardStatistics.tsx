import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { BookingKind, ProviderDashboard } from '../../services/api';
import { colors, radii } from '../../styles/theme';
import { AppText, Row } from '../common';

const Tile = styled.View<{ $isContentSized?: boolean }>`
  ${({ $isContentSized }) => ($isContentSized ? 'min-width: 31%;' : 'flex: 1;')}
  padding: 8px 10px;
  border-radius: ${radii.control}px;
  background-color: ${colors.headerTile};
`;

function StatisticTile({
  label,
  value = '–',
  isContentSized,
}: {
  label: string;
  value?: string | number;
  /** Widens the tile for a value that is a word. */
  isContentSized?: boolean;
}): ReactElement {
  return (
    <Tile accessible $isContentSized={isContentSized}>
      <AppText preset="title" color="onPrimary">
        {value}
      </AppText>
      <AppText preset="caption" color="onPrimary">
        {label}
      </AppText>
    </Tile>
  );
}

interface DashboardStatisticsProps {
  kind: BookingKind;
  /** Absent until it has loaded. */
  dashboard?: ProviderDashboard;
}

/** Its tiles are translucent and need a teal background. */
export function DashboardStatistics({ kind, dashboard }: DashboardStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const rating =
    dashboard?.ratingCount === 0 ? t('search.provider.new') : dashboard?.ratingAvg.toFixed(1);
  return (
    <Row $gap={8} $align="stretch">
      <StatisticTile label={t('booking.dashboard.newRequests')} value={dashboard?.requestCount} />
      <StatisticTile label={t(`booking.dashboard.${kind}.count`)} value={dashboard?.todayCount} />
      <StatisticTile isContentSized label={t('booking.dashboard.rating')} value={rating} />
    </Row>
  );
}
