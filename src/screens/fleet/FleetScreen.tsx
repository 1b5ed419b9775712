import { useIsFocused } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  contentStyle,
  Header,
  QueryContent,
  Screen,
  StateView,
  useIsTabScreen,
} from '../../components/common';
import { FleetDriverCard } from '../../components/fleet/FleetDriverCard';
import { sortByStatus } from '../../components/fleet/fleetStatus';
import { FleetSummary } from '../../components/fleet/FleetSummary';
import { InboxButton } from '../../components/inbox/InboxButton';
import { useAlerts } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useOwnProvider } from '../../contexts/UserContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useListFleetDrivers } from '../../services/api';

/** No event reports a driver whose phone has gone silent. */
const REFETCH_INTERVAL_MS = 30_000;

export function FleetScreen(): ReactElement {
  const { t } = useTranslation();
  const isTabScreen = useIsTabScreen();
  const query = useListFleetDrivers({
    query: { refetchInterval: useIsFocused() && REFETCH_INTERVAL_MS },
  });
  const refreshControl = useRefreshControl(query.refetch);
  const drivers = sortByStatus(query.data?.items ?? []);
  const title = t(isTabScreen ? 'common.tabs.fleet' : 'profile.menu.Fleet');
  return (
    <Screen
      header={<Header title={title} action={isTabScreen && <InboxButton />} />}
      query={query}
      isScrollable={false}
    >
      <FlatList
        data={drivers}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        renderItem={({ item }) => <FleetDriverCard driver={item} />}
        ListHeaderComponent={drivers.length > 0 ? <FleetSummary drivers={drivers} /> : null}
        ListEmptyComponent={<QueryContent query={query}>{() => <EmptyFleet />}</QueryContent>}
      />
    </Screen>
  );
}

function EmptyFleet(): ReactElement {
  const { t } = useTranslation();
  const { name } = useOwnProvider();
  const { externalApps } = useServices();
  const { showError } = useAlerts();
  return (
    <StateView
      icon={CarFront}
      title={t('driver.fleet.emptyTitle')}
      message={t('driver.fleet.emptyMessage', { name })}
      action={{
        label: t('driver.fleet.invite'),
        onPress: () =>
          externalApps.shareText(t('driver.fleet.invitation', { name })).catch(showError),
      }}
    />
  );
}
