import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing } from '@/constants/theme';
import type { Side } from '@/services/api/generated';

import { formatTradePrice, SIDE_LABELS } from '../tradeFormat';

type TradeSummaryProps = {
  /** Badges under the figures. */
  children?: ReactNode;
  entry: string;
  exit: string | null | undefined;
  onPress: () => void;
  pricePrecision?: number | null;
  result: ReactNode;
  side: Side;
  size: string;
  symbol: string;
};

/** The pressable part of a journal row, for a stored or an unsent trade. */
export function TradeSummary({
  children,
  entry,
  exit,
  onPress,
  pricePrecision,
  result,
  side,
  size,
  symbol,
}: TradeSummaryProps) {
  const prices = (exit ? [entry, exit] : [entry]).map((price) => formatTradePrice(price, pricePrecision));
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <View style={styles.figures}>
        <Avatar name={symbol} />
        <View style={styles.names}>
          <Text numberOfLines={2} variant="strong">
            {symbol}{' '}
            <Text color="muted" variant="caption">
              {SIDE_LABELS[side]}
            </Text>
          </Text>
          <Text color="muted" isNumeric variant="caption">
            {size} · {prices.join(' → ')}
          </Text>
        </View>
        <View style={styles.result}>{result}</View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  names: { flex: 1, gap: 1 },
  result: { alignItems: 'flex-end', gap: 1, maxWidth: '45%' },
  summary: { gap: Spacing.sm, paddingVertical: 10 },
});
