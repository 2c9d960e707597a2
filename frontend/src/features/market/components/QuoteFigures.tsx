import { StyleSheet, View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { useLiveQuote } from '@/features/live/useLiveQuote';
import { getQuoteFreshness } from '@/features/market/freshness';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { AssetSummary, Quote } from '@/services/api/generated';
import { formatAge } from '@/utils/dates';
import { formatPercent, formatPrice, getSignTone } from '@/utils/numbers';

// From this price on, a row has no room for decimals.
const MIN_WHOLE_PRICE = 10_000;

type QuoteFiguresProps = {
  asset: AssetSummary;
  /** Shown until there is a quote. */
  fallbackPrice?: number;
  fetchedQuote?: Quote | null;
  sparkline: readonly number[];
};

/** The end of an asset's row: a sparkline, the live price and its change. A tick renders only this part. */
export function QuoteFigures({ asset, fallbackPrice, fetchedQuote, sparkline }: QuoteFiguresProps) {
  const quote = useLiveQuote(asset.symbol, fetchedQuote);
  const isNarrow = useIsNarrow();
  const price = quote?.price ?? fallbackPrice;
  if (price === undefined) {
    return (
      <Text color="muted" variant="caption">
        No prices yet
      </Text>
    );
  }
  const tone = getSignTone(price - (sparkline[0] ?? price));

  return (
    <>
      {sparkline.length > 1 && !isNarrow && (
        <View aria-hidden style={styles.sparkline}>
          <LineChart height={26} summary="Recent prices" tone={tone} values={[...sparkline, price]} />
        </View>
      )}
      <View style={styles.figures}>
        <Text isNumeric variant="strong">
          {formatPrice(price, price >= MIN_WHOLE_PRICE ? 0 : asset.pricePrecision)}
        </Text>
        {quote && <QuoteCaption quote={quote} />}
      </View>
    </>
  );
}

/** The day's change, or the age of a price that is no longer current. */
function QuoteCaption({ quote }: { quote: Quote }) {
  const { timezone } = useAccount();
  const now = useCurrentTime();

  if (getQuoteFreshness(quote, now).isDelayed || quote.changePct === null) {
    return (
      <Text color={quote.isStale ? 'warning' : 'muted'} variant="caption">
        {formatAge(quote.asOf, timezone, now)}
      </Text>
    );
  }
  return (
    <Text color={getSignTone(quote.changePct)} isNumeric variant="caption">
      {formatPercent(quote.changePct, { isSigned: true })}
    </Text>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 1, minWidth: 66 },
  sparkline: { width: 56 },
});
