import '../global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '../components/DataProvider';
import { ErrorBoundary } from '../components/navigation/ErrorBoundary';
import type { Services } from '../hooks/useServices';
import { AppContent } from './AppContent';
import { setUpPlatform } from './setUpPlatform';

/** Creates the root component around the services that an entry point provides. */
export function createApp(services: Services) {
  setUpPlatform(services);
  void preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          <DataProvider services={services}>
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
          </DataProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
