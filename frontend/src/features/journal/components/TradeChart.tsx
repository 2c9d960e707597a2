import { CandleChart } from '@/components/charts/CandleChart';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useListBarsQuery, type CandleSeries, type Timeframe } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';

import { buildBarWindow, buildFillMarkers, canShowTrade } from '../chartWindow';
import { formatTradePrice } from '../tradeFormat';
import type { LoadedTrade } from '../useTrade';

const CHART_HEIGHT = 220;
const TIME_PATTERNS: Record<Timeframe, string> = {
  '5m': 'HH:mm',
  '15m': 'HH:mm',
  '1h': 'd MMM',
  '1d': 'd MMM',
};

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
  const { timezone } = useAccount();
  const { asset, isSimulated, items, timeframe } = series;
  const isPlanned = trade.status === 'planned';
  const levels = [
    { label: 'entry', price: trade.entry, tone: 'accent' },
    { label: 'stop', price: trade.stop, tone: 'danger' },
    { label: 'target', price: trade.target, tone: 'success' },
  ] as const;
  const lines = levels.flatMap(({ price, ...level }) =>
    price ? [{ ...level, price: Number(price), text: price }] : [],
  );

  return (
    <Card>
      <CandleChart
        candles={items}
        formatTime={({ time }) =>
          formatInstant(time, TIME_PATTERNS[timeframe], timeframe === '1d' ? 'UTC' : timezone)
        }
        height={CHART_HEIGHT}
        lines={lines}
        markers={isPlanned ? [] : buildFillMarkers(items, trade, trade.fills ?? [])}
        priceDecimals={asset.pricePrecision}
        summary={`Chart of ${asset.displaySymbol} with ${lines.map(({ label, text }) => `${label} ${formatTradePrice(text)}`).join(', ')}`}
      />
      <Row isSpread isWrapping>
        <Text color="muted" variant="caption">
          {timeframe} candles{isSimulated && ' · Simulated data'}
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
