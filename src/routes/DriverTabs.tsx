import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Navigation from 'lucide-react-native/icons/navigation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobHistoryScreen } from '../screens/driver/JobHistoryScreen';
import { JobsScreen } from '../screens/driver/JobsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { createTabOptions, renderTabBar } from './TabBar';
import type { DriverTabParams } from './types';

const Tabs = createBottomTabNavigator<DriverTabParams>();

export function DriverTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={createTabOptions(t('common.tabs.jobs'), Navigation)}
      />
      <Tabs.Screen
        name="History"
        component={JobHistoryScreen}
        options={createTabOptions(t('common.tabs.history'), ReceiptText)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), UserRound)}
      />
    </Tabs.Navigator>
  );
}
