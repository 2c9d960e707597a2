import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Colors, Radii, Spacing } from '@/constants/theme';
import { useListQuotesQuery, type ScanCondition, type ScanMatch } from '@/services/api/generated';
import { formatCount, formatNumber, formatPercent, formatPrice, getSignTone } from '@/utils/numbers';

const MIN_SPARKLINE_SCREEN_WIDTH = 360;

type MatchRowProps = {
  conditions: readonly ScanCondition[];
  isExpanded: boolean;
  match: ScanMatch;
  onToggle: () => void;
  /** The symbols of this row's page of the list. Its rows share one request for quotes. */
  pageSymbols: string;
};

export function MatchRow({ conditions, isExpanded, match, onToggle, pageSymbols }: MatchRowProps) {
  const { asset, direction, planId, sparkline, symbol } = match;
  const { width } = useWindowDimensions();
  const { currentData: quotes } = useListQuotesQuery({ symbols: pageSymbols });
  const quote = quotes?.items.find((item) => item.symbol === symbol);
  const changePct = quote?.changePct ?? null;
  const isRising = (sparkline.at(-1) ?? 0) >= (sparkline[0] ?? 0);

  return (
    <>
      <Row style={styles.row}>
        <Touchable
          onPress={() => router.push({ params: { planId, side: direction, symbol }, pathname: '/planner' })}
          style={styles.link}
        >
          <Avatar name={symbol} />
          <View style={styles.growing}>
            <Text numberOfLines={1} variant="strong">
              {asset.displaySymbol}
            </Text>
            <Text color="muted" numberOfLines={1} variant="caption">
              <Text color={direction === 'long' ? 'success' : 'danger'} variant="caption">
                {direction === 'long' ? 'Long' : 'Short'}
              </Text>
              {` · ${asset.name}`}
            </Text>
          </View>
          {width >= MIN_SPARKLINE_SCREEN_WIDTH && (
            <View style={styles.sparkline}>
              <LineChart
                height={28}
                summary={`${isRising ? 'Up' : 'Down'} over the last ${formatCount(sparkline.length, 'bar')}`}
                tone={isRising ? 'success' : 'danger'}
                values={sparkline}
              />
            </View>
          )}
          <View style={styles.figures}>
            <Text align="right" isNumeric variant="strong">
              {formatPrice(quote?.price ?? match.price, asset.pricePrecision)}
            </Text>
            {changePct !== null && (
              <Text align="right" color={getSignTone(changePct)} isNumeric variant="caption">
                {formatPercent(changePct, { isSigned: true })}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton
          color="muted"
          icon={isExpanded ? 'chevronUp' : 'chevronDown'}
          label={`${isExpanded ? 'Hide' : 'Show'} why ${asset.displaySymbol} matches`}
          onPress={onToggle}
          variant="plain"
        />
      </Row>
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
  figures: { minWidth: 60 },
  growing: { flex: 1 },
  link: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: Spacing.sm, minHeight: 56 },
  // The button's touch target reaches into the card's padding.
  row: { gap: 0, marginRight: -Spacing.lg },
  sparkline: { width: 52 },
  values: {
    backgroundColor: Colors.tile,
    borderRadius: Radii.tile,
    gap: Spacing.sm,
    marginBottom: Spacing.md,
    padding: Spacing.md,
  },
});
