import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from './components/CrashScreen';
import { FeedbackProvider } from './components/ui/FeedbackProvider';
import { QueryProvider } from './hooks/query/QueryProvider';
import { NavigationRoot } from './navigation/NavigationRoot';
import { PreferencesProvider } from './PreferencesProvider';
import { ServicesContext, type AppServices } from './services/appServices';
import { SessionProvider } from './session/SessionProvider';
import { StartupGate } from './StartupGate';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryProvider>
              <StartupGate>
                <PreferencesProvider>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <SessionProvider>
                      <FeedbackProvider>
                        <NavigationRoot />
                      </FeedbackProvider>
                    </SessionProvider>
                  </ErrorBoundary>
                </PreferencesProvider>
              </StartupGate>
            </QueryProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
