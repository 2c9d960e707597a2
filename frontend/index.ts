import { reportError, startCrashReports } from '@/services/crashReports';
import { createDeviceServices } from '@/services/deviceServices';
import { storeBilling } from '@/services/storeBilling';
import { startApp } from '@/startApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
startApp({ ...createDeviceServices(apiUrl), billing: storeBilling, reportError });
