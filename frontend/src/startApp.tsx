import '@expo/metro-runtime';
import '@/intlPolyfills';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { ServicesContext, type Services } from '@/services/services';

export function startApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('./app');
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
