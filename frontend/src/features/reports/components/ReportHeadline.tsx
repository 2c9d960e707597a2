import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ReportPreview } from '@/services/api/generated';
import { formatPercent, formatPrice, getSignTone } from '@/utils/numbers';

type ReportHeadlineProps = { caption: string; report: ReportPreview };

/** The asset and its price, or the mark of a report from a picture alone. */
export function ReportHeadline({ caption, report: { asset, quote } }: ReportHeadlineProps) {
  return (
    <Row gap="md">
      {asset ? <Avatar name={asset.symbol} /> : <IconCircle name="photo" tone="analysis" />}
      <View style={styles.names}>
        <Text variant="strong">{asset?.displaySymbol ?? 'Your chart'}</Text>
        <Text color="muted" variant="caption">
          {caption}
        </Text>
      </View>
      {asset && quote ? (
        <View>
          <Text align="right" isNumeric variant="strong">
            {formatPrice(quote.price, asset.pricePrecision)}
          </Text>
          {quote.changePct !== null && (
            <Text align="right" color={getSignTone(quote.changePct)} isNumeric variant="caption">
              {formatPercent(quote.changePct, { isSigned: true })}
            </Text>
          )}
        </View>
      ) : (
        <Badge label="Approximate" tone="warning" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
});
