import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { LevelList } from '@/features/market/components/LevelList';
import { NewsRow } from '@/features/market/components/NewsRow';
import { TIMEFRAME_LABELS } from '@/features/market/labels';
import { openAsset } from '@/features/market/navigation';
import { AnswerCard } from '@/features/reports/components/AnswerCard';
import { CorrectionNotice } from '@/features/reports/components/CorrectionNotice';
import { LevelChart } from '@/features/reports/components/LevelChart';
import { getTrendStyle } from '@/features/reports/wording';
import type { AssetSummary, ReportDetail, ReportQuote } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { formatPercent, formatPrice, getSignTone } from '@/utils/numbers';

type MarketReportProps = { asset: AssetSummary; quote: ReportQuote; report: ReportDetail };

export function MarketReport({ asset, quote, report }: MarketReportProps) {
  const [timeframe, setTimeframe] = useState(report.timeframe ?? '1d');
  const levels = report.charts.find((chart) => chart.timeframe === timeframe)?.levels ?? report.levels;

  return (
    <>
      {report.isCorrectable && (
        <CorrectionNotice
          displaySymbol={asset.displaySymbol}
          isCharged={report.isCharged}
          reportId={report.id}
        />
      )}
      {quote.isStale && (
        <Notice
          icon="clock"
          message={`The latest prices are from ${formatDate(quote.day)}, so this report was free.`}
          tone="warning"
        />
      )}
      <Card leadTone="analysis">
        <Row isSpread isWrapping>
          <Row isWrapping style={styles.price}>
            <Text isNumeric variant="hero">
              {formatPrice(quote.price, asset.pricePrecision)}
            </Text>
            {quote.changePct !== null && (
              <Text color={getSignTone(quote.changePct)} isNumeric variant="control">
                {formatPercent(quote.changePct, { isSigned: true })}
              </Text>
            )}
          </Row>
          {quote.isSimulated && <Badge label="Simulated data" />}
        </Row>
        <LevelChart height={230} report={report} timeframe={timeframe} />
        {report.charts.length > 1 && (
          <SegmentedControl
            label="Timeframe"
            onChange={setTimeframe}
            options={report.charts.map((chart) => ({
              label: TIMEFRAME_LABELS[chart.timeframe],
              value: chart.timeframe,
            }))}
            value={timeframe}
          />
        )}
      </Card>
      <AnswerCard report={report} />

      <SectionHeader title="Trend" />
      <ListCard>
        {report.trends.map(({ dir, reason, tf }) => {
          const { label, tone } = getTrendStyle(dir);
          return (
            <ListRow
              key={tf}
              subtitle={reason}
              title={TIMEFRAME_LABELS[tf]}
              trailing={<Badge label={label} tone={tone} />}
            />
          );
        })}
      </ListCard>

      <SectionHeader title={`Levels · ${TIMEFRAME_LABELS[timeframe]}`} />
      <LevelList levels={levels} pricePrecision={asset.pricePrecision} timeframe={timeframe} />
      <MetricGrid
        metrics={[
          { label: 'Volatility (ATR)', value: describeVolatility(report) },
          { label: 'Next earnings', value: describeEarnings(report) },
        ]}
      />

      <SectionHeader title="News" />
      <ListCard>
        {report.news.length === 0 && (
          <ListRow title={`No headlines about ${asset.displaySymbol}`} titleColor="muted" />
        )}
        {report.news.map((item) => (
          <NewsRow isAssetShown item={item} key={item.id} />
        ))}
      </ListCard>
      <Button
        icon="candles"
        label={`Open ${asset.displaySymbol}`}
        onPress={() => openAsset(asset.symbol)}
        variant="secondary"
      />
    </>
  );
}

function describeVolatility({ volatilityPct, volatilityTimeframe }: ReportDetail): string {
  if (volatilityPct === null) return 'Too little data';
  const span = volatilityTimeframe === '1d' ? 'a day' : `per ${volatilityTimeframe}`;
  return `${formatPercent(volatilityPct, { decimals: volatilityPct < 1 ? 2 : 1 })} ${span}`;
}

function describeEarnings({ asset, earningsDate }: ReportDetail): string {
  if (earningsDate) return formatDate(earningsDate);
  return asset?.assetClass === 'stock' ? 'Not known' : 'None';
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline', flexShrink: 1, rowGap: 0 },
});
