import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Colors, Spacing } from '@/constants/theme';
import { TIMEFRAME_LABELS, LEVEL_TITLES, LEVEL_TONES } from '@/features/market/labels';
import { listNearestLevels } from '@/features/market/nearestLevels';
import { LevelChart } from '@/features/reports/components/LevelChart';
import { ReportHeadline } from '@/features/reports/components/ReportHeadline';
import { TrendTiles } from '@/features/reports/components/TrendTiles';
import { RiskDisclaimer } from '@/features/shared/RiskDisclaimer';
import { useAccount } from '@/hooks/useAccount';
import type { ReportDetail } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';
import { formatPercent, formatPrice } from '@/utils/numbers';

const CARD_WIDTH = 400;

type ShareCardProps = { ref: Ref<View>; report: ReportDetail };

/** The image that is shared, laid out off screen. It omits the user's question and picture. */
export function ShareCard({ ref, report }: ShareCardProps) {
  const { timezone } = useAccount();
  const { asset, levels, quote, timeframe, volatilityPct } = report;
  const date = quote
    ? formatInstant(quote.day, 'd MMM yyyy', 'UTC')
    : formatInstant(report.createdAt, 'd MMM yyyy', timezone);
  const caption = asset && timeframe ? `${asset.name} · ${TIMEFRAME_LABELS[timeframe]}` : 'From a picture';

  return (
    <View aria-hidden style={styles.offscreen}>
      <View collapsable={false} ref={ref} style={styles.page}>
        <Row isSpread>
          <Row>
            <Logo size={28} />
            <Text variant="heading">Evenkeel</Text>
          </Row>
          <Text color="muted" variant="caption">
            {quote?.isSimulated ? `Simulated data · ${date}` : date}
          </Text>
        </Row>
        <Card leadTone="analysis">
          <ReportHeadline caption={caption} report={report} />
          <LevelChart height={220} report={report} timeframe={timeframe} />
          <TrendTiles trends={report.trends} />
          {asset ? (
            <MetricGrid
              metrics={[
                ...listNearestLevels(levels).map(({ kind, price }) => ({
                  color: LEVEL_TONES[kind],
                  label: LEVEL_TITLES[kind],
                  value: formatPrice(price, asset.pricePrecision),
                })),
                volatilityPct !== null && { label: 'Volatility', value: formatPercent(volatilityPct) },
              ]}
            />
          ) : (
            <Text>{report.answer}</Text>
          )}
        </Card>
        <RiskDisclaimer />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { left: -2 * CARD_WIDTH, pointerEvents: 'none', position: 'absolute', top: 0 },
  page: { backgroundColor: Colors.background, gap: Spacing.md, padding: Spacing.lg, width: CARD_WIDTH },
});
