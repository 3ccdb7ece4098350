import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useCallback, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_FAMILIES } from '@/constants/typography';
import type { DevicePlatform } from '@/DevicePlatform';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { ServicesContext } from '@/hooks/useServices';
import { AppShell } from '@/navigation/AppShell';
import { StartupErrorScreen } from '@/screens/StartupErrorScreen';
import { getRunningServices } from '@/stores/getRunningServices';

const FONT_ASSETS = {
  ...MaterialCommunityIcons.font,
  [FONT_FAMILIES.regular]: require('../assets/fonts/Inter_400Regular.ttf'),
  [FONT_FAMILIES.medium]: require('../assets/fonts/Inter_500Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../assets/fonts/Inter_600SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../assets/fonts/Inter_700Bold.ttf'),
};

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  platform: DevicePlatform;
}

export function App({ platform }: AppProps): ReactElement {
  const [attemptNumber, setAttemptNumber] = useState(1);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppLoader
        key={attemptNumber}
        platform={platform}
        onRetry={() => setAttemptNumber(attemptNumber + 1)}
      />
    </SafeAreaProvider>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the stored state have loaded. */
function AppLoader({ platform, onRetry }: AppProps & { onRetry(): void }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { value: services, errorCode } = useAsyncResult(
    useCallback(() => getRunningServices(platform), [platform]),
  );

  if (!areFontsLoaded && !fontError) return null;
  if (errorCode) return <StartupErrorScreen onRetry={onRetry} />;
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <AppShell />
      <platform.ArchiveEngineView />
    </ServicesContext>
  );
}
