import { useIsFocused } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, PagedList, Screen, useIsTabScreen } from '../../components/common';
import { FleetDriverCard } from '../../components/fleet/FleetDriverCard';
import { FleetSummary } from '../../components/fleet/FleetSummary';
import { InboxButton } from '../../components/inbox/InboxButton';
import { useAlerts } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useOwnProvider } from '../../contexts/UserContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { fleetDriversRequest } from '../../services/api/pagedRequests';

/** No event reports a driver whose phone has gone silent. */
const REFETCH_INTERVAL_MS = 30_000;

export function FleetScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useOwnProvider();
  const { externalApps } = useServices();
  const { showError } = useAlerts();
  const isTabScreen = useIsTabScreen();
  const query = usePagedQuery({
    ...fleetDriversRequest,
    refetchInterval: useIsFocused() && REFETCH_INTERVAL_MS,
  });
  const title = t(isTabScreen ? 'common.tabs.fleet' : 'profile.menu.Fleet');
  const firstPage = query.data?.pages[0];
  return (
    <Screen
      header={<Header title={title} action={isTabScreen && <InboxButton />} />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <FleetDriverCard driver={item} />}
        ListHeaderComponent={
          firstPage?.items.length ? <FleetSummary counts={firstPage.counts} /> : null
        }
        empty={{
          icon: CarFront,
          title: t('driver.fleet.emptyTitle'),
          message: t('driver.fleet.emptyMessage', { name }),
          action: {
            label: t('driver.fleet.invite'),
            onPress: () =>
              externalApps.shareText(t('driver.fleet.invitation', { name })).catch(showError),
          },
        }}
      />
    </Screen>
  );
}
