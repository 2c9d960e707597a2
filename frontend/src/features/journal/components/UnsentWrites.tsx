import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Spacing } from '@/constants/theme';
import { TradeSummary } from '@/features/journal/components/TradeSummary';
import { describeRejection, TAGS } from '@/features/journal/tradeFormat';
import { useOutboxWriter } from '@/features/journal/useOutbox';
import type { OutboxEntry } from '@/store/journal';
import { formatNumber } from '@/utils/numbers';

/** Returns the entries that have no row of a stored trade to show them: new trades and refused writes. */
export function listUnsentEntries(outbox: OutboxEntry[]): OutboxEntry[] {
  const isDeleted = (id: string) => outbox.some(({ kind, tradeId }) => kind === 'delete' && tradeId === id);
  return outbox.filter(
    ({ kind, rejection, tradeId }) => rejection ?? (kind === 'create' && !isDeleted(tradeId)),
  );
}

/** Repeats what was typed, so that the user can enter it again. */
function describeWrite(entry: OutboxEntry): string | undefined {
  if (entry.kind === 'fill') return `${formatNumber(entry.fill.qty)} at ${formatNumber(entry.fill.price)}`;
  return (entry.kind === 'update' && entry.update.note) || undefined;
}

type UnsentWritesProps = { entries: OutboxEntry[] };

export function UnsentWrites({ entries }: UnsentWritesProps) {
  const { discardEntry } = useOutboxWriter();
  const [discardedId, setDiscardedId] = useState<string | null>(null);
  if (entries.length === 0) return null;

  function renderEntry(entry: OutboxEntry) {
    const { id, rejection, symbol, tradeId } = entry;
    const problem = rejection && describeRejection(rejection);
    if (entry.kind !== 'create') {
      return (
        <Row key={id}>
          <View style={styles.change}>
            <ListRow
              leading={<IconCircle name="warning" size={36} tone="danger" />}
              onPress={() => router.push(`/trade/${tradeId}`)}
              subtitle={[problem, describeWrite(entry)].filter(Boolean).join('\n')}
              title={`A change to ${symbol} wasn’t saved`}
              trailing={false}
            />
          </View>
          <IconButton
            color="muted"
            icon="close"
            label="Discard change"
            onPress={() => setDiscardedId(id)}
            variant="plain"
          />
        </Row>
      );
    }
    const { entry: entryPrice, exit, qty, side, tag } = entry.creation;
    return (
      <TradeSummary
        entry={entryPrice}
        exit={exit}
        key={id}
        onPress={() => router.push(`/trade/${tradeId}/edit`)}
        result={<Badge label={rejection ? 'Needs a fix' : 'Waiting'} tone={rejection ? 'danger' : 'muted'} />}
        side={side}
        size={formatNumber(qty)}
        symbol={symbol}
      >
        {tag && (
          <Row>
            <Badge {...TAGS[tag]} />
          </Row>
        )}
        {problem && (
          <Text color="danger" variant="caption">
            {problem}
          </Text>
        )}
      </TradeSummary>
    );
  }

  return (
    <View style={styles.section}>
      <Text color="muted" role="heading" variant="label">
        Not synced yet
      </Text>
      <ListCard>{entries.map(renderEntry)}</ListCard>
      <ConfirmSheet
        confirmLabel="Discard"
        isVisible={discardedId !== null}
        message="The trade stays as it was before this change."
        onClose={() => setDiscardedId(null)}
        onConfirm={() => {
          if (discardedId) discardEntry(discardedId);
          setDiscardedId(null);
        }}
        title="Discard this change?"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flex: 1 },
  section: { gap: Spacing.sm, marginBottom: Spacing.lg },
});
