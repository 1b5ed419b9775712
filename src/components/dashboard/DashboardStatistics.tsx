import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { BookingKind, ProviderDashboard } from '../../services/api';
import { type ColorName, colors, radii } from '../../styles/theme';
import { AppText, Row } from '../common';

// $isContentSized widens a tile for a value that is a word.
const Tile = styled.View<{ $fill: ColorName; $isContentSized?: boolean }>`
  ${({ $isContentSized }) => ($isContentSized ? 'min-width: 31%;' : 'flex: 1;')}
  padding: 8px 10px;
  border-radius: ${radii.control}px;
  background-color: ${({ $fill }) => colors[$fill]};
`;

interface DashboardStatisticsProps {
  kind: BookingKind;
  /** Absent until it has loaded. */
  dashboard?: ProviderDashboard;
  isOnGradient?: boolean;
}

export function DashboardStatistics({
  kind,
  dashboard,
  isOnGradient,
}: DashboardStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const rating =
    dashboard?.ratingCount === 0 ? t('search.provider.new') : dashboard?.ratingAvg.toFixed(1);
  const statistics = [
    { label: t('booking.dashboard.newRequests'), value: dashboard?.requestCount },
    { label: t(`booking.dashboard.${kind}.count`), value: dashboard?.todayCount },
    { label: t('booking.dashboard.rating'), value: rating, isContentSized: true },
  ];
  return (
    <Row $gap={8} $align="stretch">
      {statistics.map(({ label, value = '–', isContentSized }) => (
        <Tile
          key={label}
          accessible
          $fill={isOnGradient ? 'headerTile' : 'headerStart'}
          $isContentSized={isContentSized}
        >
          <AppText preset="title" color="onPrimary">
            {value}
          </AppText>
          <AppText preset="caption" color="onPrimary">
            {label}
          </AppText>
        </Tile>
      ))}
    </Row>
  );
}
