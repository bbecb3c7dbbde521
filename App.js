import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import CrashBoundary from './components/CrashBoundary.js';
import FlashHost from './components/FlashHost.js';
import ThemeProvider from './components/ThemeProvider.js';
import { provideServices } from './hooks/services.js';
import { restoreDraft } from './hooks/useDraft.js';
import { warmLibrary } from './hooks/useLibrary.js';
import { startPro } from './hooks/usePro.js';
import { startRecords } from './hooks/useRecords.js';
import './i18n.js';
import Navigation from './Navigation.js';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font
};

SplashScreen.preventAutoHideAsync();

// Only local reads delay the first screen. A step that rejects is reported and the others continue.
async function startApp(services) {
  provideServices(services);
  const steps = [loadFonts(FONTS), startRecords(), startPro(), restoreDraft()];
  await Promise.all(steps.map((step) => step.catch(services.crashReports.report)));
}

export default function App({ services }) {
  const [hasStarted, setStarted] = useState(false);
  const [hasCrashed, setCrashed] = useState(false);

  useEffect(() => {
    startApp(services).then(() => setStarted(true));
  }, [services]);

  function handleNavigationReady() {
    SplashScreen.hide();
    warmLibrary();
  }

  function handleCrash(error) {
    SplashScreen.hide();
    setCrashed(true);
    services.crashReports.report(error);
  }

  if (!hasStarted) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ThemeProvider>
          <CrashBoundary onError={handleCrash}>
            <Navigation ignoresLaunchUrl={hasCrashed} onReady={handleNavigationReady} />
          </CrashBoundary>
          <FlashHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
