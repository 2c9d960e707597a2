import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import { startApp } from '@/startApp';

import { fakeAppleSignIn } from './appleSignIn.fake';
import { createFakeBilling } from './billing.fake';
import { applyStoredFontScale } from './browserFontScale';
import { createBrowserServices } from './browserServices';

// A phone reaches the API on the computer that serves its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

if (Platform.OS === 'web') applyStoredFontScale();

startApp({
  ...(Platform.OS === 'web' ? createBrowserServices() : createDeviceServices(`http://${host}:8000`)),
  // The dev server accepts only the stand-ins' Apple tokens and receipts.
  appleSignIn: fakeAppleSignIn,
  billing: createFakeBilling(),
  reportError: console.error,
});
