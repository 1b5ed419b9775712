import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProvider } from '../contexts/UserContext';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { FleetScreen } from '../screens/fleet/FleetScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { DashboardScreen } from '../screens/provider/DashboardScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SlotEditorScreen } from '../screens/schedule/SlotEditorScreen';
import { bookingKindByCategory, isFleetOperator } from '../utils/categories';
import { createTabOptions, renderTabBar } from './TabBar';
import type { ProviderTabParams } from './types';

const Tabs = createBottomTabNavigator<ProviderTabParams>();

/** The tabs fit the category: a pharmacy has hours and no slots, and an operator has a fleet. */
export function ProviderTabs(): ReactElement {
  const { t } = useTranslation();
  const { category } = useOwnProvider();
  const kind = bookingKindByCategory[category];
  const catalogTitle = t(kind === 'order' ? 'common.tabs.catalog' : 'common.tabs.services');
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      {kind && (
        <Tabs.Screen
          name="Requests"
          component={DashboardScreen}
          options={createTabOptions(t('common.tabs.requests'), Inbox)}
        />
      )}
      {isFleetOperator(category) && (
        <Tabs.Screen
          name="Fleet"
          component={FleetScreen}
          options={createTabOptions(t('common.tabs.fleet'), CarFront)}
        />
      )}
      {kind === 'appointment' ? (
        <Tabs.Screen
          name="Schedule"
          component={ScheduleScreen}
          options={createTabOptions(t('common.tabs.schedule'), CalendarDays)}
        />
      ) : (
        <Tabs.Screen
          name="Schedule"
          component={SlotEditorScreen}
          options={createTabOptions(t('common.tabs.hours'), Clock)}
        />
      )}
      {!isFleetOperator(category) && (
        <Tabs.Screen
          name="Catalog"
          component={CatalogScreen}
          options={createTabOptions(catalogTitle, Package)}
        />
      )}
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), Store)}
      />
    </Tabs.Navigator>
  );
}
