import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toasts';
import { useOutboxWriter } from '@/features/journal/useOutbox';
import { goBack } from '@/utils/navigation';

type DeleteTradeButtonProps = { isImported?: boolean; symbol: string; tradeId: string };

export function DeleteTradeButton({ isImported, symbol, tradeId }: DeleteTradeButtonProps) {
  const { queueWrite } = useOutboxWriter();
  const [isAsking, setIsAsking] = useState(false);

  function deleteTrade() {
    setIsAsking(false);
    goBack();
    void queueWrite({ kind: 'delete', symbol, tradeId });
    showToast({ icon: 'delete', title: 'Trade deleted', tone: 'muted' });
  }

  return (
    <>
      <IconButton color="danger" icon="delete" label="Delete trade" onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        confirmLabel="Delete"
        isVisible={isAsking}
        message={`It leaves your journal and your performance, with its tag and note. ${
          isImported ? 'Later syncs and imports won’t bring it back.' : 'This can’t be undone.'
        }`}
        onClose={() => setIsAsking(false)}
        onConfirm={deleteTrade}
        title={`Delete this ${symbol} trade?`}
      />
    </>
  );
}
