import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { DriverListener } from '../components/driver/DriverListener';
import { NotificationListener } from '../components/inbox/NotificationListener';
import { OfflinePrefetcher } from '../components/profile/OfflinePrefetcher';
import { AmbulanceListener } from '../components/ride/AmbulanceListener';
import { AccountListener } from '../components/shell/AccountListener';
import { RealtimeListener } from '../components/shell/RealtimeListener';
import { SheetProvider } from '../components/shell/SheetProvider';
import { useOptionalUser } from '../contexts/UserContext';
import { colors } from '../styles/theme';
import { screensByGate, selectGate } from './gates';
import { navigationRef } from './navigationRef';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};

/** Mounts the screens and listeners that the user's role and status allow. */
export function RootNavigator(): ReactElement {
  const user = useOptionalUser();
  const gate = selectGate(user);
  return (
    <>
      {user && <AccountListener />}
      {user && <RealtimeListener />}
      {gate === user?.role && <OfflinePrefetcher />}
      {/* The key discards the previous gate's history and open sheets. */}
      <NavigationContainer key={gate} ref={navigationRef} theme={navigationTheme}>
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screensByGate[gate]).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name as keyof StackParams}
                component={component as ComponentType}
              />
            ))}
          </Stack.Navigator>
          {user?.status === 'active' && <NotificationListener />}
          {gate === 'client' && <AmbulanceListener />}
          {gate === 'driver' && <DriverListener />}
        </SheetProvider>
      </NavigationContainer>
    </>
  );
}
