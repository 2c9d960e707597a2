import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toasts';
import { Colors } from '@/constants/theme';
import { importApi } from '@/features/imports/importApi';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getErrorMessage } from '@/services/api/errors';
import { useServices } from '@/services/services';

export function ExportTradesRow() {
  const { sharing } = useServices();
  const isOffline = useIsOffline();
  const [downloadTrades, { isLoading, reset }] = importApi.useDownloadTradesMutation();

  function shareTrades() {
    downloadTrades()
      .unwrap()
      // Decoding the reply drops the byte order mark, without which Excel misreads accents.
      .then((text) => text.replace(/^\uFEFF?/, '\uFEFF'))
      .then((content) => sharing.shareFile({ content, mimeType: 'text/csv', name: 'evenkeel-trades.csv' }))
      .catch((error) =>
        showToast({ message: getErrorMessage(error), title: 'Export failed', tone: 'danger' }),
      )
      .finally(reset);
  }

  return (
    <ListRow
      isDisabled={isOffline || isLoading}
      onPress={shareTrades}
      subtitle="Every trade, with its tag and note"
      title="Export trades as CSV"
      trailing={isLoading ? <ActivityIndicator color={Colors.muted} /> : undefined}
    />
  );
}
