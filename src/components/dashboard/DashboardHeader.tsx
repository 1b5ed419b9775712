import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useOwnProvider } from '../../contexts/UserContext';
import { useOpenStateLabel } from '../../hooks/useOpenStateLabel';
import type { BookingKind, ProviderDashboard } from '../../services/api';
import { colors, radii } from '../../styles/theme';
import { AppText, GradientHeader, Row, Stack } from '../common';
import { InboxButton } from '../inbox/InboxButton';

const Tiles = styled.View`
  flex-direction: row;
  gap: 8px;
`;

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

interface DashboardHeaderProps {
  kind: BookingKind;
  /** Absent until it has loaded. */
  dashboard?: ProviderDashboard;
}

export function DashboardHeader({ kind, dashboard }: DashboardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { name, category } = useOwnProvider();
  const getOpenStateLabel = useOpenStateLabel();
  const openStateLabel = dashboard && getOpenStateLabel(dashboard.openState);
  const rating =
    dashboard?.ratingCount === 0 ? t('search.provider.new') : dashboard?.ratingAvg.toFixed(1);
  return (
    <GradientHeader>
      <Row>
        <Stack $fill $gap={0}>
          <AppText role="heading" preset="title" color="onPrimary" numberOfLines={1}>
            {name}
          </AppText>
          <AppText color="onPrimary">{openStateLabel ?? t(`category.name.${category}`)}</AppText>
        </Stack>
        <InboxButton isOnGradient />
      </Row>
      <Tiles>
        <StatisticTile label={t('booking.dashboard.newRequests')} value={dashboard?.requestCount} />
        <StatisticTile label={t(`booking.dashboard.${kind}.count`)} value={dashboard?.todayCount} />
        <StatisticTile isContentSized label={t('booking.dashboard.rating')} value={rating} />
      </Tiles>
    </GradientHeader>
  );
}
