import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing } from '@/constants/theme';
import { formatTradePrice, SIDE_LABELS } from '@/features/journal/tradeFormat';
import type { Side } from '@/services/api/generated';

type TradeSummaryProps = {
  /** Shown under `result`. */
  caption?: string | null;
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
  caption,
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
        <View style={styles.lines}>
          <Row isSpread isWrapping style={styles.headline}>
            <Text style={styles.symbol} variant="strong">
              {symbol}{' '}
              <Text color="muted" variant="caption">
                {SIDE_LABELS[side]}
              </Text>
            </Text>
            {result}
          </Row>
          <Row style={styles.details}>
            <Text color="muted" isNumeric style={styles.fill} variant="caption">
              {size} · {prices.join(' → ')}
            </Text>
            <Text color="muted" isNumeric variant="caption">
              {caption}
            </Text>
          </Row>
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'flex-start' },
  figures: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  fill: { flex: 1 },
  // A result too long to share the symbol's line moves under it.
  headline: { rowGap: 0 },
  lines: { flex: 1, gap: 1 },
  summary: { gap: Spacing.sm, paddingVertical: 10 },
  symbol: { flexShrink: 1 },
});
