import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toasts';
import { Toggle } from '@/components/ui/Toggle';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useRemoveConnectionMutation, type ConnectionSummary } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

type RemoveConnectionSheetProps = { connection: ConnectionSummary; isVisible: boolean; onClose: () => void };

export function RemoveConnectionSheet({ connection, isVisible, onClose }: RemoveConnectionSheetProps) {
  const [removeConnection, { error, isLoading }] = useRemoveConnectionMutation();
  const [keepTrades, setKeepTrades] = useState(true);
  const { hasKey, id, name, tradeCount } = connection;
  const trades = formatCount(tradeCount, 'trade');

  async function confirmRemoval() {
    const result = await removeConnection({ connectionId: id, keepTrades });
    if (result.error) return;
    onClose();
    showToast({ icon: 'check', title: `${name} removed` });
    goBack();
  }

  return (
    <ConfirmSheet
      confirmLabel={keepTrades ? 'Remove' : `Remove and delete ${trades}`}
      isLoading={isLoading}
      isVisible={isVisible}
      message={
        hasKey
          ? `We erase your key and stop syncing. You can then delete the key at ${name} too.`
          : 'This frees its place for another broker.'
      }
      onClose={onClose}
      onConfirm={() => void confirmRemoval()}
      title={`Remove ${name}?`}
    >
      {tradeCount > 0 && (
        <ListCard>
          <ListRow
            subtitle={
              keepTrades
                ? 'They stay in your journal.'
                : 'They are deleted for good, with their tags and notes.'
            }
            title={`Keep its ${trades}`}
            trailing={<Toggle isOn={keepTrades} label="Keep its trades" onChange={setKeepTrades} />}
          />
        </ListCard>
      )}
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}
