import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toasts';
import { Colors } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getErrorMessage } from '@/services/api/errors';
import { api } from '@/services/api/generated';
import { useServices } from '@/services/services';

const EXPORT_TIMEOUT_MS = 120_000;

// The generated endpoint parses the JSON, which would round long decimals.
const { useDownloadAccountExportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    downloadAccountExport: build.mutation<string, void>({
      query: () => ({ responseType: 'text', timeoutMs: EXPORT_TIMEOUT_MS, url: '/account/export' }),
    }),
  }),
});

export function ExportRow() {
  const { sharing } = useServices();
  const isOffline = useIsOffline();
  const [downloadExport, { isLoading, reset }] = useDownloadAccountExportMutation();

  function shareExport() {
    downloadExport()
      .unwrap()
      .then((content) =>
        sharing.shareFile({ content, mimeType: 'application/json', name: 'evenkeel-export.json' }),
      )
      .catch((error) =>
        showToast({ message: getErrorMessage(error), title: 'Export failed', tone: 'danger' }),
      )
      .finally(reset);
  }

  return (
    <ListRow
      isDisabled={isOffline || isLoading}
      onPress={shareExport}
      subtitle="Trades, plans, reports and settings in one file"
      title="Export everything"
      trailing={isLoading ? <ActivityIndicator color={Colors.muted} /> : undefined}
    />
  );
}
