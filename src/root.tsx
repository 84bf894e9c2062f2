import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/shell/error-boundary';
import { ToastHost } from '@/components/shell/toast-host';
import { RootNavigation } from '@/navigation/root-navigation';
import { AppearanceProvider } from '@/providers/appearance-provider';
import { QueryProvider } from '@/providers/query-provider';
import { installServices, type Services } from '@/services/registry';
import { usePreferencesStore } from '@/stores/preferences-store';
import { getAccountId, useSessionStore } from '@/stores/session-store';

void SplashScreen.preventAutoHideAsync();

async function startApp(services: Services): Promise<void> {
  installServices(services);
  services.crashReporter.start();
  await Promise.all([usePreferencesStore.persist.rehydrate(), useSessionStore.persist.rehydrate()]);
}

export function Root({ services }: { services: Services }): ReactNode {
  const [isStarted, setIsStarted] = useState(false);
  const accountId = useSessionStore(getAccountId);

  useEffect(() => {
    void startApp(services).then(() => {
      setIsStarted(true);
      SplashScreen.hide();
    });
  }, [services]);

  if (!isStarted) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppearanceProvider>
            <ErrorBoundary>
              <QueryProvider key={accountId} accountId={accountId}>
                <RootNavigation />
              </QueryProvider>
            </ErrorBoundary>
            <ToastHost />
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
