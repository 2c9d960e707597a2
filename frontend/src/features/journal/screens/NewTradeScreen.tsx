import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { TradeForm } from '@/features/journal/components/TradeForm';
import { TradeLoader } from '@/features/journal/components/TradeLoader';
import { convertToCreation } from '@/features/journal/tradeForm';
import { useOutboxWriter } from '@/features/journal/useOutbox';
import type { TradeCreation } from '@/services/api/generated';

const TITLE = 'Add a trade';

/** `plannedId` fills the form from a planned trade. */
export function NewTradeScreen() {
  const { plannedId } = useLocalSearchParams<{ plannedId?: string }>();
  const { submitWrite } = useOutboxWriter();
  const [tradeId] = useState(() => randomUUID());

  function saveTrade(creation: TradeCreation) {
    return submitWrite(
      { creation, kind: 'create', symbol: creation.symbol, tradeId },
      { successTitle: 'Trade added' },
    );
  }

  if (!plannedId) return <TradeForm onSubmit={saveTrade} title={TITLE} />;
  return (
    <TradeLoader title={TITLE} tradeId={plannedId}>
      {(planned) => (
        <TradeForm
          initialValues={{ ...convertToCreation(planned), openedAt: null, status: 'open' }}
          onSubmit={saveTrade}
          title={TITLE}
        />
      )}
    </TradeLoader>
  );
}
