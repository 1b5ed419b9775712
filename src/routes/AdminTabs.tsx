import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Flag from 'lucide-react-native/icons/flag';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountsScreen } from '../screens/admin/AccountsScreen';
import { ReportsScreen } from '../screens/admin/ReportsScreen';
import { VerificationScreen } from '../screens/admin/VerificationScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { createTabOptions, renderTabBar } from './TabBar';
import type { AdminTabParams } from './types';

const Tabs = createBottomTabNavigator<AdminTabParams>();

export function AdminTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="Verification"
        component={VerificationScreen}
        options={createTabOptions(t('common.tabs.verification'), ShieldCheck)}
      />
      <Tabs.Screen
        name="Reports"
        component={ReportsScreen}
        options={createTabOptions(t('common.tabs.reports'), Flag)}
      />
      <Tabs.Screen
        name="Accounts"
        component={AccountsScreen}
        options={createTabOptions(t('common.tabs.accounts'), Users)}
      />
      <Tabs.Screen
        name="Settings"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.settings'), Settings)}
      />
    </Tabs.Navigator>
  );
}
