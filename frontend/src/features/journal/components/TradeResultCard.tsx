import { formatDistanceStrict } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatQty, formatRMultiple, formatTradePrice } from '@/features/journal/tradeFormat';
import { useAccount } from '@/hooks/useAccount';
import type { JournalTrade } from '@/services/api/generated';
import { formatMoney, getSignTone } from '@/utils/numbers';

type TradeResultCardProps = { source: string; trade: JournalTrade };

function listResultFacts(trade: JournalTrade, baseCurrency: string): string[] {
  const { basePnl, closedAt, currency, fees, openedAt, realizedPnl } = trade;
  const facts = [
    basePnl !== null && currency !== baseCurrency && formatMoney(basePnl, baseCurrency, { isSigned: true }),
    !closedAt &&
      Number(realizedPnl) !== 0 &&
      `${formatMoney(realizedPnl, currency, { isSigned: true })} realised`,
    Number(fees) !== 0 && `${formatMoney(fees, currency)} fees`,
    closedAt &&
      closedAt !== openedAt &&
      trade.hasTimeOfDay &&
      trade.hasOpenTime &&
      `held ${formatDistanceStrict(closedAt, openedAt)}`,
  ];
  return facts.filter((fact) => typeof fact === 'string');
}

export function TradeResultCard({ source, trade }: TradeResultCardProps) {
  const { baseCurrency } = useAccount();
  const { currency, entry, exit, initialRisk, pnl, pricePrecision, rMultiple } = trade;
  const facts = listResultFacts(trade, baseCurrency);
  const tone = pnl === null ? 'accent' : getSignTone(pnl);
  const sizeLabel = trade.status === 'planned' ? 'Planned size' : 'Open size';

  return (
    <Card leadTone={tone}>
      <View>
        <Row isSpread>
          <Text color="muted" variant="label">
            {pnl === null ? sizeLabel : 'Net P&L'}
          </Text>
          <Text color="muted" numberOfLines={1} style={styles.source} variant="caption">
            {source}
          </Text>
        </Row>
        <Row isSpread>
          <FittedText color={pnl === null ? 'text' : tone} isNumeric style={styles.figure} variant="hero">
            {pnl === null ? formatQty(trade.openQty, trade) : formatMoney(pnl, currency, { isSigned: true })}
          </FittedText>
          {rMultiple !== null && <Badge hasDot={false} label={formatRMultiple(rMultiple)} tone={tone} />}
        </Row>
        {facts.length > 0 && (
          <Text color="muted" isNumeric variant="caption">
            {facts.join(' · ')}
          </Text>
        )}
      </View>
      <MetricGrid
        metrics={[
          pnl !== null && { label: 'Size', value: formatQty(trade.qty, trade) },
          { label: 'Entry', value: formatTradePrice(entry, pricePrecision) },
          exit !== null && { label: 'Exit', value: formatTradePrice(exit, pricePrecision) },
          pnl === null &&
            initialRisk !== null && { label: 'Risk (1R)', value: formatMoney(initialRisk, currency) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
  source: { flexShrink: 1 },
});
