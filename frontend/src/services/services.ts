import { createContext, use } from 'react';

import type { Transport } from '@/services/api/transport';
import type { AppleSignIn } from '@/services/appleSignIn';
import type { Billing } from '@/services/billing';
import type { DateTimePicker } from '@/services/dateTimePicker';
import type { FilePicker } from '@/services/filePicker';
import type { Notifications } from '@/services/notifications';
import type { Sharing } from '@/services/sharing';
import type { TokenStorage } from '@/services/tokenStorage';

/** Everything outside the app. An entry point hands it to `startApp`. */
export type Services = {
  apiUrl: string;
  appleSignIn: AppleSignIn;
  billing: Billing;
  DateTimePicker: DateTimePicker;
  filePicker: FilePicker;
  notifications: Notifications;
  reportError: (error: unknown) => void;
  sharing: Sharing;
  tokenStorage: TokenStorage;
  transport: Transport;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
