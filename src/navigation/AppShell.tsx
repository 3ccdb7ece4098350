import { NavigationContainer } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { DragLayer } from '@/components/drag/DragLayer';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { createNavigationTheme, DARK_THEME, LIGHT_THEME } from '@/constants/themes';
import { ColorsContext } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';

import { RootNavigator } from './RootNavigator';

/** The theme, and the layers that surround every screen. */
export function AppShell(): ReactElement {
  const preference = useStore(useServices().settings, (settings) => settings.theme);
  const systemScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  // Paper follows the reduced-motion setting by itself only when it is given no theme.
  const animation = { scale: useReducedMotion() ? 0 : 1 };

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <NavigationBar style={theme.dark ? 'light' : 'dark'} />
      <ColorsContext value={theme.colors}>
        <KeyboardProvider>
          <PaperProvider theme={{ ...theme, animation }}>
            <NavigationContainer
              theme={createNavigationTheme(theme)}
              documentTitle={{ enabled: false }}
              onReady={SplashScreen.hide}
            >
              <OverlayHost>
                <DragLayer>
                  <RootNavigator />
                </DragLayer>
              </OverlayHost>
            </NavigationContainer>
          </PaperProvider>
        </KeyboardProvider>
      </ColorsContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
