import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { buildBarWindow, buildFillMarkers, canShowTrade } from '@/features/journal/chartWindow';
import type { LoadedTrade } from '@/features/journal/useTrade';
import { BarChart } from '@/features/market/components/BarChart';
import { TIMEFRAME_LABELS } from '@/features/market/labels';
import { QueryView } from '@/features/shared/QueryView';
import { useListBarsQuery, type CandleSeries, type Timeframe } from '@/services/api/generated';

const CHART_HEIGHT = 220;

type TradeChartProps = { symbol: string; timeframes: Timeframe[]; trade: LoadedTrade };

/** Draws the trade on the first of `timeframes` whose stored bars reach it. */
export function TradeChart({
  symbol,
  timeframes: [timeframe = '1d', ...coarserTimeframes],
  trade,
}: TradeChartProps) {
  const { currentData, error, refetch } = useListBarsQuery({
    symbol,
    timeframe,
    ...buildBarWindow(trade, timeframe),
  });

  function renderSeries(series: CandleSeries) {
    if (canShowTrade(series.items, trade, timeframe)) return <FillChart series={series} trade={trade} />;
    if (coarserTimeframes.length > 0)
      return <TradeChart symbol={symbol} timeframes={coarserTimeframes} trade={trade} />;
    return <Notice icon="candles" message="We have no matching price history for this trade." tone="muted" />;
  }

  return (
    <QueryView
      isCompact
      query={{ data: currentData, error, refetch }}
      skeleton={<Skeleton height={CHART_HEIGHT + 62} />}
    >
      {renderSeries}
    </QueryView>
  );
}

function FillChart({ series, trade }: { series: CandleSeries; trade: LoadedTrade }) {
  const { asset, isSimulated, items, timeframe } = series;
  const isPlanned = trade.status === 'planned';
  const levels = [
    { price: trade.entry, tone: 'accent' },
    { caption: 'Stop', price: trade.stop, tone: 'danger' },
    { caption: 'Target', price: trade.target, tone: 'success' },
  ] as const;

  return (
    <Card>
      <BarChart
        asset={asset}
        candles={items}
        height={CHART_HEIGHT}
        lines={levels.flatMap(({ price, ...line }) => (price ? [{ ...line, price: Number(price) }] : []))}
        markers={isPlanned ? [] : buildFillMarkers(items, trade, trade.fills ?? [])}
        timeframe={timeframe}
      />
      <Row isSpread isWrapping>
        <Text color="muted" variant="caption">
          {TIMEFRAME_LABELS[timeframe]} candles{isSimulated && ' · Simulated data'}
        </Text>
        {!isPlanned && (
          <Row gap="md">
            <Text color="accent" variant="captionStrong">
              {trade.side === 'long' ? '▲' : '▼'} Entry
            </Text>
            {trade.exit !== null && (
              <Text color="warning" variant="captionStrong">
                {trade.side === 'long' ? '▼' : '▲'} Exit
              </Text>
            )}
          </Row>
        )}
      </Row>
    </Card>
  );
}
