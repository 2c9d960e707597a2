import { router } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { api, type ImportDetail } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { playSuccessHaptic } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

type ImportResultProps = { detail: ImportDetail };

export function ImportResult({ detail }: ImportResultProps) {
  const dispatch = useAppDispatch();
  const { addedTradeCount, connectionName, fileName, invalidRowCount } = detail;

  useEffect(() => {
    // The job wrote the trades, so no request has invalidated them.
    dispatch(api.util.invalidateTags(['connections', 'performance', 'trades']));
    playSuccessHaptic();
  }, [dispatch]);

  const problems =
    invalidRowCount > 0 ? `We left out ${formatCount(invalidRowCount, 'row')} with a problem. ` : '';
  return (
    <Screen subtitle={fileName} title="Import finished">
      <EmptyState
        action={{ label: 'Open journal', onPress: () => router.dismissTo('/journal') }}
        icon="check"
        message={`${problems}You can undo this import under ${connectionName} in Connections.`}
        secondaryAction={{ label: 'Import another file', onPress: goBack }}
        title={addedTradeCount > 0 ? `${formatCount(addedTradeCount, 'trade')} added` : 'Journal updated'}
        tone="success"
      />
    </Screen>
  );
}
