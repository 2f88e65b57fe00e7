import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider, useAppFonts } from '../../design';
import { RuntimeProvider, type Runtime } from '../../runtime';
import type { Services } from '../../services/services';
import { LockGate } from '../lock/LockGate';
import type { ReminderController } from '../reminders/reminderController';
import { ReminderProvider } from '../reminders/ReminderProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { StartupFailureScreen } from './StartupFailureScreen';
import { PreferredThemeProvider } from './ThemeProviders';
import { useStartup } from './useStartup';

interface AppRootProps {
  services: Services;
  loadRuntime: () => Promise<Runtime>;
  reminderController: ReminderController;
  children: ReactNode;
}

export function AppRoot({
  services,
  loadRuntime,
  reminderController,
  children,
}: AppRootProps): ReactNode {
  const areFontsReady = useAppFonts();
  const { startup, retryStartup } = useStartup(loadRuntime);
  const isReady = areFontsReady && startup.status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup.status === 'failed' ? (
            <StartupFailureScreen
              error={startup.error}
              deviceSettings={services.deviceSettings}
              onRetry={retryStartup}
            />
          ) : (
            <RuntimeProvider runtime={startup.runtime}>
              <ReminderProvider controller={reminderController}>
                <PreferredThemeProvider>
                  <LockGate>
                    <ErrorBoundary>
                      <OverlayProvider>{children}</OverlayProvider>
                    </ErrorBoundary>
                  </LockGate>
                </PreferredThemeProvider>
              </ReminderProvider>
            </RuntimeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
