import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Colors, Radii, Spacing } from '@/constants/theme';
import { AssetRow } from '@/features/market/components/AssetRow';
import { QuoteFigures } from '@/features/market/components/QuoteFigures';
import { useListQuotesQuery, type ScanCondition, type ScanMatch } from '@/services/api/generated';
import { formatNumber, formatPrice } from '@/utils/numbers';

type MatchRowProps = {
  conditions: readonly ScanCondition[];
  isExpanded: boolean;
  match: ScanMatch;
  /** The symbols of this row's page of the list. Its rows share one request for quotes. */
  pageSymbols: string;
};

export function MatchRow({ conditions, isExpanded, match, pageSymbols }: MatchRowProps) {
  const { asset, direction, planId, price, sparkline, symbol } = match;
  const { currentData: quotes } = useListQuotesQuery({ symbols: pageSymbols });
  const quote = quotes?.items.find((item) => item.symbol === symbol);

  return (
    <>
      <AssetRow
        asset={asset}
        onPress={() => router.push({ params: { planId, side: direction, symbol }, pathname: '/planner' })}
        subtitle={
          <>
            <Text color={direction === 'long' ? 'success' : 'danger'} variant="caption">
              {direction === 'long' ? 'Long' : 'Short'}
            </Text>
            {` · ${asset.name}`}
          </>
        }
        trailing={
          <QuoteFigures asset={asset} fallbackPrice={price} fetchedQuote={quote} sparkline={sparkline} />
        }
      />
      {isExpanded && <MatchValues conditions={conditions} match={match} />}
    </>
  );
}

function MatchValues({ conditions, match }: Pick<MatchRowProps, 'conditions' | 'match'>) {
  const { asset, limitValues, measuredValues } = match;
  return (
    <View style={styles.values}>
      {conditions.map(({ isPrice, limitLabel, measuredLabel, sentence }, index) => {
        const formatValue = (value = 0) =>
          isPrice ? formatPrice(value, asset.pricePrecision) : formatNumber(value.toPrecision(4));
        return (
          <View accessible key={index}>
            <Text variant="captionStrong">{sentence}</Text>
            <Text color="muted" isNumeric variant="caption">
              {`${measuredLabel}: ${formatValue(measuredValues[index])}`}
              {limitLabel && ` · ${limitLabel}: ${formatValue(limitValues[index])}`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  values: {
    backgroundColor: Colors.tile,
    borderRadius: Radii.tile,
    gap: Spacing.sm,
    marginBottom: Spacing.md,
    padding: Spacing.md,
  },
});
