import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Spacing } from '@/constants/theme';
import type { JournalTrade } from '@/services/api/generated';
import { formatMoney, getSignTone } from '@/utils/numbers';

import { RuleBadge } from './RuleBadge';
import { TagChips } from './TagChips';
import { TradeSummary } from './TradeSummary';
import { formatQty, formatRMultiple, TAGS } from '../tradeFormat';
import { useOutboxWriter, usePendingTrade } from '../useOutbox';

type TradeRowProps = { trade: JournalTrade };

/** Opens the trade when pressed, and offers one-tap tags until it has one. Place it in a list card. */
export function TradeRow(props: TradeRowProps) {
  const { isPending, trade } = usePendingTrade(props.trade);
  const { queueWrite } = useOutboxWriter();
  const { brokenRuleCount, displaySymbol: symbol, id, note, status, tag } = trade;
  const needsTag = tag === null && status !== 'planned';

  return (
    <>
      <TradeSummary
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
        <View style={styles.tags}>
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

function TradeResult({ trade: { currency, pnl, realizedPnl, rMultiple, status } }: TradeRowProps) {
  const isPlanned = status === 'planned';
  const caption =
    status === 'open' && Number(realizedPnl) !== 0
      ? `${formatMoney(realizedPnl, currency, { isSigned: true })} realised`
      : rMultiple && formatRMultiple(rMultiple);
  return (
    <>
      {pnl === null ? (
        <Badge label={isPlanned ? 'Planned' : 'Open'} tone={isPlanned ? 'muted' : 'accent'} />
      ) : (
        <Text align="right" color={getSignTone(pnl)} isNumeric variant="strong">
          {formatMoney(pnl, currency, { isSigned: true })}
        </Text>
      )}
      {caption !== null && (
        <Text align="right" color="muted" isNumeric variant="caption">
          {caption}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { gap: 6 },
  // The chips' touch targets already space them from the figures.
  tags: { marginHorizontal: -Spacing.xs, marginTop: -Spacing.sm, paddingBottom: Spacing.xs },
});
