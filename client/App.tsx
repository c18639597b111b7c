import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { AppProviders } from '@/AppProviders';
import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import { StartupGate } from '@/navigation/StartupGate';
import { CrashScreen } from '@/screens/startup/CrashScreen';
import type { Services } from '@/services/types';
import { watchEnvironment } from '@/store/environment';
import { startApp } from '@/store/startup';
import { createStores } from '@/store/stores';

const FONTS = {
  Archivo_400Regular,
  Archivo_600SemiBold,
  IBMPlexMono_500Medium,
  Oswald_600SemiBold,
  ...Feather.font,
};

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isStarting = useStore(stores.startup, ({ status }) => status === 'starting');
  // Without its fonts the app still works in the system's.
  const isVisible = (areFontsLoaded || fontError !== null) && !isStarting;

  useEffect(() => {
    void startApp(stores);
    return watchEnvironment(stores);
  }, [stores]);

  useEffect(() => {
    if (isVisible) SplashScreen.hide();
  }, [isVisible]);

  return (
    <AppProviders stores={stores}>
      <StatusBar style="dark" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <FeedbackProvider>{isVisible && <StartupGate />}</FeedbackProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
