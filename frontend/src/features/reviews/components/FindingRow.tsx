import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing } from '@/constants/theme';
import { openClosedTrades } from '@/features/performance/navigation';
import type { ReviewFinding } from '@/services/api/generated';
import { formatMoney, joinSignsToAmounts } from '@/utils/numbers';

type FindingRowProps = { currency: string; finding: ReviewFinding; leading: ReactNode };

export function FindingRow({
  currency,
  finding: { cost, evidence, title, tradeCount, tradeIds },
  leading,
}: FindingRowProps) {
  const listTitle = tradeIds.length < tradeCount ? `${title}: largest ${tradeIds.length}` : title;
  return (
    <Touchable onPress={() => openClosedTrades(listTitle, { ids: tradeIds.join(',') })} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text color="muted" variant="caption">
          {joinSignsToAmounts(evidence)}
        </Text>
        {cost !== null && (
          <Text color="danger" variant="captionStrong">
            Cost you {formatMoney(cost, currency)}
          </Text>
        )}
      </View>
      <Icon color="muted" name="chevronRight" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md, paddingVertical: Spacing.md },
  texts: { flex: 1, gap: 2 },
});
