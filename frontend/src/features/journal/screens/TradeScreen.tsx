import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { listChartTimeframes } from '@/features/journal/chartWindow';
import { DeleteTradeButton } from '@/features/journal/components/DeleteTradeButton';
import { FieldPair } from '@/features/journal/components/FieldPair';
import { FillSheet } from '@/features/journal/components/FillSheet';
import { LevelsSheet } from '@/features/journal/components/LevelsSheet';
import { NoteSheet } from '@/features/journal/components/NoteSheet';
import { TagChips } from '@/features/journal/components/TagChips';
import { TradeChart } from '@/features/journal/components/TradeChart';
import { TradeFills } from '@/features/journal/components/TradeFills';
import { TradeLevels } from '@/features/journal/components/TradeLevels';
import { TradeLoader } from '@/features/journal/components/TradeLoader';
import { TradeResultCard } from '@/features/journal/components/TradeResultCard';
import { formatTradeTime, SIDE_LABELS } from '@/features/journal/tradeFormat';
import { useOutbox, useOutboxWriter, usePendingTrade } from '@/features/journal/useOutbox';
import type { LoadedTrade } from '@/features/journal/useTrade';
import { RuleChecklist } from '@/features/plans/components/RuleChecklist';
import { SetupPicker } from '@/features/plans/components/SetupPicker';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery, type QueryState } from '@/hooks/useCachedQuery';
import { useListConnectionsQuery, type TradeUpdate } from '@/services/api/generated';

export function TradeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <TradeLoader title="Trade" tradeId={id}>
      {(trade, query) => <TradeView query={query} storedTrade={trade} />}
    </TradeLoader>
  );
}

type TradeViewProps = { query: QueryState<LoadedTrade>; storedTrade: LoadedTrade };

function TradeView({ query, storedTrade }: TradeViewProps) {
  const { timezone } = useAccount();
  const { isPending, trade } = usePendingTrade(storedTrade);
  const { queueWrite } = useOutboxWriter();
  const outbox = useOutbox();
  const connections = useCachedQuery(useListConnectionsQuery()).data?.items;
  const [sheet, setSheet] = useState<'entry' | 'exit' | 'levels' | 'note' | null>(null);
  const { assetSymbol, connectionId, displaySymbol: symbol, id, note, status } = trade;
  const isManual = connectionId === null;
  const isPlanned = status === 'planned';
  // Another fill would be checked against an open quantity that is out of date.
  const hasUnsentFill = outbox.some(
    ({ kind, rejection, tradeId }) => kind === 'fill' && tradeId === id && !rejection,
  );
  const brokerName = connections?.find((connection) => connection.id === connectionId)?.name ?? 'Imported';
  const source = isPlanned ? 'Not taken yet' : isManual ? 'Added by hand' : brokerName;
  const closeSheet = () => setSheet(null);
  const updateTrade = (update: TradeUpdate) =>
    void queueWrite({ kind: 'update', symbol, tradeId: id, update });

  function renderFooter() {
    if (isPlanned) {
      return (
        <Button
          label="I took this trade"
          onPress={() => router.replace({ params: { plannedId: id }, pathname: '/trade/new' })}
        />
      );
    }
    if (!isManual || status !== 'open') return null;
    return (
      <FieldPair>
        <Button
          isDisabled={hasUnsentFill}
          label="Add to it"
          onPress={() => setSheet('entry')}
          variant="secondary"
        />
        <Button isDisabled={hasUnsentFill} label="Close trade" onPress={() => setSheet('exit')} />
      </FieldPair>
    );
  }

  return (
    <Screen
      actions={
        <>
          {isManual && (
            <IconButton icon="edit" label="Edit trade" onPress={() => router.push(`/trade/${id}/edit`)} />
          )}
          <DeleteTradeButton isImported={!isManual} symbol={symbol} tradeId={id} />
        </>
      }
      footer={renderFooter()}
      onRefresh={query.refetch}
      subtitle={`${SIDE_LABELS[trade.side]} · ${formatTradeTime(trade.openedAt, trade, timezone)}`}
      title={symbol}
    >
      <QueryView query={query} skeleton={null}>
        {() => <TradeResultCard source={source} trade={trade} />}
      </QueryView>
      {assetSymbol !== null && (
        <TradeChart symbol={assetSymbol} timeframes={listChartTimeframes(trade)} trade={trade} />
      )}
      {!isPlanned && (
        <>
          <SectionHeader title="Why did you take it?" />
          <TagChips onChange={(tag) => updateTrade({ tag })} value={trade.tag} />
        </>
      )}
      <SetupPicker
        direction={trade.side}
        onChange={(setupPlanId) => updateTrade({ setupPlanId })}
        value={trade.setupPlanId}
      />
      {isPending && (
        <Notice
          icon="clock"
          message="Your changes are saved on this phone and waiting to sync."
          tone="muted"
        />
      )}
      <SectionHeader
        action={{ label: note ? 'Edit note' : 'Add note', onPress: () => setSheet('note') }}
        title="Note"
      />
      <Card>
        <Text color={note ? 'text' : 'muted'} selectable variant="bodyLarge">
          {note ?? 'What did you see, and how did you feel?'}
        </Text>
      </Card>
      <SectionHeader
        action={{ label: 'Change', onPress: () => setSheet('levels') }}
        title="Stop and target"
      />
      <TradeLevels trade={trade} />
      {trade.ruleResults.length > 0 && <SectionHeader title="Your rules" />}
      <RuleChecklist results={trade.ruleResults} />
      {!isPlanned && <TradeFills trade={trade} />}
      {sheet === 'note' && <NoteSheet onClose={closeSheet} trade={trade} />}
      {sheet === 'levels' && <LevelsSheet onClose={closeSheet} trade={trade} />}
      {(sheet === 'entry' || sheet === 'exit') && (
        <FillSheet isEntry={sheet === 'entry'} onClose={closeSheet} trade={trade} />
      )}
    </Screen>
  );
}
