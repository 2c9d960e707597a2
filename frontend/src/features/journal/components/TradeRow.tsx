import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { Spacing } from '@/constants/theme';
import { RuleBadge } from '@/features/journal/components/RuleBadge';
import { TagChips } from '@/features/journal/components/TagChips';
import { TradeSummary } from '@/features/journal/components/TradeSummary';
import { formatQty, formatRMultiple, TAGS } from '@/features/journal/tradeFormat';
import { useOutboxWriter, usePendingTrade } from '@/features/journal/useOutbox';
import type { JournalTrade } from '@/services/api/generated';
import { formatMoney, getSignTone } from '@/utils/numbers';

type TradeRowProps = { trade: JournalTrade };

/** Opens the trade when pressed, and offers one-tap tags until it has one. Place it in a list card. */
export function TradeRow(props: TradeRowProps) {
  const { isPending, trade } = usePendingTrade(props.trade);
  const { queueWrite } = useOutboxWriter();
  const { brokenRuleCount, displaySymbol: symbol, id, note, status, tag } = trade;
  const isNarrow = useIsNarrow();
  const needsTag = tag === null && status !== 'planned';

  return (
    <>
      <TradeSummary
        caption={describeResult(trade)}
        entry={trade.entry}
        exit={status === 'closed' ? trade.exit : null}
        onPress={() => router.push(`/trade/${id}`)}
        pricePrecision={trade.pricePrecision}
        result={<TradeResult trade={trade} />}
        side={trade.side}
        size={formatQty(status === 'open' ? trade.openQty : trade.qty, trade)}
        symbol={symbol}
      >
        {(tag !== null || brokenRuleCount > 0 || isPending) && (
          <Row isWrapping style={styles.badges}>
            {tag && <Badge {...TAGS[tag]} />}
            <RuleBadge trade={trade} />
            {isPending && <Badge hasDot={false} label="Waiting to sync" />}
            {note !== null && <Icon color="muted" name="note" size={16} />}
          </Row>
        )}
      </TradeSummary>
      {needsTag && (
        <View style={[styles.tags, isNarrow && styles.wideTags]}>
          <TagChips
            onChange={(value) =>
              void queueWrite({ kind: 'update', symbol, tradeId: id, update: { tag: value } })
            }
            value={null}
          />
        </View>
      )}
    </>
  );
}

function describeResult({ currency, realizedPnl, rMultiple, status }: JournalTrade): string | null {
  if (status === 'open' && Number(realizedPnl) !== 0) {
    return `${formatMoney(realizedPnl, currency, { isSigned: true })} realised`;
  }
  return rMultiple && formatRMultiple(rMultiple);
}

function TradeResult({ trade: { currency, pnl, status } }: TradeRowProps) {
  if (status === 'planned') return <Badge label="Planned" />;
  if (pnl === null) return <Badge label="Open" tone="accent" />;
  return (
    <Text color={getSignTone(pnl)} isNumeric variant="strong">
      {formatMoney(pnl, currency, { isSigned: true })}
    </Text>
  );
}

const styles = StyleSheet.create({
  badges: { gap: 6 },
  // The chips' touch targets already space them from the figures.
  tags: { marginTop: -Spacing.sm, paddingBottom: Spacing.xs },
  // On a narrow screen, the four tags need the card's padding to fit on one line.
  wideTags: { marginHorizontal: -10 },
});
