import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../contexts/UserContext';
import { BookingsScreen } from '../screens/booking/BookingsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { CartScreen } from '../screens/order/CartScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { useAppSelector } from '../store';
import { selectCartItemCount } from '../store/cartSlice';
import { createTabOptions, renderTabBar } from './TabBar';
import type { ClientTabParams, ScreenProps } from './types';

const Tabs = createBottomTabNavigator<ClientTabParams>();

/** A provider who buys sees these tabs too; its last tab then returns to its own. */
export function ClientTabs({ navigation }: ScreenProps<'ClientTabs'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const cartItemCount = useAppSelector(selectCartItemCount);
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), House)}
      />
      <Tabs.Screen
        name="Bookings"
        component={BookingsScreen}
        options={createTabOptions(t('common.tabs.bookings'), CalendarDays)}
      />
      <Tabs.Screen
        name="Cart"
        component={CartScreen}
        options={createTabOptions(t('common.tabs.cart'), ShoppingBag, cartItemCount)}
      />
      {role === 'provider' ? (
        <Tabs.Screen
          name="Business"
          component={ProfileScreen}
          options={createTabOptions(t('common.tabs.business'), Store)}
          listeners={{
            tabPress: event => {
              event.preventDefault();
              navigation.popTo('ProviderTabs');
            },
          }}
        />
      ) : (
        <Tabs.Screen
          name="Profile"
          component={ProfileScreen}
          options={createTabOptions(t('common.tabs.profile'), UserRound)}
        />
      )}
    </Tabs.Navigator>
  );
}
