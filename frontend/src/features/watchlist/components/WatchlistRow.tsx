import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { Text } from '@/components/ui/Text';
import { useLiveQuote } from '@/features/live/useLiveQuote';
import { AssetRow } from '@/features/market/components/AssetRow';
import { getQuoteFreshness, useCurrentTime } from '@/features/market/freshness';
import { openAsset } from '@/features/market/navigation';
import { useAccount } from '@/hooks/useAccount';
import type { Quote, WatchedAsset } from '@/services/api/generated';
import { formatAge } from '@/utils/dates';
import { formatPercent, formatPrice, getSignTone } from '@/utils/numbers';

// On a narrower screen, or with larger text, the sparkline would cut off the symbol.
const MIN_SPARKLINE_SCREEN_WIDTH = 360;

type WatchlistRowProps = { item: WatchedAsset };

export function WatchlistRow({ item: { asset, quote: fetchedQuote, sparkline } }: WatchlistRowProps) {
  const quote = useLiveQuote(asset.symbol, fetchedQuote);
  const { fontScale, width } = useWindowDimensions();
  const hasSparkline = sparkline.length > 1 && width / fontScale >= MIN_SPARKLINE_SCREEN_WIDTH;

  return (
    <AssetRow
      asset={asset}
      onPress={() => openAsset(asset.symbol)}
      trailing={
        quote ? (
          <>
            {hasSparkline && (
              <View aria-hidden style={styles.sparkline}>
                <LineChart
                  height={26}
                  summary="Recent prices"
                  tone={getSignTone(quote.change ?? 0)}
                  values={[...sparkline, quote.price]}
                />
              </View>
            )}
            <View style={styles.figures}>
              <Text isNumeric variant="strong">
                {formatPrice(quote.price, asset.pricePrecision)}
              </Text>
              <QuoteCaption quote={quote} />
            </View>
          </>
        ) : (
          <Text color="muted" variant="caption">
            No prices yet
          </Text>
        )
      }
    />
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
  figures: { alignItems: 'flex-end', gap: 1, minWidth: 84 },
  sparkline: { marginRight: -4, width: 56 },
});
