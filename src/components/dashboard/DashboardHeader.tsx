import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProvider } from '../../contexts/UserContext';
import { useOpenStateLabel } from '../../hooks/useOpenStateLabel';
import type { ProviderDashboard } from '../../services/api';
import { AppText, GradientHeader, Row, Stack } from '../common';
import { InboxButton } from '../inbox/InboxButton';

interface DashboardHeaderProps {
  /** Absent until it has loaded. */
  dashboard?: ProviderDashboard;
  children: ReactNode;
}

export function DashboardHeader({ dashboard, children }: DashboardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { name, category } = useOwnProvider();
  const getOpenStateLabel = useOpenStateLabel();
  const openStateLabel = dashboard && getOpenStateLabel(dashboard.openState);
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
      {children}
    </GradientHeader>
  );
}
