import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { DeleteTradeButton } from '@/features/journal/components/DeleteTradeButton';
import { TradeForm } from '@/features/journal/components/TradeForm';
import { TradeLoader } from '@/features/journal/components/TradeLoader';
import { buildUpdate, convertToCreation } from '@/features/journal/tradeForm';
import { useOutbox, useOutboxWriter, usePendingTrade } from '@/features/journal/useOutbox';
import type { LoadedTrade } from '@/features/journal/useTrade';
import type { TradeCreation } from '@/services/api/generated';
import type { OutboxEntry } from '@/store/journal';

const TITLE = 'Edit trade';
const SUCCESS_TITLE = 'Trade saved';

export function EditTradeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const outbox = useOutbox();
  // Read once: the form stays open if the entry is sent meanwhile.
  const [queued] = useState(() => outbox.find(({ kind, tradeId }) => kind === 'create' && tradeId === id));
  if (queued?.kind === 'create') return <QueuedTradeForm entry={queued} />;
  return (
    <TradeLoader title={TITLE} tradeId={id}>
      {(trade) => <StoredTradeForm trade={trade} />}
    </TradeLoader>
  );
}

function QueuedTradeForm({
  entry: { creation, rejection, symbol, tradeId },
}: {
  entry: OutboxEntry & { kind: 'create' };
}) {
  const { queueWrite, submitWrite } = useOutboxWriter();
  const isQueued = useOutbox().some((entry) => entry.kind === 'create' && entry.tradeId === tradeId);

  async function saveTrade(edited: TradeCreation) {
    // Only a creation finds a sent trade by its `externalId`. The edit then follows it as an update.
    if (!isQueued) void queueWrite({ creation, kind: 'create', symbol, tradeId });
    return submitWrite(
      { creation: edited, kind: 'create', symbol: edited.symbol, tradeId },
      { keepsRejected: true, successTitle: SUCCESS_TITLE },
    );
  }

  return (
    <TradeForm
      actions={isQueued && <DeleteTradeButton symbol={symbol} tradeId={tradeId} />}
      initialRejection={rejection}
      initialValues={creation}
      onSubmit={saveTrade}
      title={rejection ? 'Fix this trade' : TITLE}
    />
  );
}

function StoredTradeForm(props: { trade: LoadedTrade }) {
  const { trade } = usePendingTrade(props.trade);
  const { submitWrite } = useOutboxWriter();
  const [original] = useState(() => convertToCreation(trade));
  const isScaled = (trade.fills?.length ?? 0) > (trade.closedAt ? 2 : 1);
  return (
    <TradeForm
      initialValues={original}
      notice={
        isScaled
          ? 'This trade has several fills. Changing its size, a price or a time replaces them with what you enter here.'
          : undefined
      }
      onSubmit={(edited) =>
        submitWrite(
          {
            kind: 'update',
            symbol: trade.displaySymbol,
            tradeId: trade.id,
            update: buildUpdate(original, edited),
          },
          { successTitle: SUCCESS_TITLE },
        )
      }
      title={TITLE}
    />
  );
}
