import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

export type PickedFile = {
  name: string;
  sizeBytes: number | undefined;
  /** The value for `FormData.append`. */
  uploadPart: Blob;
  uri: string;
};

export type FilePicker = {
  openSettings: () => Promise<void>;
  pickDocument: () => Promise<PickedFile | 'cancelled'>;
  pickImage: (source: 'camera' | 'library') => Promise<PickedFile | 'cancelled' | 'denied'>;
};

type PickerAsset = { file?: Blob; mimeType?: string; uri: string };

function describeAsset({ file, mimeType, uri }: PickerAsset, name: string, sizeBytes?: number): PickedFile {
  // React Native's FormData uploads from `uri`; its DOM typing admits only a Blob.
  const filePart = { name, type: mimeType ?? 'application/octet-stream', uri } as unknown as Blob;
  return { name, sizeBytes, uploadPart: file ?? filePart, uri };
}

export const deviceFilePicker: FilePicker = {
  openSettings: () => Linking.openSettings(),
  async pickDocument() {
    // Brokers' files carry arbitrary MIME types, so the server recognises them by content.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    return asset ? describeAsset(asset, asset.name, asset.size) : 'cancelled';
  },
  async pickImage(source) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    // Recompression blurs the small text of a screenshot.
    const asset = (await launchPicker({ mediaTypes: 'images', quality: source === 'camera' ? 0.9 : 1 }))
      .assets?.[0];
    return asset ? describeAsset(asset, asset.fileName ?? 'chart', asset.fileSize) : 'cancelled';
  },
};
