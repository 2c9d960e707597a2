/** Stand-ins for what a browser lacks. End-to-end tests steer them through `localStorage`. */
import { createDeviceServices } from '@/services/deviceServices';
import type { Sharing } from '@/services/sharing';
import type { TokenStorage } from '@/services/tokenStorage';

import { TypedDateTimePicker } from './dateTimePicker.fake';
import { createFakeNotifications } from './notifications.fake';

const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem('sessionToken'),
  writeToken: async (token) =>
    token === null ? localStorage.removeItem('sessionToken') : localStorage.setItem('sessionToken', token),
};

function downloadFile(href: string, name: string): void {
  Object.assign(document.createElement('a'), { download: name, href }).click();
}

const sharing: Sharing = {
  shareFile: async ({ content, mimeType, name }) =>
    downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), name),
  shareImage: async (uri, title) => downloadFile(uri, `${title}.png`),
  shareText: (message) =>
    sharing.shareFile({ content: message, mimeType: 'text/plain', name: 'message.txt' }),
};

export function createBrowserServices(): ReturnType<typeof createDeviceServices> {
  const services = createDeviceServices(localStorage.getItem('apiUrl') ?? 'http://localhost:8000');
  return {
    ...services,
    DateTimePicker: TypedDateTimePicker,
    filePicker: {
      ...services.filePicker,
      openSettings: async () => localStorage.removeItem('isCameraDenied'),
      pickImage: async (source) =>
        source === 'camera' && localStorage.getItem('isCameraDenied')
          ? 'denied'
          : services.filePicker.pickImage(source),
    },
    notifications: createFakeNotifications(),
    sharing,
    tokenStorage,
  };
}
