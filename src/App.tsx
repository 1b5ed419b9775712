import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AlertProvider } from './components/shell/AlertProvider';
import { DeviceStateListener } from './components/shell/DeviceStateListener';
import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { RuntimeProvider } from './components/shell/RuntimeProvider';
import { RootNavigator } from './routes/RootNavigator';
import type { PlatformServices } from './services/platform/types';
import { colors } from './styles/theme';

export function App({ services }: { services: PlatformServices }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      {/* An edge-to-edge window does not shrink for the keyboard, so this shrinks every screen and sheet. */}
      <KeyboardAvoidingView behavior="padding" style={styles.root}>
        {/* Inside the shrunken area, the bottom inset is 0 while the keyboard covers the navigation bar. */}
        <SafeAreaProvider>
          <RuntimeProvider services={services}>
            <DeviceStateListener />
            <ErrorBoundary crashReporter={services.crashReporter}>
              <AlertProvider>
                <RootNavigator />
              </AlertProvider>
            </ErrorBoundary>
          </RuntimeProvider>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
