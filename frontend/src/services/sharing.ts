import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Each function opens the system share sheet. */
export type Sharing = {
  shareFile: (file: { content: string; mimeType: string; name: string }) => Promise<void>;
  /** `uri` is a PNG from react-native-view-shot. */
  shareImage: (uri: string, title: string) => Promise<void>;
  shareText: (message: string) => Promise<void>;
};

export const deviceSharing: Sharing = {
  async shareFile({ content, mimeType, name }) {
    const file = new File(Paths.cache, name);
    file.write(content);
    await shareAsync(file.uri, { dialogTitle: name, mimeType });
  },
  async shareImage(uri, title) {
    // On iOS, view-shot returns a path without a scheme.
    const fileUri = uri.startsWith('/') ? `file://${uri}` : uri;
    await shareAsync(fileUri, { dialogTitle: title, mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
