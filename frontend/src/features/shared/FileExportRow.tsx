import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toasts';
import { Colors } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getErrorMessage } from '@/services/api/errors';
import { useServices } from '@/services/services';

type FileExportRowProps = {
  downloadContent: () => Promise<string>;
  fileName: string;
  /** The state of the mutation behind `downloadContent`. It is reset afterwards to release the content. */
  download: { isLoading: boolean; reset: () => void };
  mimeType: string;
  subtitle: string;
  title: string;
};

/** Downloads a text file and opens the share sheet with it. */
export function FileExportRow({
  download,
  downloadContent,
  fileName,
  mimeType,
  ...texts
}: FileExportRowProps) {
  const { sharing } = useServices();
  const isOffline = useIsOffline();

  function shareExport() {
    downloadContent()
      .then((content) => sharing.shareFile({ content, mimeType, name: fileName }))
      .catch((error) =>
        showToast({ message: getErrorMessage(error), title: 'Export failed', tone: 'danger' }),
      )
      .finally(download.reset);
  }

  return (
    <ListRow
      isDisabled={isOffline || download.isLoading}
      onPress={shareExport}
      trailing={download.isLoading ? <ActivityIndicator color={Colors.muted} /> : undefined}
      {...texts}
    />
  );
}
