import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CardSkeleton, MenuRow, QueryContent, Screen } from '../../components/common';
import { DashboardHeader } from '../../components/dashboard/DashboardHeader';
import {
  OverdueSection,
  RequestSection,
  TodaySection,
} from '../../components/dashboard/DashboardSections';
import { DashboardStatistics } from '../../components/dashboard/DashboardStatistics';
import { SetupPrompts } from '../../components/dashboard/SetupPrompts';
import { OnDutySwitch } from '../../components/inbox/OnDutySwitch';
import { useOwnProvider } from '../../contexts/UserContext';
import { useGetProviderDashboard } from '../../services/api';
import { bookingKindByCategory } from '../../utils/categories';

/** The open state and the day change with time, which no event reports. */
const REFETCH_INTERVAL_MS = 5 * 60_000;
/** Below this window height, at font scale 1, pinned statistics leave no room for a whole request card. */
const COMPACT_WINDOW_HEIGHT = 600;

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A taxi fleet, which has no kind, does not get this tab.
  const kind = bookingKindByCategory[useOwnProvider().category] ?? 'ambulance';
  const query = useGetProviderDashboard({ query: { refetchInterval: REFETCH_INTERVAL_MS } });
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;
  const header = (
    <DashboardHeader dashboard={query.data}>
      {!isCompact && <DashboardStatistics isOnGradient kind={kind} dashboard={query.data} />}
    </DashboardHeader>
  );
  return (
    <Screen header={header} query={query}>
      <QueryContent query={query} skeleton={<CardSkeleton cardCount={2} bodyHeight={96} />}>
        {dashboard => (
          <>
            <SetupPrompts kind={kind} dashboard={dashboard} />
            <RequestSection dashboard={dashboard} />
            <OnDutySwitch />
            {isCompact && <DashboardStatistics kind={kind} dashboard={dashboard} />}
            <TodaySection kind={kind} dashboard={dashboard} />
            <OverdueSection dashboard={dashboard} />
            <MenuRow
              icon={ClipboardList}
              title={t('booking.allBookings')}
              subtitle={t('booking.allBookingsHint')}
              onPress={() => navigation.navigate('ProviderBookings')}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
