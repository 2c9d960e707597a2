import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLiveQuote } from '@/features/live/useLiveQuote';
import { AssetChart } from '@/features/market/components/AssetChart';
import { FreshnessLabel } from '@/features/market/components/FreshnessLabel';
import { getQuoteFreshness, useMarketPolling } from '@/features/market/freshness';
import { TIMEFRAME_LABELS, TIMEFRAME_OPTIONS } from '@/features/market/labels';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useListQuotesQuery, type AssetDetail, type Quote, type Timeframe } from '@/services/api/generated';
import { formatNumber, formatPercent, formatPrice, getSignTone } from '@/utils/numbers';

export const CHART_HEIGHT = 230;

type AssetPriceCardProps = {
  asset: AssetDetail;
  onTimeframeChange: (timeframe: Timeframe) => void;
  timeframe: Timeframe;
};

export function AssetPriceCard({ asset, onTimeframeChange, timeframe }: AssetPriceCardProps) {
  const quotes = useCachedQuery(useListQuotesQuery({ symbols: asset.symbol }, useMarketPolling()));
  const quote = useLiveQuote(asset.symbol, quotes.data?.items[0]);

  return (
    <Card leadTone="accent">
      <QueryView isCompact query={quotes} skeleton={<Skeleton height={55} width="60%" />}>
        {() => quote && <PriceSummary asset={asset} quote={quote} />}
      </QueryView>
      <AssetChart height={CHART_HEIGHT} quote={quote} symbol={asset.symbol} timeframe={timeframe} />
      {asset.timeframes.length > 1 ? (
        <SegmentedControl
          label="Timeframe"
          onChange={onTimeframeChange}
          options={TIMEFRAME_OPTIONS.filter(({ value }) => asset.timeframes.includes(value))}
          value={timeframe}
        />
      ) : (
        <Text color="muted" variant="caption">
          {TIMEFRAME_LABELS[timeframe]} candles. There are no prices on other timeframes.
        </Text>
      )}
    </Card>
  );
}

function PriceSummary({ asset, quote }: { asset: AssetDetail; quote: Quote }) {
  const { isLive } = getQuoteFreshness(quote, useCurrentTime());
  const { change, changePct } = quote;

  return (
    <View>
      <Row isWrapping style={styles.figures}>
        <Text isNumeric variant="hero">
          {formatPrice(quote.price, asset.pricePrecision)}
        </Text>
        {change !== null && changePct !== null && (
          <Text color={getSignTone(change)} isNumeric variant="control">
            {formatNumber(change, { decimals: asset.pricePrecision, isSigned: true })} (
            {formatPercent(changePct, { isSigned: true })})
          </Text>
        )}
      </Row>
      <FreshnessLabel
        asOf={quote.asOf}
        isLive={isLive}
        isMarketClosed={!quote.isMarketOpen}
        isSimulated={quote.isSimulated}
        isStale={quote.isStale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline', marginBottom: 2, rowGap: 0 },
});
