import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OfflineContext } from '@/components/ui/OfflineBanner';
import { Toasts } from '@/components/ui/Toasts';
import { Colors } from '@/constants/theme';
import { useConnectivityMonitor } from '@/features/shell/useConnectivityMonitor';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppSelector } from '@/store/hooks';
import { selectIsSessionRestored, selectToken } from '@/store/session';
import { StoreProvider } from '@/store/StoreProvider';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: Colors.background } };

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <StoreProvider>
            <RootNavigator />
          </StoreProvider>
          <Toasts />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootNavigator() {
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold });
  const isReady = useAppSelector(selectIsSessionRestored) && (areFontsLoaded || fontError !== null);
  const isSignedIn = useAppSelector(selectToken) !== null;
  const isOffline = useIsOffline();
  useConnectivityMonitor();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <OfflineContext value={isOffline}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </OfflineContext>
  );
}
