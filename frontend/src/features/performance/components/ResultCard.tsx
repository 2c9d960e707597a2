import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DashedSwatch } from '@/components/charts/DashedSwatch';
import { Gauge } from '@/components/charts/Gauge';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { EquityChart } from '@/features/performance/components/EquityChart';
import { formatAmount } from '@/features/performance/format';
import { useAccount } from '@/hooks/useAccount';
import type { Performance } from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';
import { playSelectionHaptic } from '@/utils/haptics';
import { formatCount, formatMoney, getSignTone } from '@/utils/numbers';

type ResultCardProps = { performance: Performance };

export function ResultCard({ performance }: ResultCardProps) {
  const { byBrokenRule, currency, curve, isSample, lossCount, netPnl, openRealizedPnl, score, winCount } =
    performance;
  const { timezone } = useAccount();
  const isNarrow = useIsNarrow();
  const [scrubbedIndex, setScrubbedIndex] = useState<number | null>(null);
  const point = scrubbedIndex === null ? undefined : curve[scrubbedIndex];
  const shown = point ?? performance;
  const hasBrokenRule = byBrokenRule.length > 0;
  const amount = formatMoney(shown.netPnl, currency, { isSigned: true });

  function handleScrub(index: number | null) {
    if (index !== null) playSelectionHaptic();
    setScrubbedIndex(index);
  }

  return (
    <Card leadTone={getSignTone(netPnl)}>
      <Row isSpread>
        <View style={styles.figures}>
          <Text color="muted" variant="label">
            {point ? formatDateTime(point.time, timezone) : `${isSample ? 'Sample net' : 'Net'} P&L`}
          </Text>
          <FittedText color={getSignTone(shown.netPnl)} isNumeric variant="hero">
            {amount}
          </FittedText>
          <Text color="muted" variant="caption">
            {formatCount(winCount, 'win')} · {formatCount(lossCount, 'loss', 'losses')}
          </Text>
        </View>
        <Gauge label="Score" size={isNarrow ? 72 : 88} value={score} />
      </Row>
      {curve.length > 0 && (
        <EquityChart
          hasCompliantLine={hasBrokenRule}
          onScrub={handleScrub}
          points={curve}
          scrubbedIndex={point ? scrubbedIndex : null}
          summary={`Equity curve ending at ${formatAmount(netPnl, currency)}, with a largest drawdown of ${formatAmount(performance.maxDrawdown, currency, false)}`}
          tone={getSignTone(netPnl)}
        />
      )}
      {hasBrokenRule && (
        <Row>
          <DashedSwatch tone="accent" />
          <Text color="muted" style={styles.figures} variant="caption">
            <Text color="accent" variant="captionStrong">
              {formatMoney(shown.compliantPnl, currency, { isSigned: true })}
            </Text>{' '}
            on trades that broke no rule
          </Text>
        </Row>
      )}
      {Number(openRealizedPnl) !== 0 && (
        <Text color="muted" variant="caption">
          <Text color={getSignTone(openRealizedPnl)} variant="captionStrong">
            {formatAmount(openRealizedPnl, currency)}
          </Text>{' '}
          realised on open trades, not counted above
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, gap: 2 },
});
