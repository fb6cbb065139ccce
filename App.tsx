import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import FlashMessageHost from './components/FlashMessageHost';
import { ServicesContext } from './contexts/ServicesContext';
import RootNavigator from './navigation/RootNavigator';
import StorageGate from './screens/launch/StorageGate';
import type { AppServices } from './services/appServices';
import { createQueryClient } from './services/queryClient';

interface AppProps {
  services: AppServices;
}

export default function App({ services }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const isDark = useColorScheme() === 'dark';

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <StorageGate>
                <RootNavigator />
              </StorageGate>
              <FlashMessageHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
