import { createHttpTransport } from '@/services/api/transport';
import { deviceAppleSignIn } from '@/services/appleSignIn';
import { NativeDateTimePicker } from '@/services/dateTimePicker';
import { deviceFilePicker } from '@/services/filePicker';
import { deviceNotifications } from '@/services/notifications';
import type { Services } from '@/services/services';
import { deviceSharing } from '@/services/sharing';
import { secureTokenStorage } from '@/services/tokenStorage';

/** Returns the services that need no native module beyond Expo's own. */
export function createDeviceServices(apiUrl: string): Omit<Services, 'billing' | 'reportError'> {
  return {
    apiUrl,
    appleSignIn: deviceAppleSignIn,
    DateTimePicker: NativeDateTimePicker,
    filePicker: deviceFilePicker,
    notifications: deviceNotifications,
    sharing: deviceSharing,
    tokenStorage: secureTokenStorage,
    transport: createHttpTransport(apiUrl),
  };
}
